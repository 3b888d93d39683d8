import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildAirspace, buildCircle } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import { buildAreaRequest } from '../../../test/builders/offline';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { queryPoint } from '../../../test/support/airspace-monitor';
import { launchOfflineAreas } from '../../../test/support/offline-areas';
import { createSqliteDriver } from '../../platform/database-driver';
import { createAppDatabase } from '../../storage/app-database';

/** Shares its packages of zooms 8 and 9 with the default area, and one column of zoom 10. */
const OVERLAPPING_REQUEST = buildAreaRequest({ bbox: [-122.2, 37.48, -121.6, 37.8] });
const FILE_STEP_NAMES = ['unzipArchive', 'movePath', 'deletePath'];

/** Each replaces the step at `stepIndex`. A killed process runs no later step either. */
const INTERRUPTIONS = {
  kill: (index, stepIndex) => (index >= stepIndex ? new Promise(() => undefined) : null),
  error: (index, stepIndex) => (index === stepIndex ? Promise.reject(new Error('EIO')) : null),
};

/** A step is a package download, a change to the files or a database write. */
async function createDevice() {
  const services = { ...createFakeServices(), database: createSqliteDriver(':memory:') };
  services.airspaceSource.publishFeatures({
    airspace: [buildAirspace(buildCircle(DEFAULT_CENTER, 3))],
  });
  const database = createAppDatabase(services);
  let stepCount = 0;
  let interruptStep = () => null;

  function interceptSteps(target, methodNames) {
    const methods = methodNames.map((name) => [
      name,
      (...args) => interruptStep(stepCount++) ?? target[name](...args),
    ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  const app = await launchOfflineAreas(
    {
      ...services,
      files: interceptSteps(services.files, FILE_STEP_NAMES),
      tileSource: interceptSteps(services.tileSource, ['downloadPackage']),
      airspaceSource: interceptSteps(services.airspaceSource, ['downloadPackage']),
    },
    interceptSteps(database, ['write']),
  );

  const listColumn = async (table, column) => {
    const rows = await database.read((connection) =>
      connection.get(table).query().unsafeFetchRaw(),
    );
    return rows.map((row) => row[column]).sort();
  };

  return {
    app,
    services,
    relaunchApp: () => launchOfflineAreas(services, database),
    /** Resolves to the number of steps that `startAction` caused. */
    async runAction(startAction, interruption = null, stepIndex = 0) {
      stepCount = 0;
      interruptStep = (index) => INTERRUPTIONS[interruption]?.(index, stepIndex);
      startAction().catch(() => undefined);
      await flushPromises();
      return stepCount;
    },
    getStoredData: async () => ({
      files: [...services.files.contents]
        .map(([path, content]) => `${path} ${Buffer.from(content).toString('base64')}`)
        .sort(),
      packageIds: await listColumn('tile_packages', 'package_id'),
      cellIds: await listColumn('airspace_cells', 'cell_id'),
      documentNames: await listColumn('airspace_documents', 'name'),
    }),
  };
}

async function runDownload(interruption, stepIndex) {
  const device = await createDevice();
  const addArea = () => device.app.addArea(buildAreaRequest());
  return { ...device, stepCount: await device.runAction(addArea, interruption, stepIndex) };
}

async function runDeletion(interruption, stepIndex) {
  const device = await runDownload();
  await device.runAction(() => device.app.addArea(OVERLAPPING_REQUEST));
  const deleteArea = () => device.app.deleteArea(device.app.listAreas()[1].id);
  return { ...device, stepCount: await device.runAction(deleteArea, interruption, stepIndex) };
}

/** Omits step 0, which saves the user's request: without it, nothing has been asked for. */
async function listStepIndices(runAction) {
  const { stepCount } = await runAction();
  expect(stepCount).toBeGreaterThan(10);
  return Array.from({ length: stepCount - 1 }, (_, index) => index + 1);
}

let expectedData;

beforeAll(async () => {
  expectedData = await (await runDownload()).getStoredData();
});

describe('a download', () => {
  it('resumes to the same data after a kill at any step', async () => {
    for (const stepIndex of await listStepIndices(runDownload)) {
      const device = await runDownload('kill', stepIndex);

      const [{ status }] = (await device.relaunchApp()).listAreas();

      const data = await device.getStoredData();
      expect({ stepIndex, status, data }).toEqual({
        stepIndex,
        status: 'ready',
        data: expectedData,
      });
    }
  });

  it('fetches no finished package again after a kill at any step', async () => {
    for (const stepIndex of await listStepIndices(runDownload)) {
      const device = await runDownload('kill', stepIndex);
      const { packageIds: finishedIds } = await device.getStoredData();
      const { downloadedPackageIds } = device.services.tileSource;
      downloadedPackageIds.length = 0;

      await device.relaunchApp();

      expect([...finishedIds, ...downloadedPackageIds].sort()).toEqual(expectedData.packageIds);
    }
  });

  it('resumes to the same data after an error at any step', async () => {
    for (const stepIndex of await listStepIndices(runDownload)) {
      const { app, getStoredData } = await runDownload('error', stepIndex);

      app.resumeDownload(app.listAreas()[0].id);
      await flushPromises();

      expect({ stepIndex, data: await getStoredData() }).toEqual({ stepIndex, data: expectedData });
    }
  });
});

describe('an update of two airspace cells', () => {
  const CELL_POSITIONS = [DEFAULT_CENTER, { lat: 37.6, lon: -121.7 }];

  function publishAirspace({ airspaceSource }, name) {
    const airspace = CELL_POSITIONS.map((center) =>
      buildAirspace(buildCircle(center, 3), { name }),
    );
    airspaceSource.publishFeatures({ airspace });
  }

  async function runUpdate(interruption, stepIndex) {
    const device = await createDevice();
    publishAirspace(device.services, 'Old');
    await device.runAction(() => device.app.addArea(OVERLAPPING_REQUEST));
    publishAirspace(device.services, 'New');
    const updateArea = async () => device.app.updateArea(device.app.listAreas()[0].id);
    return { ...device, stepCount: await device.runAction(updateArea, interruption, stepIndex) };
  }

  it.each(['kill', 'error'])(
    'leaves one readable version of each cell after an interruption (%s) at any step',
    async (interruption) => {
      for (const stepIndex of await listStepIndices(runUpdate)) {
        const device = await runUpdate(interruption, stepIndex);
        device.services.airspaceSource.setFailure('unreachable');

        const { airspace } = await device.relaunchApp();

        const reports = await Promise.all(
          CELL_POSITIONS.map((position) => queryPoint(airspace, position)),
        );
        const names = reports.flatMap(({ volumes }) => volumes.map((item) => item.properties.name));
        const expectedName = expect.stringMatching(/^(Old|New)$/);
        expect({ stepIndex, names }).toEqual({ stepIndex, names: [expectedName, expectedName] });
      }
    },
  );
});

describe('a deletion', () => {
  it('leaves exactly the overlapping area after a kill at any step', async () => {
    for (const stepIndex of await listStepIndices(runDeletion)) {
      const device = await runDeletion('kill', stepIndex);

      await device.relaunchApp();

      const data = await device.getStoredData();
      expect({ stepIndex, data }).toEqual({ stepIndex, data: expectedData });
    }
  });

  it('lets the same area download whole again after an error at any step', async () => {
    async function addAreaAgain({ app, runAction, getStoredData }) {
      await runAction(() => app.addArea(OVERLAPPING_REQUEST));
      return getStoredData();
    }
    const dataOfBothAreas = await addAreaAgain(await runDeletion());

    for (const stepIndex of await listStepIndices(runDeletion)) {
      const data = await addAreaAgain(await runDeletion('error', stepIndex));

      expect({ stepIndex, data }).toEqual({ stepIndex, data: dataOfBothAreas });
    }
  });
});
