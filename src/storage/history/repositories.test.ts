import { Q } from '@nozbe/watermelondb';

import {
  buildIdentity,
  buildSighting,
  buildTrack,
  buildTrackPoint,
  storeTracks,
} from '../../../dev/fakes/history/history-builders';
import { createSqliteServices } from '../../../test/runtime/history-harness';
import { UNKNOWN_HEIGHTS } from '../../core/history/target-state';
import { createAppDatabase } from '../app-database';
import { createEntryRepository } from './entry-repository';
import { createSightingRepository } from './sighting-repository';

async function createRepositories(tracks = []) {
  const database = createAppDatabase(createSqliteServices());
  await storeTracks(database, tracks);
  const executeSql = (sql) =>
    database.write(({ adapter }) => adapter.unsafeExecute({ sqls: [[sql, []]] }));
  return {
    database,
    executeSql,
    ...createEntryRepository(database),
    ...createSightingRepository(database),
  };
}

const FIRST_PAGE = { searchText: '', limit: 30, cursor: null };
const listIds = ({ items }) => items.map(({ id }) => id);

describe('tracks', () => {
  it('are read back as they were written', async () => {
    const unknownFields = { operator: null, alertCenter: null, speedKt: null, trackDeg: null };
    const track = buildTrack({}, [
      buildTrackPoint({
        heightsFt: { ground: 0, takeoff: -12.5, msl: 213, pressure: 180 },
        speedKt: 0,
      }),
      buildTrackPoint({
        elapsedMs: 1000,
        alertLevel: 'none',
        heightsFt: UNKNOWN_HEIGHTS,
        ...unknownFields,
      }),
    ]);
    const { getTrack } = await createRepositories([track]);

    expect(await getTrack('flight')).toEqual(track);
  });

  it('keep their other points when a segment is damaged', async () => {
    const points = [0, 1, 2, 3, 4].map((elapsedMs) => buildTrackPoint({ elapsedMs }));
    const { getTrack, executeSql } = await createRepositories([buildTrack({}, points)]);

    await executeSql(
      `update track_segments set json = '{"version":1,"value":[["x"]]}' where rowid = 1`,
    );

    expect((await getTrack('flight')).points).toMatchObject([{ elapsedMs: 4 }]);
  });

  it('take no more space in SQLite than the reported size, and at least 75% of it', async () => {
    const points = Array.from({ length: 120 }, (_, index) =>
      buildTrackPoint({ elapsedMs: index * 1000 }),
    );
    const tracks = Array.from({ length: 100 }, (_, index) =>
      buildTrack({ id: String(index).padStart(36, '0') }, points),
    );
    const { database, getUsage } = await createRepositories(tracks);

    const sizeQuery = Q.unsafeSqlQuery(
      'select page_count * page_size as size from pragma_page_count, pragma_page_size',
    );
    const [{ size }] = await database.read((db) =>
      db.get('sightings').query(sizeQuery).unsafeFetchRaw(),
    );

    const sizeRatio = size / (await getUsage()).sizeBytes;
    expect(sizeRatio).toBeLessThanOrEqual(1);
    expect(sizeRatio).toBeGreaterThan(0.75);
  });
});

describe('entry pages', () => {
  const tracks = [1, 2, 3].map((index) =>
    buildTrack({ id: `entry-${index}`, startedAtEpochMs: index }),
  );

  it('start with the newest entry', async () => {
    const { getEntryPage } = await createRepositories(tracks);

    expect(await getEntryPage({ ...FIRST_PAGE, limit: 2 })).toMatchObject({
      items: [{ id: 'entry-3' }, { id: 'entry-2' }],
      nextCursor: { id: 'entry-2' },
    });
  });

  it('end with the oldest entry', async () => {
    const { getEntryPage } = await createRepositories(tracks);

    const cursor = { epochMs: 2, id: 'entry-2' };

    expect(await getEntryPage({ ...FIRST_PAGE, cursor })).toMatchObject({
      items: [{ id: 'entry-1' }],
      nextCursor: null,
    });
  });

  it('continue between two entries with the same time', async () => {
    const { getEntryPage } = await createRepositories(
      ['c', 'a', 'b'].map((id) => buildTrack({ id })),
    );
    const { nextCursor } = await getEntryPage({ ...FIRST_PAGE, limit: 2 });

    expect(listIds(await getEntryPage({ ...FIRST_PAGE, cursor: nextCursor }))).toEqual(['c']);
  });

  it('omit only a damaged entry', async () => {
    const { getEntryPage, executeSql } = await createRepositories(tracks);

    await executeSql(`update history_entries set json = '{"version":1' where id = 'entry-2'`);

    expect(listIds(await getEntryPage(FIRST_PAGE))).toEqual(['entry-3', 'entry-1']);
  });

  it.each(['b904', '…B904', 'dji', ' roof  DJI ', 'class d'])(
    'find an entry by "%s"',
    async (searchText) => {
      const airspaceVisits = [{ name: 'Sample Field Class D', type: 'classD', durationMs: 0 }];
      const { getEntryPage } = await createRepositories([
        buildTrack({ identity: buildIdentity({ selfIdText: 'Roof survey' }), airspaceVisits }),
        buildTrack({ id: 'other', identity: buildIdentity({ uasId: 'OTHER' }) }),
      ]);

      expect(listIds(await getEntryPage({ ...FIRST_PAGE, searchText }))).toEqual(['flight']);
    },
  );

  it('find only the airspace class that was typed', async () => {
    const airspaceVisits = [{ name: 'Bay Class D', type: 'classD', durationMs: 0 }];
    const { getEntryPage } = await createRepositories([buildTrack({ airspaceVisits })]);

    expect(listIds(await getEntryPage({ ...FIRST_PAGE, searchText: 'class b' }))).toEqual([]);
  });
});

describe('sightings', () => {
  const NOTES = [
    '100%',
    'gate_4',
    "pilot's",
    '"quoted"',
    'back\\slash',
    'Zürich',
    'Дрон',
    '無人機',
    'why?',
    'plain',
  ];

  it.each([
    ['%', '100%'],
    ['_', 'gate_4'],
    ["'", "pilot's"],
    ['pilot’s', "pilot's"],
    ['"', '"quoted"'],
    ['\\', 'back\\slash'],
    ['?', 'why?'],
    ['ZÜRICH', 'Zürich'],
    ['zurich', 'Zürich'],
    ['дрон', 'Дрон'],
    ['人機', '無人機'],
    ['plain\0', 'plain'],
  ])('are searched for %j as text', async (searchText, expectedNote) => {
    const { saveSighting, getSightingPage } = await createRepositories();
    for (const [index, note] of NOTES.entries())
      await saveSighting(buildSighting({ id: String(index), note }));

    expect((await getSightingPage({ ...FIRST_PAGE, searchText })).items).toMatchObject([
      { note: expectedNote },
    ]);
  });

  it('are all read when they span several pages', async () => {
    const { saveSighting, getAllSightings } = await createRepositories();
    for (let index = 0; index < 60; index += 1)
      await saveSighting(buildSighting({ id: String(index) }));

    expect(await getAllSightings()).toHaveLength(60);
  });

  it('are replaced when saved again', async () => {
    const { saveSighting, getAllSightings } = await createRepositories();
    await saveSighting(buildSighting({ note: 'First' }));

    await saveSighting(buildSighting({ note: 'Second' }));

    expect(await getAllSightings()).toEqual([buildSighting({ note: 'Second' })]);
  });

  it('of unidentified targets are not related to each other', async () => {
    const { saveSighting, getRelatedSightings } = await createRepositories();
    await saveSighting(
      buildSighting({ entryId: null }, buildTrack({ identity: buildIdentity({ uasId: null }) })),
    );

    expect(await getRelatedSightings(null, null)).toEqual([]);
  });
});
