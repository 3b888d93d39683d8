import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { VOLUME_TYPE_NAMES } from '../../../core/airspace/format-names';
import { joinPhrases } from '../../../core/descriptions/join-text';
import { getTargetTitle } from '../../../core/descriptions/target-identity';
import { formatCountdown } from '../../../core/descriptions/target-status';
import { findMainVisit } from '../../../core/history/airspace-visits';
import {
  DATUM_LABELS,
  formatEntryPeriod,
  formatOtherDays,
  getMakeLabel,
} from '../../../core/history/describe-entry';
import type { HistoryEntry } from '../../../core/history/history-entry';
import { listKnownHeights } from '../../../core/history/target-state';
import type { RecordedTrack } from '../../../core/history/track';
import { toDistanceQuantity, toLengthQuantity } from '../../../core/units/format-quantity';
import { useUnits } from '../../../providers/use-runtime-state';
import { MAX_COMPACT_TEXT_SCALE, Metric, MetricRow, Text } from '../../../ui';
import { AlertLevelBadge } from '../../records/record-tile';

const MAX_LABELED_TYPE_LENGTH = 7;

export function EntryHeading({ track: { entry, otherDayCount } }: { track: RecordedTrack }) {
  const otherDays = formatOtherDays(otherDayCount);
  const subtitle = joinPhrases(
    getMakeLabel(entry.identity),
    formatEntryPeriod(entry),
    otherDays && `seen ${otherDays}`,
  );
  return (
    <View>
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}>
          {getTargetTitle(entry.identity)}
        </Text>
        <AlertLevelBadge alertLevel={entry.maxAlertLevel} />
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}>
        {subtitle}
      </Text>
    </View>
  );
}

/** Shows the time in the most restrictive airspace entered, or else the whole duration. */
function DurationMetric({ entry }: { entry: HistoryEntry }) {
  const visit = findMainVisit(entry);
  const wholeSeconds = Math.floor((visit ?? entry).durationMs / 1000);
  const quantity = { value: formatCountdown(wholeSeconds * 1000), unit: 'min' };
  if (!visit) return <Metric label="Duration" {...quantity} />;

  const typeName = visit.type === 'tfr' ? 'TFR' : VOLUME_TYPE_NAMES[visit.type];
  return typeName.length > MAX_LABELED_TYPE_LENGTH ? (
    <Metric label="Inside" {...quantity} caption={typeName} />
  ) : (
    <Metric label={`In ${typeName}`} {...quantity} />
  );
}

export function EntryMetrics({ entry }: { entry: HistoryEntry }) {
  const units = useUnits();
  const { closestApproach, startedAtEpochMs } = entry;
  const [maxHeight] = listKnownHeights(entry.maxHeightsFt);
  const closest = closestApproach && {
    ...toDistanceQuantity(closestApproach.separation.distanceNm, units),
    caption: `at ${format(startedAtEpochMs + closestApproach.elapsedMs, 'h:mm a')}`,
  };
  const highest = maxHeight && {
    ...toLengthQuantity(maxHeight.valueFt, units),
    caption: DATUM_LABELS[maxHeight.datum],
  };
  return (
    <MetricRow>
      <Metric label="Closest" value={null} {...closest} />
      <Metric label="Highest" value={null} {...highest} />
      <DurationMetric entry={entry} />
    </MetricRow>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
