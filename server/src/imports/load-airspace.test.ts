import { circle } from '@turf/circle';

import {
  buildClassAirspace,
  buildRectangle,
  buildSpecialUseArea,
  buildStadium,
} from '../../../dev/server/faa/faa-records';
import { clearAirspace, importFeatures } from '../../../test/server/airspace-imports';
import {
  getServedCatalog,
  getServedCell,
  listServedAirspace,
} from '../../../test/server/served-airspace';
import { createTestServer } from '../../../test/server/test-server';

const INNER_AREA = buildRectangle([-122.55, 37.45, -122.45, 37.55]);

let server;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(() => clearAirspace(server));
afterAll(() => server?.close());

function importAreas(...geometries) {
  return importFeatures(
    server,
    'class-airspace',
    geometries.map((geometry) => buildClassAirspace({}, geometry)),
  );
}

function buildPolygon(...positions) {
  return { type: 'Polygon', coordinates: [[...positions, positions[0]]] };
}

async function getFirstVolume(lat, lon) {
  return (await getServedCell(server, lat, lon)).airspace[0];
}

it('serves a restricted area with its limits and hours', async () => {
  await importFeatures(server, 'special-use', [
    buildSpecialUseArea({ TIMESOFUSE: '0600 - 2200%OTHER TIMES BY NOTAM' }),
  ]);

  expect(await listServedAirspace(server, 37.5, -122.5)).toMatchObject([
    {
      type: 'restricted',
      floor: { reference: 'surface' },
      ceiling: { reference: 'msl', valueFt: 5_000 },
      timesOfUse: '0600 - 2200\nOTHER TIMES BY NOTAM',
    },
  ]);
});

it('keeps both parts of an airspace that share a name', async () => {
  await importFeatures(server, 'special-use', [
    buildSpecialUseArea({ UPPER_VAL: '6000' }),
    buildSpecialUseArea({ UPPER_VAL: '3000' }, INNER_AREA),
  ]);

  const volumes = await listServedAirspace(server, 37.5, -122.5);
  expect(volumes.map(({ ceiling }) => ceiling.valueFt).sort()).toEqual([3_000, 6_000]);
});

it('extends a stadium restriction 3 NM from the venue', async () => {
  await importFeatures(server, 'stadiums', [buildStadium()]);

  expect(await listServedAirspace(server, 37.549, -122.5)).toHaveLength(1);
  expect(await listServedAirspace(server, 37.551, -122.5)).toHaveLength(0);
});

describe('exclusion records', () => {
  const RAISED_FLOOR = { EXCLUSION: '1', LOWER_VAL: '1500' };

  it('replaces the limits of the base volume only within its footprint', async () => {
    await importFeatures(server, 'special-use', [
      buildSpecialUseArea(),
      buildSpecialUseArea(RAISED_FLOOR, INNER_AREA),
    ]);

    expect(await listServedAirspace(server, 37.5, -122.5)).toMatchObject([
      { floor: { valueFt: 1_500 } },
    ]);
    expect(await listServedAirspace(server, 37.42, -122.5)).toMatchObject([
      { floor: { reference: 'surface' } },
    ]);
  });

  it('keeps an exclusion that lies beside its base volume', async () => {
    const adjacentArea = buildRectangle([-122.4, 37.4, -122.2, 37.6]);
    await importFeatures(server, 'special-use', [
      buildSpecialUseArea(),
      buildSpecialUseArea(RAISED_FLOOR, adjacentArea),
    ]);

    expect(await listServedAirspace(server, 37.5, -122.3)).toMatchObject([
      { floor: { valueFt: 1_500 } },
    ]);
  });

  it('removes only the volume of the same name under an exclusion without height', async () => {
    await importFeatures(server, 'special-use', [
      buildSpecialUseArea(),
      buildSpecialUseArea({ EXCLUSION: '1', UPPER_VAL: '0', UPPER_CODE: 'SFC' }, INNER_AREA),
      buildSpecialUseArea({ NAME: 'R-0002' }),
    ]);

    expect(await listServedAirspace(server, 37.5, -122.5)).toMatchObject([{ name: 'R-0002' }]);
  });
});

describe('geometry', () => {
  it('simplifies a circle by no more than 11 m', async () => {
    await importAreas(circle([-122.5, 37.5], 0.05, { units: 'degrees', steps: 6_000 }).geometry);

    const { geometry } = await getFirstVolume(37.5, -122.5);
    expect(geometry.coordinates[0].length).toBeLessThan(100);
    expect(await listServedAirspace(server, 37.54989, -122.5)).toHaveLength(1);
  });

  it('repairs a self-intersecting ring into its two lobes', async () => {
    await importAreas(buildPolygon([-122.6, 37.4], [-122.4, 37.6], [-122.4, 37.4], [-122.6, 37.6]));

    const { geometry } = await getFirstVolume(37.5, -122.5);
    expect([geometry.type, geometry.coordinates.length]).toEqual(['MultiPolygon', 2]);
  });

  it('keeps a hole', async () => {
    const [shell] = buildRectangle([-122.6, 37.4, -122.4, 37.6]).coordinates;
    await importAreas({ type: 'Polygon', coordinates: [shell, ...INNER_AREA.coordinates] });

    expect(await listServedAirspace(server, 37.42, -122.5)).toHaveLength(1);
    expect(await listServedAirspace(server, 37.5, -122.5)).toHaveLength(0);
  });

  it.each([
    ['geometry has no area', buildRectangle([-122.5, 37.4, -122.5, 37.6])],
    ['geometry must be split at the antimeridian', buildRectangle([179, 52, -179, 53])],
    [
      'geometry must be a Polygon or a MultiPolygon in degrees',
      buildRectangle([1e6, 1e6, 2e6, 2e6]),
    ],
  ])('rejects a record whose %s', async (reason, geometry) => {
    const { rejections } = await importAreas(INNER_AREA, geometry);

    expect(rejections).toEqual([`feature 2: ${reason}`]);
  });
});

describe('cells', () => {
  it('repeats a small volume unchanged in each cell that it intersects', async () => {
    await importAreas(buildRectangle([-122.1, 37.4, -121.9, 37.6]));

    const westVolume = await getFirstVolume(37.5, -122.5);
    expect(westVolume.properties.outline).toBeNull();
    expect(await getFirstVolume(37.5, -121.5)).toEqual(westVolume);
  });

  it('clips a large volume to each cell, with one airspace id and no outline along the cut', async () => {
    const coast = Array.from({ length: 2_001 }, (_, index) => [
      -122.5 + index / 2_000,
      37.2 + (index % 2) / 100,
    ]);
    await importAreas(buildPolygon(...coast, [-121.5, 37.8], [-122.5, 37.8]));

    const westPart = await getFirstVolume(37.5, -122.5);
    const eastPart = await getFirstVolume(37.5, -121.5);
    const [outline] = westPart.properties.outline.coordinates;
    expect(eastPart.properties.airspaceId).toBe(westPart.properties.airspaceId);
    expect(Math.max(...westPart.geometry.coordinates[0].map(([lon]) => lon))).toBe(-122);
    expect(outline.filter(([lon]) => lon === -122)).toEqual([outline[0], outline.at(-1)]);
  });

  it('assigns the halves of an area at the antimeridian to their own cells only', async () => {
    await importAreas(
      buildRectangle([179.5, 52.2, 180, 52.8]),
      buildRectangle([-180, 52.2, -179.5, 52.8]),
    );

    const { packages } = await getServedCatalog(server);
    expect(packages.map(({ cellId }) => cellId)).toEqual(['N52E179', 'N52W180']);
  });
});
