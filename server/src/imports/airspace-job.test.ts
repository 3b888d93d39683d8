import { getAiracCycle, listMissingDatasets } from '@drone-airspace/contract';

import { buildAirport } from '../../../dev/server/faa/faa-records';
import { createFakeFaa } from '../../../dev/server/faa/fake-faa';
import { clearAirspace, importFeatures } from '../../../test/server/airspace-imports';
import { getServedCatalog, getServedCell } from '../../../test/server/served-airspace';
import { createTestServer } from '../../../test/server/test-server';
import { refreshDatasets } from './airspace-job';

let server;
let faa;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  faa = Object.assign(server.upstreams.faa, createFakeFaa());
  await clearAirspace(server);
});
afterAll(() => server?.close());

it('imports the other datasets when one fails', async () => {
  faa.layers.stadiums = [];

  await expect(refreshDatasets(server.context)).rejects.toThrow(
    'stadiums: The source has no records',
  );

  expect(listMissingDatasets(await getServedCatalog(server), 37.5, -122.3)).toEqual(['stadiums']);
});

it('downloads nothing while the sources are unchanged', async () => {
  await refreshDatasets(server.context);
  faa.requestUrls = [];

  await refreshDatasets(server.context);

  expect(faa.requestUrls.filter((url) => /query|zip/.test(url))).toEqual([]);
});

it('imports a layer again after the FAA edits it', async () => {
  await importFeatures(server, 'airports', [buildAirport()], {
    editedAt: new Date(faa.editedAtMs - 1),
  });
  faa.layers.airports = [buildAirport({ NAME: 'Renamed Field' })];

  await refreshDatasets(server.context);

  expect((await getServedCell(server, 37.5, -122.5)).airports).toMatchObject([
    { properties: { name: 'Renamed Field' } },
  ]);
});

it('moves an unedited layer into the current cycle', async () => {
  await importFeatures(server, 'airports', [buildAirport()], {
    editedAt: new Date(faa.editedAtMs),
    retrievedAt: new Date('2025-01-01'),
  });
  const cycle = getAiracCycle(Date.now());

  await refreshDatasets(server.context);

  expect((await getServedCatalog(server)).cycle).toEqual(cycle);
});
