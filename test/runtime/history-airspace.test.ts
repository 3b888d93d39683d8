import {
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildTfr,
} from '../../dev/fakes/airspace/feature-builders';
import { buildSighting, buildTrack } from '../../dev/fakes/history/history-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import { startHistoryHarness } from './history-harness';

const area = buildCircle(DEFAULT_CENTER, 3);
const shelf = buildAirspace(area, { name: 'Shelf', type: 'classB', floor: buildMslLimit(1500) });

async function startWithAirspace(airspace, tfrs = []) {
  const app = await startHistoryHarness();
  app.services.airspaceSource.publishFeatures({ airspace });
  app.services.airspaceSource.setTfrs(tfrs);
  await app.runtime.airspace.downloadCell('N37W123');
  await app.runtime.airspace.refreshData();
  return app;
}

it('records the time spent inside an airspace', async () => {
  const app = await startWithAirspace([buildAirspace(area)]);

  const { entry } = await app.recordDrone(10, (timeS) => ({
    position: offsetFromCenter(timeS < 6 ? 2.9 : 3.1),
  }));

  expect(entry.airspaceVisits).toEqual([
    { name: 'Sample Field Class D', type: 'classD', durationMs: 5000 },
  ]);
});

it('lists a TFR before a class', async () => {
  const app = await startWithAirspace([buildAirspace(area)], [buildTfr(area)]);

  const { entry } = await app.recordDrone(2);

  expect(entry.airspaceVisits.map(({ name }) => name)).toEqual([
    'TFR 0/0001',
    'Sample Field Class D',
  ]);
});

it.each([
  ['below the floor', 1000, 0],
  ['between the limits', 2000, 1],
  ['above the ceiling', 3000, 0],
  ['without an altitude', null, 0],
])('compares the limits for a drone %s', async (_, altGeoFt, expectedCount) => {
  const app = await startWithAirspace([shelf]);

  const { entry } = await app.recordDrone(2, () => ({ altGeoFt }));

  expect(entry.airspaceVisits).toHaveLength(expectedCount);
});

it('marks airspace that comes from sample data', async () => {
  const app = await startHistoryHarness();

  expect((await app.recordDrone(2)).entry.airspaceCoverage).toBe('sample');
});

it('says that TFRs may be missing when they were never fetched', async () => {
  const app = await startHistoryHarness();
  app.services.airspaceSource.publishFeatures({ airspace: [shelf] });
  await app.runtime.airspace.downloadCell('N37W123');

  const { entry } = await app.recordDrone(2);

  expect(entry.airspaceCoverage).toBe('withoutTfrs');
});

it.each([
  [1, 'current'],
  [60, 'withoutTfrs'],
])(
  'gives a sighting that is logged after %i min the coverage %s',
  async (delayMin, expectedCoverage) => {
    const { sightings } = (await startWithAirspace([shelf])).history;
    const track = buildTrack({ startedAtEpochMs: DEFAULT_EPOCH_MS - delayMin * 60_000 });

    await sightings.saveSighting(buildSighting({}, track));

    expect((await sightings.getSighting('sighting')).surroundings.coverage).toBe(expectedCoverage);
  },
);
