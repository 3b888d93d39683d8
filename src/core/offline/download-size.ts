import {
  estimateTileDownload,
  listCellIds,
  type BoundingBox,
  type Catalog,
  type CatalogPackage,
} from '@drone-airspace/contract';

import { listAreaPackages, type AreaExtent, type DownloadProgress } from './offline-area';

/** Downloads leave this much free, for unpacking and for the app's other data. */
export const RESERVED_BYTES = 50_000_000;

interface PackageSize {
  estimatedBytes: number;
  /** Null while the package is missing. */
  storedBytes: number | null;
}

export function sumBytes(sizesBytes: readonly number[]): number {
  return sizesBytes.reduce((total, sizeBytes) => total + sizeBytes, 0);
}

export function hasFreeSpace(freeBytes: number, requiredBytes: number): boolean {
  return freeBytes - requiredBytes >= RESERVED_BYTES;
}

export function listAirspacePackages(catalog: Catalog, bbox: BoundingBox): CatalogPackage[] {
  const cellIds = new Set(listCellIds(bbox));
  return catalog.packages.filter(({ cellId }) => cellIds.has(cellId));
}

/** Without a `catalog`, the estimate covers only the tiles, which are most of the size. */
export function estimateAreaBytes(extent: AreaExtent, catalog: Catalog | null): number {
  const airspacePackages = catalog ? listAirspacePackages(catalog, extent.bbox) : [];
  return sumBytes([
    estimateTileDownload(listAreaPackages(extent)).sizeBytes,
    ...airspacePackages.map(({ unpackedSizeBytes }) => unpackedSizeBytes),
  ]);
}

/** `fraction` weighs packages by their estimates, so that it never decreases. */
export function measureProgress(
  packageSizes: readonly PackageSize[],
): Omit<DownloadProgress, 'remainingMs'> {
  const missingSizes = packageSizes.filter((size) => size.storedBytes === null);
  const estimatedBytes = sumBytes(packageSizes.map((size) => size.estimatedBytes));
  const missingBytes = sumBytes(missingSizes.map((size) => size.estimatedBytes));
  const storedBytes = sumBytes(packageSizes.map((size) => size.storedBytes ?? 0));
  return {
    fraction: missingBytes === 0 ? 1 : 1 - missingBytes / estimatedBytes,
    storedBytes,
    totalBytes: storedBytes + missingBytes,
  };
}

/** Extrapolates an attempt that has advanced from `initialFraction` in `elapsedMs`. */
export function estimateRemainingMs(
  initialFraction: number,
  fraction: number,
  elapsedMs: number,
): number | null {
  if (fraction <= initialFraction) return null;
  return Math.round((elapsedMs * (1 - fraction)) / (fraction - initialFraction));
}
