import {
  getTileEntryName,
  getTilePackageId,
  listPackageTiles,
  type TileIndex,
  type TilePackage,
} from '@drone-airspace/contract';

import { CorruptPackageError } from '../../services/files';
import { ApiError } from '../../services/http/api-client';
import type { Services } from '../../services/services';

/** Holds the tiles of all areas as `{z}/{x}/{y}`, which the map reads. */
export const TILE_DIRECTORY = 'offline/tiles';
const STAGING_DIRECTORY = 'offline/staging';
const MAX_ATTEMPT_COUNT = 3;

export function getTilePath(tile: TileIndex): string {
  return `${TILE_DIRECTORY}/${getTileEntryName(tile)}`;
}

function getStagingPath(tilePackage: TilePackage): string {
  return `${STAGING_DIRECTORY}/${getTilePackageId(tilePackage)}`;
}

/** Lists the `{z}/{x}` directories, which a package shares with those north and south of it. */
function listColumnNames(tilePackage: TilePackage): string[] {
  return [...new Set(listPackageTiles(tilePackage).map(({ z, x }) => `${z}/${x}`))];
}

function getColumnKey({ zoom, column }: TilePackage): string {
  return `${zoom}/${column}`;
}

/** The file operations on tile packages. Each can be repeated after an interruption. */
export function createTileFiles({ tileSource, files }: Pick<Services, 'tileSource' | 'files'>) {
  async function listStagedEntryNames(tilePackage: TilePackage): Promise<string[]> {
    const stagedNames = new Set<string>();
    for (const columnName of listColumnNames(tilePackage)) {
      const fileNames = await files.listDirectory(`${getStagingPath(tilePackage)}/${columnName}`);
      for (const fileName of fileNames) stagedNames.add(`${columnName}/${fileName}`);
    }
    const entryNames = listPackageTiles(tilePackage).map(getTileEntryName);
    return entryNames.filter((name) => stagedNames.has(name));
  }

  async function downloadAndUnzip(tilePackage: TilePackage, signal: AbortSignal): Promise<number> {
    const stagingPath = getStagingPath(tilePackage);
    const archivePath = `${stagingPath}.zip`;
    await files.deletePath(stagingPath);
    const hasTiles = await tileSource.downloadPackage(tilePackage, archivePath, signal);
    if (!hasTiles) return 0;
    await files.unzipArchive(archivePath, stagingPath).finally(() => files.deletePath(archivePath));
    if ((await listStagedEntryNames(tilePackage)).length === 0) {
      throw new CorruptPackageError(`${archivePath} contains no tile of its package`);
    }
    return (await files.getSizeBytes(stagingPath)) ?? 0;
  }

  return {
    /** Unpacks a package outside the map's directory. Resolves to its size, or 0 without tiles. */
    async stagePackage(tilePackage: TilePackage, signal: AbortSignal): Promise<number> {
      for (let attemptCount = 1; ; attemptCount += 1) {
        try {
          return await downloadAndUnzip(tilePackage, signal);
        } catch (error) {
          // A request can time out while the server builds the package, which it then caches.
          const isRetryable = error instanceof CorruptPackageError || error instanceof ApiError;
          if (!isRetryable || signal.aborted || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        }
      }
    },

    /** Renames each staged tile into the map's directory, so the map never reads a partial file. */
    async publishPackage(tilePackage: TilePackage): Promise<void> {
      const stagingPath = getStagingPath(tilePackage);
      for (const entryName of await listStagedEntryNames(tilePackage)) {
        await files.movePath(`${stagingPath}/${entryName}`, `${TILE_DIRECTORY}/${entryName}`);
      }
      await files.deletePath(stagingPath);
    },

    /** The name of an unpacked package is its ID. */
    listStagedNames: () => files.listDirectory(STAGING_DIRECTORY),

    deleteStagedFiles: () => files.deletePath(STAGING_DIRECTORY),

    /** Deletes whole directories, and single tiles only in those that `retainedPackages` share. */
    async deletePackages(
      tilePackages: readonly TilePackage[],
      retainedPackages: readonly TilePackage[],
    ): Promise<void> {
      const retainedColumnKeys = new Set(retainedPackages.map(getColumnKey));
      const deletedColumnKeys = new Set<string>();
      for (const tilePackage of tilePackages) {
        const columnKey = getColumnKey(tilePackage);
        if (retainedColumnKeys.has(columnKey)) {
          const tilePaths = listPackageTiles(tilePackage).map(getTilePath);
          await Promise.all(tilePaths.map((path) => files.deletePath(path)));
        } else if (!deletedColumnKeys.has(columnKey)) {
          deletedColumnKeys.add(columnKey);
          for (const columnName of listColumnNames(tilePackage)) {
            await files.deletePath(`${TILE_DIRECTORY}/${columnName}`);
          }
        }
      }
    },
  };
}
