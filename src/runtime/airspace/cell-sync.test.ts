import { FEATURE_SCHEMAS, PACKAGE_LAYERS } from '@drone-airspace/contract';

import { buildAirspace, buildCircle } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import {
  createSqliteServices,
  queryPoint,
  startTestMonitor,
} from '../../../test/support/airspace-monitor';
import { loadStarterSet } from './starter-cells';

const SAN_JOSE = { lat: 37.363, lon: -121.929 };

const listStoredCellIds = (monitor) => [...monitor.storedCells.getState().keys()];

describe('fetching', () => {
  it("stores the cells around the user, the user's own first", async () => {
    const { monitor } = await startTestMonitor(createSqliteServices(), {
      alertCenter: DEFAULT_CENTER,
    });

    expect(listStoredCellIds(monitor)).toEqual(['N37W123', 'N37W122']);
  });

  it('stores the cells of a watched region', async () => {
    const { monitor, advanceTime } = await startTestMonitor(createSqliteServices());

    monitor.watchRegion([-121.9, 37.2, -121.7, 37.4]);
    await advanceTime(0);

    expect(listStoredCellIds(monitor)).toEqual(['N37W122']);
  });

  it('fetches nothing for a view of the whole country', async () => {
    const { monitor, advanceTime } = await startTestMonitor(createSqliteServices());

    monitor.watchRegion([-125, 25, -67, 49]);
    await advanceTime(5000);

    expect(listStoredCellIds(monitor)).toEqual([]);
  });

  it('starts when the internet returns', async () => {
    const options = { isOnline: false, alertCenter: DEFAULT_CENTER };
    const { monitor, setOnline } = await startTestMonitor(createSqliteServices(), options);
    expect(listStoredCellIds(monitor)).toEqual([]);

    await setOnline(true);

    expect(listStoredCellIds(monitor)).toContain('N37W123');
  });

  it('retries an unreachable server after one minute', async () => {
    const services = createSqliteServices();
    services.airspaceSource.setFailure('unreachable');
    const { monitor, advanceTime } = await startTestMonitor(services, {
      alertCenter: DEFAULT_CENTER,
    });
    services.airspaceSource.setFailure(null);
    await advanceTime(55_000);
    expect(monitor.sync.getState().failure).toBe('unreachable');

    await advanceTime(5000);

    expect(monitor.sync.getState().failure).toBeNull();
  });

  it('clears a failure once its cell is no longer required', async () => {
    const services = createSqliteServices();
    services.airspaceSource.setFailure('unreachable');
    const { monitor, advanceTime } = await startTestMonitor(services);
    const stopWatching = monitor.watchRegion([-121.9, 37.2, -121.7, 37.4]);
    await advanceTime(0);

    stopWatching();
    await advanceTime(60_000);

    expect(monitor.sync.getState().failure).toBeNull();
  });

  it('continues with the next cell after a package that stays corrupt', async () => {
    const services = createSqliteServices();
    services.airspaceSource.truncateNextDownloads(2);

    const { monitor } = await startTestMonitor(services, { alertCenter: DEFAULT_CENTER });

    expect(listStoredCellIds(monitor)).toEqual(['N37W122']);
  });
});

describe('the starter set', () => {
  it.each(PACKAGE_LAYERS)('has only valid features in the layer %s', (layer) => {
    const features = Object.values(loadStarterSet().cells).flatMap((cell) => cell[layer]);

    expect(
      features.filter((feature) => !FEATURE_SCHEMAS[layer].isValidSync(feature, { strict: true })),
    ).toEqual([]);
  });

  it('answers as a sample in a build without a server address', async () => {
    const services = createSqliteServices();
    services.airspaceSource.setFailure('notConfigured');
    const { monitor } = await startTestMonitor(services, { alertCenter: SAN_JOSE });

    const { coverage, volumes } = await queryPoint(monitor, SAN_JOSE);

    expect([coverage.status, volumes[0].properties.name]).toEqual(['sample', 'San Jose Class C']);
  });

  it('answers when the database cannot be opened', async () => {
    const database = { openAdapter: () => Promise.reject(new Error('file is not a database')) };
    const { monitor } = await startTestMonitor({ ...createSqliteServices(), database });

    expect((await queryPoint(monitor, SAN_JOSE)).coverage.status).toBe('sample');
  });

  it('is withdrawn from all its cells once one of them has server data', async () => {
    const services = createSqliteServices();
    services.airspaceSource.publishFeatures({
      airspace: [buildAirspace(buildCircle(DEFAULT_CENTER, 2))],
    });
    const { monitor } = await startTestMonitor(services);

    await monitor.downloadCell('N37W123');

    expect(await queryPoint(monitor, SAN_JOSE)).toMatchObject({
      coverage: { status: 'none' },
      volumes: [],
    });
  });
});
