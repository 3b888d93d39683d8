import { estimateTileDownload, getTilePackageId, type TilePackage } from '@drone-airspace/contract';
import pLimit from 'p-limit';

import { hasFreeSpace, sumBytes } from '../../core/offline/download-size';
import { StorageFullError } from '../../services/files';
import type { Services } from '../../services/services';
import type { AppDatabase } from '../../storage/app-database';
import {
  createTilePackageRepository,
  type StoredTilePackage,
} from '../../storage/offline/tile-package-repository';
import { createTileFiles } from './tile-files';

export type TileStore = ReturnType<typeof createTileStore>;

interface TileStoreOptions {
  services: Pick<Services, 'tileSource' | 'files'>;
  database: AppDatabase;
  /** Lists the packages of all areas, whether stored or not. */
  listRequiredPackages: () => TilePackage[];
}

/**
 * The tile packages on the device, which overlapping areas share. One database write commits an
 * unpacked package: after a kill, the files of a committed package are published, and all other
 * staged files are deleted.
 */
export function createTileStore({ services, database, listRequiredPackages }: TileStoreOptions) {
  const repository = createTilePackageRepository(database);
  const tileFiles = createTileFiles(services);
  const packagesById = new Map<string, StoredTilePackage>();
  // Keeps a deletion from interleaving with a change to the same packages.
  const enqueue = pLimit(1);

  const getRequiredIds = () => new Set(listRequiredPackages().map(getTilePackageId));

  function cachePackages(storedPackages: readonly StoredTilePackage[]): void {
    for (const item of storedPackages) packagesById.set(getTilePackageId(item), item);
  }

  /** Returns null when the package is missing, and 0 when the map source has no tile in it. */
  function getStoredBytes(tilePackage: TilePackage): number | null {
    const storedPackage = packagesById.get(getTilePackageId(tilePackage));
    return storedPackage?.isComplete ? storedPackage.sizeBytes : null;
  }

  function hasTiles(tilePackage: TilePackage): boolean {
    return (getStoredBytes(tilePackage) ?? 0) > 0;
  }

  async function commitPackage(tilePackage: TilePackage, sizeBytes: number): Promise<void> {
    // The area can have been deleted during the download.
    if (!getRequiredIds().has(getTilePackageId(tilePackage))) return;
    const storedPackage = { ...tilePackage, sizeBytes, isComplete: true };
    await repository.savePackages([storedPackage]);
    await tileFiles.publishPackage(tilePackage).finally(() => cachePackages([storedPackage]));
  }

  async function recoverStagedFiles(): Promise<void> {
    for (const name of await tileFiles.listStagedNames()) {
      const storedPackage = packagesById.get(name);
      if (storedPackage?.isComplete) await tileFiles.publishPackage(storedPackage);
    }
    await tileFiles.deleteStagedFiles();
  }

  async function deleteUnusedPackages(): Promise<void> {
    const requiredIds = getRequiredIds();
    const isRequired = (tilePackage: TilePackage) => requiredIds.has(getTilePackageId(tilePackage));
    const storedPackages = [...packagesById.values()];
    const unusedPackages = storedPackages
      .filter((item) => !isRequired(item))
      .map((item) => ({ ...item, isComplete: false }));
    if (unusedPackages.length === 0) return;

    await repository.savePackages(unusedPackages);
    cachePackages(unusedPackages);
    await tileFiles.deletePackages(unusedPackages, storedPackages.filter(isRequired));
    await repository.deletePackages(unusedPackages);
    for (const item of unusedPackages) packagesById.delete(getTilePackageId(item));
  }

  return {
    getStoredBytes,
    hasTiles,
    getTotalBytes: () => sumBytes([...packagesById.values()].map((item) => item.sizeBytes)),

    /** Must resolve before any other call. */
    loadPackages: async () => cachePackages(await repository.getPackages()),

    async storePackage(tilePackage: TilePackage, signal: AbortSignal): Promise<void> {
      const freeBytes = await services.files.getFreeBytes();
      if (!hasFreeSpace(freeBytes, estimateTileDownload([tilePackage]).sizeBytes)) {
        throw new StorageFullError(`freeBytes ${freeBytes} is too low for another tile package`);
      }
      const sizeBytes = await tileFiles.stagePackage(tilePackage, signal);
      await enqueue(() => commitPackage(tilePackage, sizeBytes));
    },

    /** Must not run during `storePackage`. It also waits for any deletion in progress. */
    recoverStagedFiles: () => enqueue(recoverStagedFiles),

    deleteUnusedPackages: () => enqueue(deleteUnusedPackages),
  };
}
