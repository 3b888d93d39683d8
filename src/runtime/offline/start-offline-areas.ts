import { v4 as createUuid } from '@lukeed/uuid';
import { createStore } from 'zustand/vanilla';

import { estimateAreaBytes } from '../../core/offline/download-size';
import { isAreaStale, type AreaRequest, type OfflineArea } from '../../core/offline/offline-area';
import type { Services } from '../../services/services';
import type { AppDatabase } from '../../storage/app-database';
import { createAreaRepository } from '../../storage/offline/area-repository';
import type { AirspaceMonitor } from '../airspace/airspace-monitor';
import type { ReadonlyStore } from '../store';
import { createAreaData } from './area-data';
import { startDownloadQueue, type NetworkState } from './download-queue';
import type { AreaList, OfflineAreas } from './offline-areas';

interface OfflineAreasOptions {
  services: Pick<Services, 'tileSource' | 'files' | 'clock' | 'dialogs'>;
  database: AppDatabase;
  airspace: AirspaceMonitor;
  deviceState: ReadonlyStore<NetworkState>;
}

function createQueuedArea(request: AreaRequest, createdAtEpochMs: number): OfflineArea {
  const totalBytes = estimateAreaBytes(request, null);
  return {
    ...request,
    id: createUuid(),
    createdAtEpochMs,
    status: 'queued',
    failure: null,
    progress: { fraction: 0, storedBytes: 0, totalBytes, remainingMs: null },
    contents: null,
  };
}

export function startOfflineAreas(options: OfflineAreasOptions): OfflineAreas {
  const { services, database, airspace, deviceState } = options;
  const { clock, dialogs } = services;
  const repository = createAreaRepository(database);
  const list = createStore<AreaList>(() => ({ loadStatus: 'loading', areas: [] }));
  const listAreas = () => list.getState().areas;
  const findArea = (id: string) => listAreas().find((area) => area.id === id);
  const areaData = createAreaData({ services, database, airspace, listAreas });
  const { startDownload } = areaData;
  const queue = startDownloadQueue({ clock, deviceState, startDownload, onAreaChange: saveArea });
  let loadPromise: Promise<void> | null = null;

  function saveArea(area: OfflineArea): void {
    const previousContents = findArea(area.id)?.contents;
    const isUpdated = previousContents && area.contents !== previousContents;
    if (isUpdated && isAreaStale(area, clock.getEpochMs())) {
      dialogs.showToast('No newer airspace yet. Try again later.', 'error');
    }
    list.setState({ areas: listAreas().map((other) => (other.id === area.id ? area : other)) });
    // The database tells the user about a failed write. From any earlier status, the next launch
    // still resumes to the same files.
    repository.updateArea(area).catch(() => undefined);
  }

  async function restoreAreas(): Promise<void> {
    list.setState({ loadStatus: 'loading' });
    const [areas] = await Promise.all([repository.getAreas(), areaData.loadPackages()]);
    list.setState({ loadStatus: 'ready', areas });
    // What cannot be recovered now is recovered by the next download, deletion or launch.
    areaData.recoverData().then(repairAreas, () => undefined);
    for (const area of areas) queue.addArea(area);
    queue.retryDownloads();
  }

  function repairAreas(): void {
    for (const area of listAreas().filter(areaData.hasMissingCells)) updateArea(area.id);
  }

  function loadAreas(): Promise<void> {
    loadPromise ??= restoreAreas().catch((error: unknown) => {
      loadPromise = null;
      list.setState({ loadStatus: 'failed' });
      throw error;
    });
    return loadPromise;
  }

  /** A failure shows in `loadStatus`. */
  function startLoad(): void {
    loadAreas().catch(() => undefined);
  }

  function updateArea(id: string): void {
    queue.getActor(id)?.send({ type: 'update' });
  }

  async function deleteArea(id: string): Promise<void> {
    const area = findArea(id);
    if (area === undefined) return;
    queue.removeArea(id);
    await repository.deleteArea(id).catch((error: unknown) => {
      queue.addArea(area);
      throw error;
    });
    list.setState({ areas: listAreas().filter((other) => other.id !== id) });
    await areaData.deleteUnusedData();
  }

  startLoad();

  return {
    list,
    usedBytes: areaData.usedBytes,
    tileOverlays: areaData.tileOverlays,
    hasTile: areaData.hasTile,
    retryLoad: startLoad,
    async addArea(request) {
      await loadAreas();
      const area = createQueuedArea(request, clock.getEpochMs());
      await repository.createArea(area);
      list.setState({ areas: [...listAreas(), area] });
      queue.addArea(area);
      return area.id;
    },
    pauseDownload: (id) => queue.getActor(id)?.send({ type: 'pause' }),
    resumeDownload: (id) => queue.getActor(id)?.send({ type: 'resume' }),
    updateArea,
    async cancelDownload(id) {
      const actor = queue.getActor(id);
      actor?.send({ type: 'cancel' });
      if (actor?.getSnapshot().matches('canceled')) await deleteArea(id);
    },
    deleteArea,
    stop: () => queue.stop(),
  };
}
