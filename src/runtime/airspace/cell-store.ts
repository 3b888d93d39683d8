import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { AirspaceCatalog, AirspaceCell } from '../../core/airspace/coverage';
import { CorruptPackageError } from '../../services/files';
import type { Services } from '../../services/services';
import { createCellRepository, type StoredCell } from '../../storage/airspace/cell-repository';
import type { AppDatabase } from '../../storage/app-database';
import { createCellDocuments } from './cell-documents';

/** The limits apply to the cells that are neither held nor in use. */
const MAX_CACHE_BYTES = 64_000_000;
const MAX_CACHE_CELL_COUNT = 256;
/** A cell's time of last use is rewritten at most this often. */
const USAGE_RESOLUTION_MS = 3_600_000;

export type StoredCells = ReadonlyMap<string, StoredCell>;
export type CellStore = ReturnType<typeof createCellStore>;

interface CellStoreOptions {
  services: Pick<Services, 'airspaceSource' | 'files' | 'clock'>;
  database: AppDatabase;
  isCellInUse: (cellId: string) => boolean;
}

function getCatalogKey({ version, publishedAt, cycle }: AirspaceCatalog): string {
  return `${version}/${cycle.id}/${publishedAt}`;
}

/** Returns the least recently used cells that exceed the cache limits. */
function selectExcessCells(cells: readonly StoredCell[]): StoredCell[] {
  let totalBytes = 0;
  return [...cells]
    .sort((first, second) => second.lastUsedAtEpochMs - first.lastUsedAtEpochMs)
    .filter((cell, index) => {
      totalBytes += cell.sizeBytes;
      return totalBytes > MAX_CACHE_BYTES || index >= MAX_CACHE_CELL_COUNT;
    });
}

/** The cells on the device. A cell changes from one complete version to the next in one write. */
export function createCellStore({ services, database, isCellInUse }: CellStoreOptions) {
  const repository = createCellRepository(database);
  const documents = createCellDocuments(services, database);
  const state = createStore<StoredCells>(() => new Map());
  const listCells = () => [...state.getState().values()];
  const enqueue = pLimit(1);
  let loadPromise: Promise<void> | null = null;

  function publishCells(cells: readonly StoredCell[]): void {
    state.setState(new Map(cells.map((cell) => [cell.cellId, cell])), true);
  }

  function loadCells(): Promise<void> {
    loadPromise ??= repository.getStoredCells().then(publishCells, (error: unknown) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
    return enqueue(() => loadCells().then(applyChange));
  }

  async function deleteCells(cells: readonly StoredCell[]): Promise<void> {
    if (cells.length > 0) {
      await repository.deleteCells(cells.map((cell) => cell.cellId));
      publishCells(listCells().filter((cell) => !cells.includes(cell)));
    }
    await documents.deleteUnreferenced(listCells());
  }

  async function listEvictableCells(): Promise<StoredCell[]> {
    const heldCellIds = await repository.getHeldCellIds();
    return listCells().filter(({ cellId }) => !heldCellIds.has(cellId) && !isCellInUse(cellId));
  }

  function isCellUpToDate(catalog: AirspaceCatalog, cellId: string): boolean {
    const cell = state.getState().get(cellId);
    return (
      cell?.catalogKey === getCatalogKey(catalog) &&
      services.clock.getEpochMs() - cell.lastUsedAtEpochMs < USAGE_RESOLUTION_MS
    );
  }

  async function writeCell(catalog: AirspaceCatalog, cellId: string, signal?: AbortSignal) {
    const catalogKey = getCatalogKey(catalog);
    const catalogPackage = catalog.packages.find((entry) => entry.cellId === cellId);
    if (catalogPackage && catalogPackage.md5 !== state.getState().get(cellId)?.packageMd5) {
      await documents.storePackage(catalogPackage, signal);
    }
    if (!listCells().some((cell) => cell.catalogKey === catalogKey)) {
      await documents.storeCatalog(catalogKey, catalog);
    }
    const cell: StoredCell = {
      cellId,
      catalogKey,
      packageMd5: catalogPackage?.md5 ?? null,
      cycleId: catalog.cycle.id,
      sizeBytes: catalogPackage?.unpackedSizeBytes ?? 0,
      lastUsedAtEpochMs: services.clock.getEpochMs(),
    };
    await repository.saveCell(cell);
    publishCells([...listCells(), cell]);
  }

  /** Resolves to null when the cell is not stored. A corrupt cell is deleted. */
  async function readCell(cellId: string): Promise<AirspaceCell | null> {
    const cell = state.getState().get(cellId);
    if (cell === undefined) return null;
    try {
      return await documents.readCell(cell);
    } catch (error) {
      if (!(error instanceof CorruptPackageError)) throw error;
      // The documents are also missing when an update has replaced the cell during the read.
      await enqueueChange(() => deleteCells(listCells().filter((other) => other === cell)));
      return readCell(cellId);
    }
  }

  return {
    state,
    loadCells,
    readCell,
    isCellUpToDate,

    /** Brings a cell to the version of `catalog`. An unchanged package is not downloaded again. */
    storeCell: (catalog: AirspaceCatalog, cellId: string, signal?: AbortSignal) =>
      enqueueChange(async () => {
        if (isCellUpToDate(catalog, cellId)) return;
        try {
          await writeCell(catalog, cellId, signal);
        } finally {
          await deleteCells(selectExcessCells(await listEvictableCells()));
        }
      }),

    holdCells: (cellIds: readonly string[]) =>
      enqueueChange(async () => {
        const releasedIds = [...(await repository.getHeldCellIds())].filter(
          (cellId) => !cellIds.includes(cellId) && !isCellInUse(cellId),
        );
        // The holds change last, so that a call repeated after a kill still deletes these cells.
        await deleteCells(listCells().filter(({ cellId }) => releasedIds.includes(cellId)));
        await repository.replaceHolds(cellIds);
      }),
  };
}
