import {
  DATASET_NAMES,
  FEATURE_SCHEMAS,
  getAirspacePackagePath,
  listMissingDatasets,
  PACKAGE_LAYERS,
} from '@drone-airspace/contract';

import { importSampleAirspace } from '../../../dev/server/faa/import-sample-airspace';
import { getServedCatalog, getServedCell } from '../../../test/server/served-airspace';
import { createTestServer } from '../../../test/server/test-server';
import { buildStarterSet } from './starter-set';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server?.close());

describe('before the first import', () => {
  it('answers the catalog request with an uncacheable 503', async () => {
    const response = await server.app.inject('/v1/catalog');

    expect(response).toMatchObject({ statusCode: 503, headers: { 'cache-control': 'no-store' } });
  });

  it.each([
    ['cellId', getAirspacePackagePath('37,-123', '0'.repeat(32))],
    ['md5', getAirspacePackagePath('N37W123', 'latest')],
  ])('names an invalid %s', async (parameter, path) => {
    expect((await server.app.inject(path)).json()).toMatchObject({ statusCode: 400, parameter });
  });
});

describe('after every dataset is imported for a region', () => {
  let catalog;
  let packagePath;
  beforeAll(async () => {
    await importSampleAirspace(server.context);
    catalog = await getServedCatalog(server);
    packagePath = getAirspacePackagePath(catalog.packages[0].cellId, catalog.packages[0].md5);
  });

  it.each(PACKAGE_LAYERS)('serves %s features that satisfy the contract', async (layer) => {
    const features = (await getServedCell(server, 37.5, -122.5))[layer];

    expect(features).not.toHaveLength(0);
    expect(
      features.filter((feature) => !FEATURE_SCHEMAS[layer].isValidSync(feature, { strict: true })),
    ).toEqual([]);
  });

  it('marks a package as immutable', async () => {
    const { headers } = await server.app.inject(packagePath);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('answers 304 to the ETag of the catalog', async () => {
    const { etag } = (await server.app.inject('/v1/catalog')).headers;

    const response = await server.app.inject({
      url: '/v1/catalog',
      headers: { 'if-none-match': etag },
    });

    expect(response.statusCode).toBe(304);
  });

  it('reports missing data only outside the region', () => {
    expect(listMissingDatasets(catalog, 38.3, -122.5)).toEqual([]);
    expect(listMissingDatasets(catalog, 38.5, -122.5)).toEqual(DATASET_NAMES);
  });

  it('ends national coverage at the border between San Diego and Tijuana', () => {
    const datasets = catalog.datasets.map((dataset) => ({ ...dataset, coverage: null }));

    expect(listMissingDatasets({ ...catalog, datasets }, 32.56, -117.04)).toEqual([]);
    expect(listMissingDatasets({ ...catalog, datasets }, 32.51, -117.04)).toEqual(DATASET_NAMES);
  });

  it('exports the served cells as a starter set that covers only its bounds', async () => {
    const bounds = [-122.6, 37.2, -122.1, 37.9];

    const starterSet = await buildStarterSet(server.context.database, bounds);

    expect(starterSet.cells).toEqual({ N37W123: await getServedCell(server, 37.5, -122.5) });
    expect(listMissingDatasets(starterSet.catalog, 37.5, -121.9)).toEqual(DATASET_NAMES);
  });

  it('refuses to export a starter set beyond the region', async () => {
    await expect(buildStarterSet(server.context.database, [-123, 37, -120, 38])).rejects.toThrow(
      'Import these datasets',
    );
  });
});
