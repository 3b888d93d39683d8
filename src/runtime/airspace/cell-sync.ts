import { createStore } from 'zustand/vanilla';

import type { AirspaceCatalog } from '../../core/airspace/coverage';
import { CorruptPackageError } from '../../services/files';
import { ApiError } from '../../services/http/api-client';
import type { Services } from '../../services/services';
import { classifyFailure, type AirspaceFailure } from './airspace-failure';
import type { CellStore } from './cell-store';

const CATALOG_LIFETIME_MS = 3_600_000;
const RETRY_DELAY_MS = 60_000;

export interface CellSyncState {
  isSyncing: boolean;
  /** The result of the latest attempt. */
  failure: AirspaceFailure | null;
}

interface CellSyncOptions {
  services: Pick<Services, 'airspaceSource' | 'clock'>;
  cellStore: CellStore;
  /** Lists the cells to keep up to date, the most urgent first. */
  listRequiredCellIds: () => string[];
}

export function createCellSync({ services, cellStore, listRequiredCellIds }: CellSyncOptions) {
  const { airspaceSource, clock } = services;
  const state = createStore<CellSyncState>(() => ({ isSyncing: false, failure: null }));
  let cachedCatalog: { catalog: AirspaceCatalog; expiresAtMs: number } | null = null;
  let retryAtMs = -Infinity;

  function getCachedCatalog(): AirspaceCatalog | null {
    return cachedCatalog && clock.getMonotonicMs() < cachedCatalog.expiresAtMs
      ? cachedCatalog.catalog
      : null;
  }

  async function fetchCatalog(): Promise<AirspaceCatalog> {
    const catalog = await airspaceSource.getCatalog();
    cachedCatalog = { catalog, expiresAtMs: clock.getMonotonicMs() + CATALOG_LIFETIME_MS };
    return catalog;
  }

  async function downloadCell(cellId: string, signal?: AbortSignal): Promise<void> {
    const catalog = getCachedCatalog() ?? (await fetchCatalog());
    try {
      await cellStore.storeCell(catalog, cellId, signal);
    } catch (error) {
      // The server withdraws a package some time after a new catalog has replaced it.
      const isWithdrawn = error instanceof ApiError && error.httpStatus === 404;
      if (!isWithdrawn && !(error instanceof CorruptPackageError)) throw error;
      await cellStore.storeCell(await fetchCatalog(), cellId, signal);
    }
  }

  function findOutdatedCellId(skippedCellIds: readonly string[]): string | undefined {
    const catalog = getCachedCatalog();
    return listRequiredCellIds().find(
      (cellId) =>
        !skippedCellIds.includes(cellId) && !(catalog && cellStore.isCellUpToDate(catalog, cellId)),
    );
  }

  /** The required cells are listed again after each download, because the map can have moved. */
  async function downloadOutdatedCells(): Promise<AirspaceFailure | null> {
    const attemptedCellIds: string[] = [];
    let failure: AirspaceFailure | null = null;
    let cellId = findOutdatedCellId(attemptedCellIds);
    while (cellId !== undefined) {
      attemptedCellIds.push(cellId);
      try {
        await downloadCell(cellId);
      } catch (error) {
        failure = classifyFailure(error);
        const isPackageFailure = failure === 'badResponse' && getCachedCatalog() !== null;
        if (!isPackageFailure) break;
      }
      cellId = findOutdatedCellId(attemptedCellIds);
    }
    return failure;
  }

  return {
    state,
    fetchCatalog,
    downloadCell,

    async syncIfDue(): Promise<void> {
      if (state.getState().isSyncing || clock.getMonotonicMs() < retryAtMs) return;
      if (findOutdatedCellId([]) === undefined) {
        // The cell that failed is no longer required, or an offline area has stored it.
        if (state.getState().failure !== null) state.setState({ failure: null });
        return;
      }
      state.setState({ isSyncing: true });
      const failure = await downloadOutdatedCells();
      if (failure !== null) retryAtMs = clock.getMonotonicMs() + RETRY_DELAY_MS;
      state.setState({ isSyncing: false, failure });
    },

    /** Makes the next `syncIfDue` call fetch the catalog. */
    resetSchedule(): void {
      cachedCatalog = null;
      retryAtMs = -Infinity;
    },
  };
}
