import { getAirspacePackagePath } from '@drone-airspace/contract';

import {
  buildAirport,
  buildObstacleLine,
  formatObstacleNumber,
} from '../../../dev/server/faa/faa-records';
import {
  buildObstacleLines,
  clearAirspace,
  importFeatures,
  importObstacleLines,
} from '../../../test/server/airspace-imports';
import { getServedCatalog, getServedCell } from '../../../test/server/served-airspace';
import { createTestServer } from '../../../test/server/test-server';
import { PUBLICATION_LOCK_NAME } from '../airspace/catalog-store';
import { acquireAdvisoryLock } from '../database/database';

const NORTHERN_LINE = buildObstacleLine({ OAS: '06-900002', LATDEC: '40.5' });

let server;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(() => clearAirspace(server));
afterAll(() => server?.close());

async function publishPackagePaths(lines) {
  await importObstacleLines(server, lines);
  const { packages } = await getServedCatalog(server);
  return packages.map(({ cellId, md5 }) => getAirspacePackagePath(cellId, md5));
}

describe('publication', () => {
  it('changes only the paths of the cells that changed', async () => {
    const previousPaths = await publishPackagePaths([buildObstacleLine(), NORTHERN_LINE]);

    const paths = await publishPackagePaths([NORTHERN_LINE, buildObstacleLine({ AGL: '251' })]);

    expect(paths[0]).not.toBe(previousPaths[0]);
    expect(paths[1]).toBe(previousPaths[1]);
  });

  it('restores the path of a cell whose change is reverted', async () => {
    const originalPaths = await publishPackagePaths([buildObstacleLine()]);
    await publishPackagePaths([buildObstacleLine({ AGL: '251' })]);

    expect(await publishPackagePaths([buildObstacleLine()])).toEqual(originalPaths);
  });

  it('keeps the previous version downloadable', async () => {
    const [previousPath] = await publishPackagePaths([buildObstacleLine({ AGL: '1' })]);

    await publishPackagePaths([buildObstacleLine({ AGL: '2' })]);

    expect((await server.app.inject(previousPath)).statusCode).toBe(200);
  });

  it('deletes a package that was superseded over 7 days ago', async () => {
    const [expiredPath] = await publishPackagePaths([buildObstacleLine({ AGL: '3' })]);
    await server.context.pool.query(
      "UPDATE airspace_package SET superseded_at = now() - interval '8 days'",
    );

    await publishPackagePaths([buildObstacleLine({ AGL: '4' })]);

    expect((await server.app.inject(expiredPath)).statusCode).toBe(404);
  });

  it('removes a cell that became empty from the catalog', async () => {
    await publishPackagePaths([buildObstacleLine(), NORTHERN_LINE]);

    expect(await publishPackagePaths([NORTHERN_LINE])).toEqual([
      expect.stringContaining('N40W123'),
    ]);
  });

  it('packages every cell of an import that spans several batches', async () => {
    const lines = Array.from({ length: 51 }, (_, index) =>
      buildObstacleLine({ OAS: formatObstacleNumber(index), LONDEC: String(index - 120) }),
    );

    expect(await publishPackagePaths(lines)).toHaveLength(51);
  });

  it('combines two datasets that are imported at the same time', async () => {
    await Promise.all([
      importObstacleLines(server, [buildObstacleLine()]),
      importFeatures(server, 'airports', [buildAirport()]),
    ]);

    const { obstructions, airports } = await getServedCell(server, 37.5, -122.5);
    expect([obstructions.length, airports.length]).toEqual([1, 1]);
  });

  it('reports that it waits for another publication', async () => {
    const lockHolder = await server.context.database.startTransaction().execute();
    await acquireAdvisoryLock(lockHolder, PUBLICATION_LOCK_NAME);
    const onProgress = jest.fn().mockImplementationOnce(() => lockHolder.rollback().execute());

    await importObstacleLines(server, [buildObstacleLine()], { onProgress });

    expect(onProgress).toHaveBeenNthCalledWith(1, { phase: 'waiting' });
  });
});

describe('rejected records', () => {
  it('reports each with its line and publishes the rest', async () => {
    const lines = [
      ...buildObstacleLines(3),
      buildObstacleLine({ LATDEC: '91' }),
      ...buildObstacleLines(1),
    ];

    expect(await importObstacleLines(server, lines)).toMatchObject({
      recordCount: 3,
      rejectedCount: 2,
      rejections: [
        'line 5: LATDEC must be between -90 and 90, received 91',
        'line 6: an earlier record has the id 06-000000',
      ],
    });
  });

  it('accepts the same obstacle number in two regions', async () => {
    const lines = ['06-000001', 'PR-000001'].map((OAS) => buildObstacleLine({ OAS }));

    expect((await importObstacleLines(server, lines)).rejections).toEqual([]);
  });

  it('fails the import when there are too many', async () => {
    const lines = [...buildObstacleLines(100), ...Array(11).fill(buildObstacleLine({ AGL: '' }))];

    await expect(importObstacleLines(server, lines)).rejects.toThrow(
      '11 of 111 records were rejected (line 102: AGL is missing',
    );
  });
});

describe('a source with far fewer records', () => {
  beforeEach(() => importObstacleLines(server, buildObstacleLines(200)));

  it('fails as truncated', async () => {
    await expect(importObstacleLines(server, buildObstacleLines(179))).rejects.toThrow(
      'it has 179 records, and the version in service has 200',
    );
  });

  it('is published when shrinking is allowed', async () => {
    await importObstacleLines(server, buildObstacleLines(179), { isShrinkAllowed: true });

    expect((await getServedCell(server, 37.5, -122.5)).obstructions).toHaveLength(179);
  });
});
