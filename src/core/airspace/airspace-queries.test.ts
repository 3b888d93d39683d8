import { buildExampleFeatures } from '../../../dev/fakes/airspace/example-features';
import {
  buildAglLimit,
  buildAirport,
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildObstruction,
  buildTfr,
} from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../../dev/simulator/encoders';
import { buildAirspaceData, buildCatalog } from '../../../test/builders/airspace';
import {
  createNearbyReport,
  createPointReport,
  getCoverage,
  listNearbyObstructions,
} from './airspace-queries';
import { computeRegionCoverage } from './region-coverage';

const CIRCLE = buildCircle(DEFAULT_CENTER, 2);
const airspace = [buildAirspace(CIRCLE)];

function listVolumeIds(data, position = DEFAULT_CENTER) {
  return createPointReport(data, position).volumes.map(({ id }) => id);
}

describe('createPointReport', () => {
  it('omits a volume whose box, but not whose shape, contains the point', () => {
    expect(listVolumeIds(buildAirspaceData({ airspace }), offsetFromCenter(2.4, 45))).toEqual([]);
  });

  it('omits a volume that has a hole at the point', () => {
    const coordinates = [...CIRCLE.coordinates, ...buildCircle(DEFAULT_CENTER, 1).coordinates];
    const ring = buildAirspace({ type: 'MultiPolygon', coordinates: [coordinates] });

    expect(listVolumeIds(buildAirspaceData({ airspace: [ring] }))).toEqual([]);
  });

  it('orders an AGL floor above an MSL floor over high ground', () => {
    const ceiling = buildMslLimit(12_000);
    const data = buildAirspaceData({
      airspace: [
        buildAirspace(CIRCLE, { name: 'agl', floor: buildAglLimit(1200), ceiling }),
        buildAirspace(CIRCLE, { name: 'msl', floor: buildMslLimit(6000), ceiling }),
        buildAirspace(CIRCLE, { name: 'surface', ceiling }),
      ],
      airports: [buildAirport('XYZ', offsetFromCenter(1, 0), { elevationMslFt: 5400 })],
    });

    expect(listVolumeIds(data)).toEqual(['surface', 'msl', 'agl']);
  });

  it('lists an active TFR where there is no airspace data', () => {
    expect(listVolumeIds(buildAirspaceData({ tfrs: [buildTfr(CIRCLE)] }))).toEqual(['0/0001']);
  });

  it('omits a TFR between its daily windows', () => {
    const daily = { startMinuteUtc: 1200, durationMin: 60, weekdays: [0, 1, 2, 3, 4, 5, 6] };
    const tfr = buildTfr(CIRCLE, {
      schedules: [{ effectiveFrom: null, effectiveTo: null, daily }],
    });

    expect(listVolumeIds(buildAirspaceData({ tfrs: [tfr] }))).toEqual([]);
  });

  it('reports a facility map ceiling of 0 ft', () => {
    const data = buildAirspaceData(buildExampleFeatures());

    expect(createPointReport(data, { lat: 37.461, lon: -122.115 }).facilityCell.ceilingAglFt).toBe(
      0,
    );
  });

  it('reports no facility cell off the grid', () => {
    const data = buildAirspaceData(buildExampleFeatures());

    expect(createPointReport(data, { lat: 37.2, lon: -122.3 }).facilityCell).toBeNull();
  });
});

describe('getCoverage', () => {
  it('is none without the cell', () => {
    expect(getCoverage(buildAirspaceData(), DEFAULT_CENTER).status).toBe('none');
  });

  it('is none in the part of a cell that lies outside the territory', () => {
    const position = { lat: 37.5, lon: -121.2 };
    const data = buildAirspaceData({ airports: [buildAirport('XYZ', position)] });

    expect(getCoverage(data, position).status).toBe('none');
  });

  it.each([
    ['2027-01-21T09:00:59Z', 'current'],
    ['2027-01-21T09:01:00Z', 'expired'],
  ])('for cycle 2613 at %s is %s', (time, status) => {
    const data = buildAirspaceData({ airspace, epochMs: Date.parse(time) });

    expect(getCoverage(data, DEFAULT_CENTER).status).toBe(status);
  });

  it('names a dataset that the catalog lacks', () => {
    const datasets = buildCatalog().datasets.filter(({ name }) => name !== 'stadiums');
    const data = buildAirspaceData({ airspace, catalog: buildCatalog({ datasets }) });

    expect(getCoverage(data, DEFAULT_CENTER).missingDatasets).toEqual(['stadiums']);
  });
});

describe('computeRegionCoverage', () => {
  it('reports a gap when the view extends into a missing cell', () => {
    const coverage = computeRegionCoverage(
      buildAirspaceData({ airspace }),
      [-122.5, 37.2, -121.9, 37.8],
    );

    expect(coverage).toMatchObject({ status: 'current', hasGaps: true });
  });

  it('is complete for a view across the antimeridian that has both cells', () => {
    const positions = [179.5, -179.5].map((lon) => ({ lat: 51.5, lon }));
    const coordinates = positions.map((position) => buildCircle(position, 18).coordinates);
    const data = buildAirspaceData({
      airports: positions.map((position) => buildAirport('XYZ', position)),
      catalog: buildCatalog({ territory: { type: 'MultiPolygon', coordinates } }),
    });

    const coverage = computeRegionCoverage(data, [179.2, 51.4, -179.6, 51.6]);

    expect(coverage).toMatchObject({ status: 'current', hasGaps: false });
  });

  it('reports a view of several states as too large', () => {
    expect(computeRegionCoverage(buildAirspaceData(), [-125, 32, -114, 42]).isTooLarge).toBe(true);
  });
});

describe('listNearbyObstructions', () => {
  it('lists the obstructions within the radius, nearest first', () => {
    const obstructions = [
      buildObstruction('far', offsetFromCenter(0.9, 0)),
      buildObstruction('outside', offsetFromCenter(1.2, 45)),
      buildObstruction('near', offsetFromCenter(0.4, 315)),
    ];

    const nearby = listNearbyObstructions(buildAirspaceData({ obstructions }), DEFAULT_CENTER, 1);

    expect(nearby.map(({ feature }) => feature.id)).toEqual(['near', 'far']);
  });
});

describe('createNearbyReport', () => {
  it('is incomplete when the radius reaches a missing cell', () => {
    expect(createNearbyReport(buildAirspaceData({ airspace }), DEFAULT_CENTER, 10).isComplete).toBe(
      false,
    );
  });

  it('finds features across the antimeridian', () => {
    const position = { lat: 51.5, lon: -179.95 };
    const data = buildAirspaceData({
      airports: [buildAirport('XYZ', position)],
    });

    const report = createNearbyReport(data, { lat: 51.5, lon: 179.98 }, 5);

    expect(report.airports).toHaveLength(1);
  });
});
