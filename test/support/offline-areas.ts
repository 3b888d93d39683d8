import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import type { DownloadStatus } from '../../src/core/offline/offline-area';
import { startAirspaceMonitor } from '../../src/runtime/airspace/start-airspace-monitor';
import { startOfflineAreas } from '../../src/runtime/offline/start-offline-areas';
import type { Services } from '../../src/services/services';
import { createAppDatabase } from '../../src/storage/app-database';

/** Starts the airspace and offline runtimes, as a launch of the app does. */
export async function launchOfflineAreas(
  services: Services,
  database = createAppDatabase(services),
) {
  const deviceState = createStore(() => ({ isInternetReachable: true, isForeground: true }));
  const trafficSnapshot = createStore(() => ({ alertCenter: null, ownship: null }));
  const airspace = startAirspaceMonitor({ services, database, deviceState, trafficSnapshot });
  const offlineAreas = startOfflineAreas({ services, database, airspace, deviceState });
  const listAreas = () => offlineAreas.list.getState().areas;
  await flushPromises();

  return {
    ...offlineAreas,
    airspace,
    listAreas,
    setOnline: (isInternetReachable: boolean) => deviceState.setState({ isInternetReachable }),
    /** Resolves when the newest area next has `expectedStatus`. */
    waitForStatus: (expectedStatus: DownloadStatus) =>
      new Promise<void>((resolve) => {
        offlineAreas.list.subscribe(({ areas }) => {
          if (areas.at(-1)?.status === expectedStatus) resolve();
        });
      }),
  };
}
