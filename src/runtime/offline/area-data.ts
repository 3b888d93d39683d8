import { getPackageOfTile, listCellIds, type TileIndex } from '@drone-airspace/contract';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { DownloadContext, StartDownload } from '../../core/offline/download-machine';
import { sumBytes } from '../../core/offline/download-size';
import {
  listAreaPackages,
  type AreaExtent,
  type DownloadFailure,
  type DownloadProgress,
} from '../../core/offline/offline-area';
import { listOverlayZooms } from '../../core/offline/overlay-zooms';
import { CorruptPackageError } from '../../services/files';
import type { Services } from '../../services/services';
import type { AppDatabase } from '../../storage/app-database';
import { classifyFailure } from '../airspace/airspace-failure';
import type { AirspaceMonitor } from '../airspace/airspace-monitor';
import { downloadArea } from './download-area';
import { createTileStore } from './tile-store';

export interface TileOverlays {
  /** The `maxZoom` of each overlay, from bottom to top. */
  zooms: readonly number[];
  /** Differs after a download or a deletion has changed the tiles. */
  contentKey: string;
}

interface AreaDataOptions {
  services: Pick<Services, 'tileSource' | 'files' | 'clock'>;
  database: AppDatabase;
  airspace: AirspaceMonitor;
  listAreas: () => readonly AreaExtent[];
}

function classifyDownloadFailure(error: unknown): DownloadFailure {
  return error instanceof CorruptPackageError ? 'corruptPackage' : classifyFailure(error);
}

/** The tiles and the airspace cells that the areas use. */
export function createAreaData({ services, database, airspace, listAreas }: AreaDataOptions) {
  const usedBytes = createStore(() => 0);
  const tileOverlays = createStore<TileOverlays>(() => ({ zooms: [], contentKey: '' }));
  const tileStore = createTileStore({
    services,
    database,
    listRequiredPackages: () => listAreas().flatMap(listAreaPackages),
  });
  const dependencies = { clock: services.clock, airspace, tileStore };
  // An aborted download must settle before the next one uses the staging directory.
  const enqueueDownload = pLimit(1);

  function listRequiredCellIds(): string[] {
    return [...new Set(listAreas().flatMap(({ bbox }) => listCellIds(bbox)))];
  }

  function publishUsedBytes(): void {
    const storedCells = airspace.storedCells.getState();
    const cellSizes = listRequiredCellIds().map((id) => storedCells.get(id)?.sizeBytes ?? 0);
    usedBytes.setState(tileStore.getTotalBytes() + sumBytes(cellSizes));
  }

  function publishTileOverlays(): void {
    const zooms = listOverlayZooms(listAreas(), tileStore.hasTiles);
    tileOverlays.setState({ zooms, contentKey: `${zooms.join()}/${tileStore.getTotalBytes()}` });
  }

  async function runDownload(
    area: DownloadContext,
    signal: AbortSignal,
    onProgress: (progress: DownloadProgress) => void,
  ) {
    await tileStore.recoverStagedFiles();
    await airspace.holdCells(listRequiredCellIds());
    try {
      return await downloadArea(area, dependencies, { signal, onProgress });
    } finally {
      await tileStore.recoverStagedFiles();
      publishTileOverlays();
    }
  }

  const startDownload: StartDownload = (area, sendReport) => {
    const controller = new AbortController();
    function handleProgress(progress: DownloadProgress): void {
      publishUsedBytes();
      sendReport({ type: 'progress', progress });
    }
    enqueueDownload(() => runDownload(area, controller.signal, handleProgress)).then(
      (contents) => sendReport({ type: 'complete', contents }),
      (error: unknown) => sendReport({ type: 'fail', failure: classifyDownloadFailure(error) }),
    );
    return () => controller.abort();
  };

  async function deleteUnusedData(): Promise<void> {
    try {
      await tileStore.deleteUnusedPackages();
      await airspace.holdCells(listRequiredCellIds());
    } finally {
      publishUsedBytes();
      publishTileOverlays();
    }
  }

  return {
    usedBytes,
    tileOverlays,
    startDownload,
    deleteUnusedData,
    loadPackages: tileStore.loadPackages,
    hasTile: (tile: TileIndex) => tileStore.hasTiles(getPackageOfTile(tile)),

    /** Completes the download step and the deletion that a kill has interrupted. */
    recoverData(): Promise<void> {
      publishUsedBytes();
      publishTileOverlays();
      return enqueueDownload(tileStore.recoverStagedFiles).finally(deleteUnusedData);
    },

    /** The airspace store deletes a cell that it finds damaged, also one that an area holds. */
    hasMissingCells: ({ bbox }: AreaExtent) =>
      listCellIds(bbox).some((cellId) => !airspace.storedCells.getState().has(cellId)),
  };
}
