import type { BoundingBox } from '@drone-airspace/contract';

import type { AirspaceData } from '../../core/airspace/airspace-queries';
import type { AirspaceCatalog } from '../../core/airspace/coverage';
import type { Unsubscribe } from '../../services/system';
import type { ReadonlyStore } from '../store';
import type { StoredCells } from './cell-store';
import type { CellSyncState } from './cell-sync';
import type { TfrState } from './tfr-feed';

/** Keeps airspace and TFRs on the device, and answers queries from them. */
export interface AirspaceMonitor {
  /** Increases whenever a query can have a new result. */
  revision: ReadonlyStore<number>;
  tfrs: ReadonlyStore<TfrState>;
  sync: ReadonlyStore<CellSyncState>;
  storedCells: ReadonlyStore<StoredCells>;

  /**
   * Loads a region for the functions of core/airspace. Queries use no network and never reject:
   * what cannot be read has no coverage.
   */
  queryRegion: (bounds: BoundingBox) => Promise<AirspaceData>;
  /** Downloads and updates the cells of `bounds` while online, until unsubscribed. */
  watchRegion: (bounds: BoundingBox) => Unsubscribe;
  /** Fetches the TFRs and the watched cells now. A failure shows in `tfrs` and `sync`. */
  refreshData: () => Promise<void>;

  /** Resolves to the server's current catalog, which later downloads then use. */
  fetchCatalog: () => Promise<AirspaceCatalog>;
  /**
   * Stores the current version of a cell, unless it is stored already. The previous version stays
   * in use until then. `classifyFailure` names the reason of a rejection.
   */
  downloadCell: (cellId: string, signal?: AbortSignal) => Promise<void>;
  /** Durably replaces the cells that are exempt from eviction, and deletes unused released ones. */
  holdCells: (cellIds: readonly string[]) => Promise<void>;
  stop: () => void;
}
