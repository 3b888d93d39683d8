import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildAirspace, buildCircle } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import {
  addDownloadLatency,
  buildAreaRequest,
  getDownloadedFiles,
  PACKAGE_DURATION_MS,
} from '../../../test/builders/offline';
import { createSqliteServices, queryPoint } from '../../../test/support/airspace-monitor';
import { launchOfflineAreas } from '../../../test/support/offline-areas';
import { StorageFullError } from '../../services/files';
import { ApiError } from '../../services/http/api-client';
import { createAppDatabase } from '../../storage/app-database';

const PACKAGE_IDS = ['8-20-49', '9-41-99', '10-82-198'];
const NEXT_CYCLE_EPOCH_MS = Date.parse('2027-01-25T12:00:00Z');

let services;
let database;
let app;

async function launchApp(newServices = services) {
  services = newServices;
  database = createAppDatabase(services);
  app = await launchOfflineAreas(services, database);
}

function relaunchApp() {
  app.stop();
  return launchApp();
}

async function addArea(overrides) {
  const id = await app.addArea(buildAreaRequest(overrides));
  await flushPromises();
  return id;
}

async function advanceTime(durationMs) {
  await flushPromises();
  services.clock.advanceTime(durationMs);
  await flushPromises();
}

const getArea = () => app.listAreas()[0];
const getFiles = () => getDownloadedFiles(services.files);

describe('a new area', () => {
  beforeEach(() => launchApp(createSqliteServices()));

  it('stores the tiles where the map reads them', async () => {
    await addArea({ maxZoom: 8 });

    expect(Object.keys(getFiles())).toEqual([
      'offline/tiles/8/40/98',
      'offline/tiles/8/40/99',
      'offline/tiles/8/41/98',
      'offline/tiles/8/41/99',
    ]);
  });

  it('is still ready, with its cycle, after a restart', async () => {
    await addArea();

    await relaunchApp();

    expect(getArea()).toMatchObject({
      status: 'ready',
      contents: { airspaceCycle: { id: '2613' } },
    });
  });

  it('does not download the packages of an overlapping area again', async () => {
    await addArea({ maxZoom: 9 });

    await addArea();

    expect(services.tileSource.downloadedPackageIds).toEqual(PACKAGE_IDS);
  });

  it('records that the server has neither tiles nor airspace for it', async () => {
    await addArea({ bbox: [2.3, 48.8, 2.4, 48.9] });

    expect(getArea().contents).toMatchObject({ hasTiles: false, airspaceCoverage: 'none' });
  });

  it('waits in the queue while offline', async () => {
    app.setOnline(false);

    await addArea();

    expect(getArea().status).toBe('queued');
  });

  it('fetches a corrupt package again', async () => {
    services.tileSource.truncateNextDownloads(1);

    await addArea({ maxZoom: 8 });

    expect(services.tileSource.downloadedPackageIds).toEqual(['8-20-49', '8-20-49']);
    expect(getArea().status).toBe('ready');
  });

  it('fails without any file when a package stays corrupt', async () => {
    services.tileSource.truncateNextDownloads(3);

    await addArea({ maxZoom: 8 });

    expect(getArea()).toMatchObject({ status: 'failed', failure: 'corruptPackage' });
    expect(getFiles()).toEqual({});
  });

  it('repeats a request that times out while the server builds the package', async () => {
    const timeoutError = new ApiError('unreachable', 'timeout');
    jest.spyOn(services.tileSource, 'downloadPackage').mockRejectedValueOnce(timeoutError);

    await addArea();

    expect(getArea().status).toBe('ready');
  });

  it('resumes 30 s after a server error', async () => {
    services.tileSource.setFailure('badResponse');
    await addArea();
    services.tileSource.setFailure(null);

    await advanceTime(30_000);

    expect(getArea().status).toBe('ready');
  });

  it('resumes at once at the next launch after a lost connection', async () => {
    services.tileSource.setFailure('unreachable');
    await addArea();
    services.tileSource.setFailure(null);

    await relaunchApp();

    expect(getArea().status).toBe('ready');
  });

  it('fails before it takes the last 50 MB of storage', async () => {
    services.files.setCapacityBytes(50_000_000);

    await addArea();

    expect(getArea()).toMatchObject({ status: 'failed', failure: 'storageFull' });
  });

  it('stays failed when the storage has filled up during unpacking', async () => {
    const { unzipArchive } = services.files;
    services.files.unzipArchive = (path, directory) =>
      path.startsWith('offline/')
        ? Promise.reject(new StorageFullError())
        : unzipArchive(path, directory);
    await addArea();
    services.files.unzipArchive = unzipArchive;

    await advanceTime(30_000);

    expect(getArea()).toMatchObject({ status: 'failed', failure: 'storageFull' });
  });
});

describe('a download with two of its three tile packages', () => {
  let id;

  beforeEach(async () => {
    await launchApp(addDownloadLatency(createSqliteServices()));
    services.airspaceSource.publishFeatures({});
    id = await addArea();
    await advanceTime(PACKAGE_DURATION_MS);
  });

  it('reports its progress and the time left', () => {
    expect(getArea().progress).toMatchObject({ fraction: expect.closeTo(2 / 3), remainingMs: 500 });
  });

  it('keeps a second area in the queue', async () => {
    await addArea({ maxZoom: 11 });

    expect(app.listAreas().map(({ status }) => status)).toEqual(['downloading', 'queued']);
  });

  it('lets the next area start when it is paused', async () => {
    await addArea({ maxZoom: 11 });

    app.pauseDownload(id);

    expect(app.listAreas().map(({ status }) => status)).toEqual(['paused', 'downloading']);
  });

  it('stays paused after a restart', async () => {
    app.pauseDownload(id);
    await advanceTime(PACKAGE_DURATION_MS);

    await relaunchApp();
    await advanceTime(30_000);

    expect(getArea().status).toBe('paused');
    expect(services.tileSource.downloadedPackageIds).toHaveLength(2);
  });

  it('downloads only the third package after a pause', async () => {
    app.pauseDownload(id);

    app.resumeDownload(id);
    await advanceTime(PACKAGE_DURATION_MS);

    expect(getArea().status).toBe('ready');
    expect(services.tileSource.downloadedPackageIds).toEqual(PACKAGE_IDS);
  });

  it('leaves nothing behind when it is canceled', async () => {
    await app.cancelDownload(id);
    await advanceTime(PACKAGE_DURATION_MS);

    expect([app.listAreas(), getFiles()]).toEqual([[], {}]);
  });
});

describe('deleting an area', () => {
  beforeEach(() => launchApp(createSqliteServices()));

  it('deletes its airspace', async () => {
    await app.deleteArea(await addArea());

    expect(app.airspace.storedCells.getState().size).toBe(0);
  });

  it('leaves exactly the data of an overlapping area', async () => {
    await addArea({ maxZoom: 11 });
    const expectedFiles = getFiles();
    const expectedBytes = app.usedBytes.getState();

    await app.deleteArea(await addArea({ bbox: [-122.6, 37.2, -121.8, 37.9], maxZoom: 11 }));

    expect(getFiles()).toEqual(expectedFiles);
    expect(app.usedBytes.getState()).toBe(expectedBytes);
  });

  it('keeps the area and its files when the database write fails', async () => {
    const id = await addArea();
    const expectedFiles = getFiles();
    const { adapter } = await database.read(async (connection) => connection);
    jest.spyOn(adapter, 'batch').mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(app.deleteArea(id)).rejects.toThrow('disk I/O error');

    expect([getArea().status, getFiles()]).toEqual(['ready', expectedFiles]);
  });
});

describe('updating an area in the next cycle', () => {
  let id;

  function publishAirspace(name) {
    const airspace = [buildAirspace(buildCircle(DEFAULT_CENTER, 3), { name })];
    services.airspaceSource.publishFeatures({ airspace });
  }

  async function getStoredAirspace() {
    const { volumes } = await queryPoint(app.airspace, DEFAULT_CENTER);
    return { name: volumes[0].properties.name, cycleId: getArea().contents.airspaceCycle.id };
  }

  function updateArea() {
    app.updateArea(id);
    return flushPromises();
  }

  beforeEach(async () => {
    await launchApp(createSqliteServices());
    publishAirspace('Old');
    id = await addArea();
    services.clock.setEpochMs(NEXT_CYCLE_EPOCH_MS);
    publishAirspace('New');
  });

  it('replaces the airspace', async () => {
    await updateArea();

    expect(await getStoredAirspace()).toEqual({ name: 'New', cycleId: '2701' });
  });

  it('downloads no tile package again', async () => {
    await updateArea();

    expect(services.tileSource.downloadedPackageIds).toEqual(PACKAGE_IDS);
  });

  it('keeps the old airspace when the new one arrives incomplete', async () => {
    services.airspaceSource.truncateNextDownloads(2);

    await updateArea();

    expect(await getStoredAirspace()).toEqual({ name: 'Old', cycleId: '2613' });
  });

  it('returns to ready when it is canceled', async () => {
    app.setOnline(false);
    await updateArea();

    await app.cancelDownload(id);

    expect(getArea().status).toBe('ready');
  });

  it('tells the user when the server still has the old cycle', async () => {
    services.airspaceSource.publishFeatures({}, { cycle: getArea().contents.airspaceCycle });

    await updateArea();

    expect(services.dialogs.toasts).toEqual([
      { kind: 'error', message: 'No newer airspace yet. Try again later.' },
    ]);
  });

  it('starts by itself at launch when a cell of the area is gone', async () => {
    await database.write((connection) =>
      connection.get('airspace_cells').query().destroyAllPermanently(),
    );

    await relaunchApp();

    expect(await getStoredAirspace()).toEqual({ name: 'New', cycleId: '2701' });
  });
});
