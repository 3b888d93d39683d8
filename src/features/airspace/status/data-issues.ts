import { format } from 'date-fns/format';

import type { AirspaceCoverage } from '../../../core/airspace/coverage';
import { formatDatasetNames } from '../../../core/airspace/format-names';
import type { AirspaceFailure } from '../../../runtime/airspace/airspace-failure';
import type { TfrState } from '../../../runtime/airspace/tfr-feed';

/** A reason not to take the displayed airspace as complete. */
export interface DataIssue {
  title: string;
  message: string;
}

export const FAILURE_MESSAGES: Record<AirspaceFailure | 'offline', string> = {
  offline: 'You are offline. Reconnect to update.',
  notConfigured: 'This build has no server address, so it uses only the data on this device.',
  unreachable: 'Can’t reach the server. Retrying every minute.',
  badResponse: 'Server problem. Retrying every minute.',
  storageFull: 'Storage is full. Free up space to download airspace.',
  storageFailed: 'Airspace could not be saved on this device.',
};

export const GAP_ISSUE: DataIssue = {
  title: 'Partial airspace data',
  message: 'Part of the map view has no data. An empty map there does not mean clear airspace.',
};

const EMPTY_MAP_MESSAGE = 'An empty map does not mean clear airspace.';

/** The issue of a position without data, by the status of the cell downloads. */
const NO_DATA_ISSUES = {
  loading: { title: 'Loading airspace', message: EMPTY_MAP_MESSAGE },
  failed: { title: 'No airspace data here', message: EMPTY_MAP_MESSAGE },
  complete: {
    title: 'No airspace data here',
    message: `${EMPTY_MAP_MESSAGE} The app covers the United States.`,
  },
};

export function findCoverageIssue(
  { status, cycle, missingDatasets }: AirspaceCoverage,
  downloadStatus: keyof typeof NO_DATA_ISSUES,
): DataIssue | null {
  if (status === 'none') return NO_DATA_ISSUES[downloadStatus];
  if (status === 'sample' || cycle === null) {
    return {
      title: 'Sample airspace',
      message: 'Simplified, and not for flight planning.',
    };
  }
  if (status === 'expired') {
    return {
      title: 'Airspace out of date',
      message: `Cycle ${cycle.id} ended on ${format(cycle.effectiveTo, 'MMM d, yyyy')}.`,
    };
  }
  return missingDatasets.length > 0
    ? {
        title: 'Partial airspace data',
        message: `No data here for ${formatDatasetNames(missingDatasets)}.`,
      }
    : null;
}

export function findTfrIssue(
  status: TfrState['status'],
  age: string | null,
  isDownloading: boolean,
): DataIssue | null {
  if (status === 'current') return null;
  if (age !== null) {
    return {
      title: 'TFRs out of date',
      message: `Last checked ${age}. Newer restrictions are not shown.`,
    };
  }
  return {
    title: isDownloading ? 'Loading TFRs' : 'TFRs unavailable',
    message: 'A TFR may be in effect that is not shown.',
  };
}
