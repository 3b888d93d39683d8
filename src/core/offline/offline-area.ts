import {
  isCycleExpired,
  listTilePackages,
  type AiracCycle,
  type BoundingBox,
  type TilePackage,
} from '@drone-airspace/contract';

export const DOWNLOAD_STATUSES = ['queued', 'downloading', 'paused', 'failed', 'ready'] as const;
export type DownloadStatus = (typeof DOWNLOAD_STATUSES)[number];

export const DOWNLOAD_FAILURES = [
  'notConfigured',
  'unreachable',
  'badResponse',
  'corruptPackage',
  'storageFull',
  'storageFailed',
] as const;
export type DownloadFailure = (typeof DOWNLOAD_FAILURES)[number];

export const COVERAGE_LEVELS = ['complete', 'partial', 'none'] as const;
export type CoverageLevel = (typeof COVERAGE_LEVELS)[number];

export interface AreaExtent {
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

export interface AreaRequest extends AreaExtent {
  name: string;
}

export interface DownloadProgress {
  /** From 0 to 1. */
  fraction: number;
  storedBytes: number;
  /** `storedBytes` plus the estimate for the missing packages. */
  totalBytes: number;
  /** Null until the first package of an attempt has arrived. */
  remainingMs: number | null;
}

/** What the latest complete download has stored. */
export interface AreaContents {
  downloadedAtEpochMs: number;
  /** Includes the packages that other areas use too. */
  sizeBytes: number;
  hasTiles: boolean;
  airspaceCycle: AiracCycle;
  airspaceCoverage: CoverageLevel;
  isSample: boolean;
}

export interface OfflineArea extends AreaRequest {
  id: string;
  createdAtEpochMs: number;
  status: DownloadStatus;
  /** Null unless `status` is `failed`. */
  failure: DownloadFailure | null;
  progress: DownloadProgress;
  /** Null until the first download is complete. An update keeps it until it is complete too. */
  contents: AreaContents | null;
}

export function listAreaPackages({ bbox, minZoom, maxZoom }: AreaExtent): TilePackage[] {
  return listTilePackages(bbox, minZoom, maxZoom);
}

/** Returns true when the area's airspace is past its cycle. */
export function isAreaStale({ contents }: OfflineArea, nowEpochMs: number): boolean {
  return (
    contents !== null &&
    contents.airspaceCoverage !== 'none' &&
    isCycleExpired(contents.airspaceCycle, nowEpochMs)
  );
}
