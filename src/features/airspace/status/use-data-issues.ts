import type { AirspaceCoverage } from '../../../core/airspace/coverage';
import { formatAge } from '../../../core/units/format-time';
import { useRuntime, useServices } from '../../../providers/app-context';
import { useLiveStore } from '../../../providers/screen-visibility';
import { useDeviceState, useTraffic } from '../../../providers/use-runtime-state';
import { findCoverageIssue, findTfrIssue, GAP_ISSUE, type DataIssue } from './data-issues';

const MS_PER_MINUTE = 60_000;

/** Returns a text such as "2 min ago", or null when no TFRs have been received. */
export function useTfrAge(): string | null {
  const { clock } = useServices();
  const fetchedAt = useLiveStore(useRuntime().airspace.tfrs, ({ document }) => document?.fetchedAt);
  // The traffic snapshot supplies the ticks. The text changes once a minute.
  return useTraffic(() => {
    if (fetchedAt === undefined) return null;
    const ageMs = clock.getEpochMs() - Date.parse(fetchedAt);
    return formatAge(ageMs < MS_PER_MINUTE ? 0 : ageMs);
  });
}

/** Returns why the data is not being updated, or null when it is. */
export function useUpdateFailure() {
  const { tfrs, sync } = useRuntime().airspace;
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  const syncFailure = useLiveStore(sync, (state) => state.failure);
  const tfrFailure = useLiveStore(tfrs, (state) => state.failure);
  return isOnline ? (syncFailure ?? tfrFailure) : 'offline';
}

export function useDataIssues(coverage: AirspaceCoverage | null, hasGaps: boolean): DataIssue[] {
  const { tfrs, sync } = useRuntime().airspace;
  // A retry after a failure is not shown as loading, so that the notice stays steady.
  const isLoadingCells = useLiveStore(sync, (state) => state.isSyncing && state.failure === null);
  const isLoadingTfrs = useLiveStore(tfrs, (state) => state.isRefreshing && state.failure === null);
  const tfrStatus = useLiveStore(tfrs, (state) => state.status);
  const idleStatus = useUpdateFailure() === null ? 'complete' : 'failed';
  const coverageIssue =
    coverage && findCoverageIssue(coverage, isLoadingCells ? 'loading' : idleStatus);
  return [
    coverageIssue ?? (hasGaps ? GAP_ISSUE : null),
    findTfrIssue(tfrStatus, useTfrAge(), isLoadingTfrs),
  ].filter((issue) => issue !== null);
}
