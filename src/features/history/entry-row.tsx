import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo } from 'react';

import { joinText } from '../../core/descriptions/join-text';
import { formatRelativeAltitude } from '../../core/descriptions/target-altitude';
import { findMainVisit } from '../../core/history/airspace-visits';
import { DATUM_LABELS, getMakeLabel, summarizeEntry } from '../../core/history/describe-entry';
import { listKnownHeights } from '../../core/history/target-state';
import { formatDistance, formatLength } from '../../core/units/format-quantity';
import { formatDuration } from '../../core/units/format-time';
import type { Units } from '../../core/units/units';
import { useUnits } from '../../providers/use-runtime-state';
import type { ListedEntry } from '../../storage/history/entry-repository';
import type { RecordCell } from '../records/record-columns';
import { RecordRow } from '../records/record-row';

export const ENTRY_COLUMN_TITLES = ['Closest', 'Highest', 'First seen'];

function listCells(entry: ListedEntry, units: Units): (RecordCell | null)[] {
  const separation = entry.closestApproach?.separation ?? null;
  const [maxHeight = null] = listKnownHeights(entry.maxHeightsFt);
  return [
    separation && {
      value: formatDistance(separation.distanceNm, units),
      caption: formatRelativeAltitude(separation, entry.identity.kind, units),
    },
    maxHeight && {
      value: formatLength(maxHeight.valueFt, units),
      caption: DATUM_LABELS[maxHeight.datum],
    },
    {
      value: format(entry.startedAtEpochMs, 'h:mm a'),
      caption: `for ${formatDuration(entry.durationMs)}`,
    },
  ];
}

function getRowProps({ id, identity, maxAlertLevel, startedAtEpochMs, hasSighting }: ListedEntry) {
  const onPress = () => router.navigate({ pathname: '/history/[id]', params: { id } });
  return { identity, alertLevel: maxAlertLevel, epochMs: startedAtEpochMs, hasSighting, onPress };
}

export const EntryRow = memo(function EntryRow({ item }: { item: ListedEntry }) {
  return <RecordRow {...getRowProps(item)} summary={summarizeEntry(item, useUnits())} />;
});

export const WideEntryRow = memo(function WideEntryRow({ item }: { item: ListedEntry }) {
  const summary = joinText([getMakeLabel(item.identity), findMainVisit(item)?.name ?? null]);
  return <RecordRow {...getRowProps(item)} summary={summary} cells={listCells(item, useUnits())} />;
});
