import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TFR_PATH } from '@drone-airspace/contract';

import { buildTfrList, buildXnotam } from '../../../dev/server/feeds/xnotam-builder';
import { registerFeedServerHooks } from '../../../test/server/feed-test-server';
import { importLocalTfrs } from './import-tfrs';

const NOTICE = { notamId: '7/0042', areas: [{ circle: { center: [-122, 37], radiusNm: 3 } }] };

const startFeedServer = registerFeedServerHooks();
let server;
let directory;

beforeEach(async () => {
  server = await startFeedServer('2027-03-01T12:00:00Z');
  directory = await mkdtemp(path.join(tmpdir(), 'tfr-import-'));
  await writeFile(path.join(directory, 'getTfrList.json'), JSON.stringify(buildTfrList([NOTICE])));
  await writeFile(path.join(directory, 'detail_7_0042.xml'), buildXnotam(NOTICE));
});

afterEach(() => rm(directory, { recursive: true }));

it('publishes the notices with the modification time of the list', async () => {
  const savedAtEpochS = Date.parse('2027-02-20T08:00:00Z') / 1000;
  await utimes(path.join(directory, 'getTfrList.json'), savedAtEpochS, savedAtEpochS);

  await importLocalTfrs(server.context, directory);

  expect((await server.app.inject(TFR_PATH)).json()).toMatchObject({
    fetchedAt: '2027-02-20T08:00:00.000Z',
    features: [{ id: '7-0042-1', geometry: { type: 'Polygon' } }],
  });
});

it('names the candidates when the directory has several lists', async () => {
  await writeFile(path.join(directory, 'exportTfrList.json'), '[]');

  await expect(importLocalTfrs(server.context, directory)).rejects.toThrow(
    'Pass one of: exportTfrList.json, getTfrList.json',
  );
});
