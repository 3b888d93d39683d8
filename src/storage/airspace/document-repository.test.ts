import logger from '@nozbe/watermelondb/utils/common/logger';

import { createSqliteDriver } from '../../platform/database-driver';
import { createAppDatabase } from '../app-database';
import { createDocumentRepository } from './document-repository';

const TABLE = 'tfr_documents';
const ADDRESS = { ownerKey: 'national', name: 'tfrs.json' };
/** About 3 MB, in more than ten chunks that all differ. */
const LARGE_TEXT = Array.from({ length: 450_000 }, (_, index) => index).join();

function createRepository() {
  const database = createAppDatabase({
    database: createSqliteDriver(':memory:'),
    dialogs: { showToast: jest.fn() },
  });
  return { database, ...createDocumentRepository(database, TABLE) };
}

beforeAll(() => logger.silence());

describe('createDocumentRepository', () => {
  it('returns null for a missing document', async () => {
    expect(await createRepository().getDocument(ADDRESS)).toBeNull();
  });

  it('restores a document of 3 MB', async () => {
    const { saveDocument, getDocument } = createRepository();

    await saveDocument(ADDRESS, LARGE_TEXT);

    expect(await getDocument(ADDRESS)).toBe(LARGE_TEXT);
  });

  it("keeps each row within Android's 2 MB cursor window", async () => {
    const { saveDocument, database } = createRepository();

    await saveDocument(ADDRESS, '€'.repeat(800_000));

    const rows = await database.read((connection) =>
      connection.get(TABLE).query().unsafeFetchRaw(),
    );
    expect(Math.max(...rows.map(({ chunk }) => Buffer.byteLength(chunk)))).toBe(750_000);
  });

  it('restores a surrogate pair at the end of a chunk', async () => {
    const { saveDocument, getDocument } = createRepository();

    await saveDocument(ADDRESS, `${'a'.repeat(249_999)}\u{1F681}`);

    expect((await getDocument(ADDRESS)).slice(-3)).toBe('a\u{1F681}');
  });

  it('replaces every chunk of a longer document', async () => {
    const { saveDocument, getDocument } = createRepository();
    await saveDocument(ADDRESS, LARGE_TEXT);

    await saveDocument(ADDRESS, 'new');

    expect(await getDocument(ADDRESS)).toBe('new');
  });

  it('keeps the previous document when the write of a later chunk fails', async () => {
    const { saveDocument, getDocument, database } = createRepository();
    await saveDocument(ADDRESS, 'old');
    const sql = `create unique index single_chunk on ${TABLE} (name)`;
    await database.write(({ adapter }) => adapter.unsafeExecute({ sqls: [[sql, []]] }));

    await expect(saveDocument(ADDRESS, LARGE_TEXT)).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    });

    expect(await getDocument(ADDRESS)).toBe('old');
  });
});
