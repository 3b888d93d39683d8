import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { joinPhrases, joinText, preventLineBreaks } from '../../../core/descriptions/join-text';
import {
  isAreaStale,
  type AreaContents,
  type DownloadFailure,
  type DownloadProgress,
  type OfflineArea,
} from '../../../core/offline/offline-area';
import { formatSize } from '../../../core/units/format-size';
import { formatDuration } from '../../../core/units/format-time';
import type { ColorName } from '../../../ui';

const REMAINING_TIME_STEP_MS = 5000;

interface AreaLine {
  text: string;
  color?: ColorName;
}

const FAILURE_TEXTS: Record<DownloadFailure, { reason: string; hint: string }> = {
  unreachable: { reason: 'Connection lost', hint: 'Retries by itself.' },
  badResponse: { reason: 'Server problem', hint: 'Retries by itself.' },
  corruptPackage: { reason: 'Damaged download', hint: 'Try another network, then resume.' },
  notConfigured: { reason: 'No server', hint: 'This build has no server address.' },
  storageFull: { reason: 'Storage is full', hint: 'Free up space, then resume.' },
  storageFailed: { reason: 'Could not save', hint: 'Restart the app, then resume.' },
};

function formatDate(date: number | string, nowEpochMs: number): string {
  return preventLineBreaks(format(date, isSameYear(date, nowEpochMs) ? 'MMM d' : 'MMM d, yyyy'));
}

function formatStoredSize({ storedBytes, totalBytes }: DownloadProgress): string {
  const storedText = formatSize(storedBytes);
  const totalText = formatSize(totalBytes);
  return `${totalText.endsWith(' MB') ? storedText.replace(' MB', '') : storedText} of ${totalText}`;
}

function formatRemainingTime({ remainingMs }: DownloadProgress): string | null {
  if (remainingMs === null || remainingMs === 0) return null;
  const stepCount = Math.ceil(remainingMs / REMAINING_TIME_STEP_MS);
  return `${formatDuration(stepCount * REMAINING_TIME_STEP_MS)} left`;
}

function describeAirspace(area: OfflineArea, contents: AreaContents, nowEpochMs: number): AreaLine {
  const { id, effectiveTo } = contents.airspaceCycle;
  if (contents.airspaceCoverage === 'none') return { text: 'No airspace data', color: 'caution' };
  if (isAreaStale(area, nowEpochMs)) return { text: `Cycle ${id} has ended`, color: 'caution' };
  return { text: `Cycle ${id} · until ${formatDate(effectiveTo, nowEpochMs)}` };
}

/** Returns the lines under an area's name. */
export function describeArea(area: OfflineArea, nowEpochMs: number, isOnline: boolean): AreaLine[] {
  const { status, failure, progress, contents } = area;
  if (status === 'ready' && contents !== null) {
    const text = joinText([
      formatSize(contents.sizeBytes),
      formatDate(contents.downloadedAtEpochMs, nowEpochMs),
      contents.isSample ? 'Sample' : null,
    ]);
    return [{ text }, describeAirspace(area, contents, nowEpochMs)];
  }
  const text = contents === null ? formatStoredSize(progress) : 'Airspace update';
  if (status === 'downloading') return [{ text: joinPhrases(text, formatRemainingTime(progress)) }];
  if (status === 'paused') return [{ text }, { text: 'Paused' }];
  if (failure) return [{ text }, { text: FAILURE_TEXTS[failure].reason, color: 'warning' }];
  return [{ text }, { text: isOnline ? 'Waiting for another area' : 'Waiting for internet' }];
}

/** Says what happens next with an incomplete download. */
export function describeNextStep({ status, failure, contents }: OfflineArea): string {
  // iOS suspends the download together with the app.
  if (status === 'downloading') return 'Keep the app open.';
  if (status === 'queued') return 'Starts by itself.';
  const retainedCycleText = contents && `Cycle ${contents.airspaceCycle.id} stays in use.`;
  if (failure !== null) return joinText([FAILURE_TEXTS[failure].hint, retainedCycleText], ' ');
  return retainedCycleText ?? 'Resumes where it stopped.';
}

/** Says what a downloaded area lacks, if anything. */
export function describeGaps({ hasTiles, airspaceCoverage }: AreaContents): string | null {
  const gaps = [
    hasTiles ? null : 'No topo map exists for this area.',
    airspaceCoverage === 'partial' ? 'Airspace data is incomplete here.' : null,
  ];
  return joinText(gaps, ' ') || null;
}
