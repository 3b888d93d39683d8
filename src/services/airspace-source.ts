import type { CatalogPackage, TfrDocument } from '@drone-airspace/contract';

import type { AirspaceCatalog } from '../core/airspace/coverage';

/** Each method rejects with `ApiError`. */
export interface AirspaceSource {
  getCatalog: () => Promise<AirspaceCatalog>;
  /** Saves the ZIP archive of one cell. Also rejects with `StorageFullError`. */
  downloadPackage: (
    catalogPackage: CatalogPackage,
    destinationPath: string,
    signal?: AbortSignal,
  ) => Promise<void>;
  getTfrs: () => Promise<TfrDocument>;
}
