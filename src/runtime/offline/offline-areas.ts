import type { TileIndex } from '@drone-airspace/contract';

import type { AreaRequest, OfflineArea } from '../../core/offline/offline-area';
import type { ReadonlyStore } from '../store';
import type { TileOverlays } from './area-data';

export interface AreaList {
  loadStatus: 'loading' | 'failed' | 'ready';
  /** The oldest area first. */
  areas: readonly OfflineArea[];
}

/** Keeps topo tiles and airspace on the device for the rectangles that the user has chosen. */
export interface OfflineAreas {
  list: ReadonlyStore<AreaList>;
  /** Counts a package once, however many areas use it. */
  usedBytes: ReadonlyStore<number>;
  tileOverlays: ReadonlyStore<TileOverlays>;

  /** Returns true once the package of `tile` is stored. */
  hasTile: (tile: TileIndex) => boolean;
  /** Reads the stored areas again after `loadStatus` has become `failed`. */
  retryLoad: () => void;
  /** Resolves to the ID once the area is saved and queued. */
  addArea: (request: AreaRequest) => Promise<string>;
  pauseDownload: (id: string) => void;
  resumeDownload: (id: string) => void;
  /** Fetches the current airspace. Each cell's old version stays until its new one is complete. */
  updateArea: (id: string) => void;
  /** Ends an update, or deletes an area whose first download is incomplete. */
  cancelDownload: (id: string) => Promise<void>;
  /** Removes the area from `list` at once, and resolves when its storage is free. */
  deleteArea: (id: string) => Promise<void>;
  stop: () => void;
}
