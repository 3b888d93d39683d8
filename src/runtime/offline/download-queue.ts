import {
  createDownloadActor,
  type DownloadActor,
  type StartDownload,
} from '../../core/offline/download-machine';
import type { DownloadStatus, OfflineArea } from '../../core/offline/offline-area';
import type { Clock } from '../../services/system';
import type { DeviceState } from '../device-monitor';
import type { ReadonlyStore } from '../store';

const RETRY_INTERVAL_MS = 30_000;

export type NetworkState = Pick<DeviceState, 'isInternetReachable' | 'isForeground'>;

interface DownloadQueueOptions {
  clock: Clock;
  deviceState: ReadonlyStore<NetworkState>;
  startDownload: StartDownload;
  onAreaChange: (area: OfflineArea) => void;
}

/** Owns the download machine of each area, and runs one download at a time while online. */
export function startDownloadQueue(options: DownloadQueueOptions) {
  const { clock, deviceState, startDownload, onAreaChange } = options;
  const actorsById = new Map<string, DownloadActor>();
  let isStopped = false;

  function findActor(status: DownloadStatus): DownloadActor | undefined {
    return [...actorsById.values()].find((actor) => actor.getSnapshot().matches(status));
  }

  function startNextDownload(): void {
    if (!deviceState.getState().isInternetReachable || findActor('downloading')) return;
    findActor('queued')?.send({ type: 'start' });
  }

  function retryDownloads(): void {
    if (!deviceState.getState().isInternetReachable) return;
    for (const actor of actorsById.values()) actor.send({ type: 'retry' });
    startNextDownload();
  }

  function handleDeviceChange(state: NetworkState, previous: NetworkState): void {
    // iOS breaks the connections of an app that it suspends.
    const hasResumed = state.isForeground && !previous.isForeground;
    if (!state.isInternetReachable) {
      findActor('downloading')?.send({ type: 'fail', failure: 'unreachable' });
    } else if (hasResumed || !previous.isInternetReachable) {
      retryDownloads();
    }
  }

  const subscriptions = [
    deviceState.subscribe(handleDeviceChange),
    clock.startInterval(retryDownloads, RETRY_INTERVAL_MS),
  ];

  return {
    getActor: (id: string) => actorsById.get(id),
    retryDownloads,

    addArea(area: OfflineArea): void {
      if (isStopped) return;
      const actor = createDownloadActor(area, startDownload);
      let previousSnapshot: unknown;
      actorsById.set(area.id, actor);
      actor.subscribe((snapshot) => {
        // XState also notifies after an event that changed nothing.
        if (snapshot === previousSnapshot || snapshot.value === 'canceled') return;
        previousSnapshot = snapshot;
        onAreaChange({ ...snapshot.context, status: snapshot.value });
        startNextDownload();
      });
      actor.start();
    },

    removeArea(id: string): void {
      actorsById.get(id)?.stop();
      actorsById.delete(id);
      startNextDownload();
    },

    stop(): void {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const actor of actorsById.values()) actor.stop();
      actorsById.clear();
    },
  };
}
