import type { TilePackage } from '@drone-airspace/contract';

/** Each method resolves to false when the package has no tile, and rejects with `ApiError`. */
export interface TileSource {
  hasPackage: (tilePackage: TilePackage) => Promise<boolean>;
  /** Saves the package's ZIP archive. Also rejects with `StorageFullError`. */
  downloadPackage: (
    tilePackage: TilePackage,
    destinationPath: string,
    signal?: AbortSignal,
  ) => Promise<boolean>;
}
