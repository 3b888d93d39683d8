import { listCellIds } from '@drone-airspace/contract';

import {
  buildAirspace,
  buildCircle,
  buildObstruction,
} from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import {
  createSqliteServices,
  queryPoint,
  startTestMonitor,
} from '../../../test/support/airspace-monitor';
import { CorruptPackageError, StorageFullError } from '../../services/files';

const CELL_ID = 'N37W123';

function publishVolume(services, name) {
  services.airspaceSource.publishFeatures({
    airspace: [buildAirspace(buildCircle(DEFAULT_CENTER, 2), { name })],
    obstructions: [buildObstruction('06-000001', DEFAULT_CENTER)],
  });
}

async function listVolumeNames(monitor) {
  const { volumes } = await queryPoint(monitor, DEFAULT_CENTER);
  return volumes.map(({ properties }) => properties.name);
}

async function startWithStoredCell() {
  const services = createSqliteServices();
  publishVolume(services, 'Old');
  const harness = await startTestMonitor(services);
  await harness.monitor.downloadCell(CELL_ID);
  return { services, ...harness };
}

async function startWithPendingUpdate() {
  const harness = await startWithStoredCell();
  publishVolume(harness.services, 'New');
  await harness.monitor.fetchCatalog();
  return harness;
}

/** Stores the first files of the update and then stops forever, as a killed app does. */
async function interruptUpdate({ services, monitor, advanceTime }) {
  const { readText } = services.files;
  const spy = jest
    .spyOn(services.files, 'readText')
    .mockImplementation((path) =>
      path.includes('obstructions') ? new Promise(jest.fn()) : readText(path),
    );
  void monitor.downloadCell(CELL_ID);
  await advanceTime(0);
  spy.mockRestore();
}

describe('a stored cell', () => {
  it('answers queries offline after a restart', async () => {
    const { services } = await startWithStoredCell();

    const { monitor } = await startTestMonitor(services, { isOnline: false });

    expect(await listVolumeNames(monitor)).toEqual(['Old']);
  });

  it('leaves no file behind', async () => {
    const { services } = await startWithStoredCell();

    expect([...services.files.contents.keys()]).toEqual([]);
  });

  it('adopts a new cycle without a download when its package is unchanged', async () => {
    const { services, monitor } = await startWithStoredCell();
    services.clock.setEpochMs(Date.parse('2027-01-22T00:00:00Z'));

    await monitor.fetchCatalog();
    await monitor.downloadCell(CELL_ID);

    expect((await queryPoint(monitor, DEFAULT_CENTER)).coverage.cycle.id).toBe('2701');
    expect(services.airspaceSource.downloadedCellIds).toEqual([CELL_ID]);
  });

  it('is downloaded again when a stored document is damaged', async () => {
    const { services, database } = await startWithStoredCell();
    const sql = "update airspace_documents set chunk = '{' where name = 'airspace-0.geojson'";
    await database.write(({ adapter }) => adapter.unsafeExecute({ sqls: [[sql, []]] }));
    const { monitor, advanceTime } = await startTestMonitor(services, {
      alertCenter: DEFAULT_CENTER,
    });
    expect((await queryPoint(monitor, DEFAULT_CENTER)).coverage.status).toBe('none');

    await advanceTime(5000);

    expect(await listVolumeNames(monitor)).toEqual(['Old']);
  });
});

describe('an update', () => {
  it('replaces the features and their documents', async () => {
    const { monitor, countDocuments } = await startWithPendingUpdate();

    await monitor.downloadCell(CELL_ID);

    expect(await listVolumeNames(monitor)).toEqual(['New']);
    expect(await countDocuments()).toBe(4);
  });

  it('is invisible until it is complete', async () => {
    const harness = await startWithPendingUpdate();

    await interruptUpdate(harness);

    const restarted = await startTestMonitor(harness.services, { isOnline: false });
    expect(await listVolumeNames(restarted.monitor)).toEqual(['Old']);
  });

  it('completes after a kill without duplicate documents', async () => {
    const harness = await startWithPendingUpdate();
    await interruptUpdate(harness);
    const { monitor, countDocuments } = await startTestMonitor(harness.services);

    await monitor.downloadCell(CELL_ID);

    expect(await listVolumeNames(monitor)).toEqual(['New']);
    expect(await countDocuments()).toBe(4);
  });

  it('fetches a corrupt package again', async () => {
    const { services, monitor } = await startWithPendingUpdate();
    services.airspaceSource.truncateNextDownloads(1);

    await monitor.downloadCell(CELL_ID);

    expect(await listVolumeNames(monitor)).toEqual(['New']);
  });

  it('keeps the old features when the package is corrupt twice', async () => {
    const { services, monitor } = await startWithPendingUpdate();
    services.airspaceSource.truncateNextDownloads(2);

    await expect(monitor.downloadCell(CELL_ID)).rejects.toThrow(CorruptPackageError);

    expect(await listVolumeNames(monitor)).toEqual(['Old']);
  });

  it('keeps the old features when the storage is full', async () => {
    const { services, monitor } = await startWithPendingUpdate();
    services.files.setCapacityBytes(100);

    await expect(monitor.downloadCell(CELL_ID)).rejects.toThrow(StorageFullError);

    expect(await listVolumeNames(monitor)).toEqual(['Old']);
  });

  it('fetches the catalog again when the server has withdrawn the package', async () => {
    const { services, monitor } = await startWithPendingUpdate();
    publishVolume(services, 'Newest');

    await monitor.downloadCell(CELL_ID);

    expect(await listVolumeNames(monitor)).toEqual(['Newest']);
  });
});

describe('holds', () => {
  it('deletes a released cell with its documents', async () => {
    const { monitor, countDocuments } = await startWithStoredCell();
    await monitor.holdCells([CELL_ID]);

    await monitor.holdCells([]);

    expect(await countDocuments()).toBe(0);
  });

  it('keeps a released cell that is being watched', async () => {
    const { monitor } = await startWithStoredCell();
    await monitor.holdCells([CELL_ID]);
    monitor.watchRegion([-122.3, 37.4, -122.1, 37.6]);

    await monitor.holdCells([]);

    expect(await listVolumeNames(monitor)).toEqual(['Old']);
  });
});

describe('eviction', () => {
  async function downloadOtherCells({ monitor, advanceTime }) {
    await advanceTime(1000);
    for (const cellId of listCellIds([-110, 30, -94, 46])) await monitor.downloadCell(cellId);
  }

  it('deletes the least recently used cell beyond 256', async () => {
    const harness = await startWithStoredCell();

    await downloadOtherCells(harness);

    const storedCells = harness.monitor.storedCells.getState();
    expect([storedCells.size, storedCells.has(CELL_ID)]).toEqual([256, false]);
  });

  it('retains a cell that was held before a restart', async () => {
    const { services, monitor } = await startWithStoredCell();
    await monitor.holdCells([CELL_ID]);
    const restarted = await startTestMonitor(services);

    await downloadOtherCells(restarted);

    expect(await listVolumeNames(restarted.monitor)).toEqual(['Old']);
  });
});
