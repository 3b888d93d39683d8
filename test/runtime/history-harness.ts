import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import logger from '@nozbe/watermelondb/utils/common/logger';

import {
  buildDroneBroadcast,
  buildLocationFix,
  encodeDroneBroadcast,
  type DroneBroadcast,
} from '../../dev/simulator/encoders';
import { createSqliteDriver } from '../../src/platform/database-driver';
import { createRuntime } from '../../src/runtime/create-runtime';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';

type GetDroneFields = (timeS: number) => Partial<DroneBroadcast>;

/** Returns fakes with a SQLite database that keeps its content from one runtime to the next. */
export function createSqliteServices(dbName = ':memory:'): FakeServices {
  logger.silence();
  const driver = createSqliteDriver(dbName);
  let adapter: ReturnType<typeof driver.openAdapter> | undefined;
  const services = createFakeServices();
  services.connectivity.setInternetReachable(false);
  return {
    ...services,
    database: { openAdapter: (definition) => (adapter ??= driver.openAdapter(definition)) },
  };
}

/** Starts the whole runtime. `runtime.stop` saves nothing, and so stands for a kill. */
export async function startHistoryHarness(services = createSqliteServices()) {
  const runtime = await createRuntime(services);
  const { history } = runtime;

  /** Sends a fix and calls `sendInputs` each second, then lets pending writes complete. */
  async function runSeconds(
    durationS: number,
    sendInputs?: (timeS: number) => void,
  ): Promise<void> {
    for (let timeS = 0; timeS < durationS; timeS += 1) {
      services.location.emitFix(buildLocationFix());
      sendInputs?.(timeS);
      services.clock.advanceTime(1000);
      await waitForNextTurn();
    }
  }

  function sendDrone(fields?: Partial<DroneBroadcast>): void {
    const messageCounter = Math.floor(services.clock.getMonotonicMs() / 1000) % 256;
    services.remoteIdScanner.emitAdvertisement(
      encodeDroneBroadcast(buildDroneBroadcast(fields), messageCounter),
    );
  }

  async function getEntries(searchText = '') {
    return (await history.getEntryPage({ searchText, limit: 1000, cursor: null })).items;
  }

  async function getLatestTrack() {
    const [entry] = await getEntries();
    const track = entry && (await history.getTrack(entry.id));
    if (!track) throw new Error('History has no entry');
    return track;
  }

  const flyDrone = (durationS: number, getFields?: GetDroneFields) =>
    runSeconds(durationS, (timeS) => sendDrone(getFields?.(timeS)));
  const waitForBatch = () => runSeconds(5);

  async function recordDrone(durationS: number, getFields?: GetDroneFields) {
    await flyDrone(durationS, getFields);
    await waitForBatch();
    return getLatestTrack();
  }

  return {
    services,
    runtime,
    history,
    runSeconds,
    sendDrone,
    flyDrone,
    waitForBatch,
    recordDrone,
    getEntries,
    getEntryIds: async (searchText?: string) => (await getEntries(searchText)).map(({ id }) => id),
    getLatestTrack,
    getAdapter: () => runtime.database.read(({ adapter }) => Promise.resolve(adapter)),
  };
}
