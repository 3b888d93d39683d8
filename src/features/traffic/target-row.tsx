import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeText, joinText } from '../../core/descriptions/join-text';
import { getVerticalTrend } from '../../core/descriptions/target-altitude';
import { EMERGENCY_LABELS, getTargetName } from '../../core/descriptions/target-identity';
import {
  describeTargetAltitude,
  describeTargetStatus,
  getThreat,
} from '../../core/descriptions/target-status';
import type { Target } from '../../core/traffic/target';
import { getCompassPoint } from '../../core/units/format-direction';
import { toDistanceQuantity } from '../../core/units/format-quantity';
import type { Units } from '../../core/units/units';
import { TrendIcon } from '../../map/trend-icon';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import { Icon, Text, Touchable, useIsLargeText, useIsNarrowWindow, useTextScale } from '../../ui';
import { openTarget } from './open-target';
import { ColumnValues, DISTANCE_COLUMN_WIDTH } from './target-columns';
import { TargetTile, ThreatBadge } from './target-tile';

/** Returns "2.3" with "NM NE", or only a `caption` when the distance is unknown. */
function describeDistance({ separation, position }: Target, units: Units) {
  if (separation === null) {
    return { value: null, caption: position === null ? 'No position' : 'Range unknown' };
  }
  const { value, unit } = toDistanceQuantity(separation.distanceNm, units);
  const { bearingDeg } = separation;
  const direction = bearingDeg === null ? 'away' : getCompassPoint(bearingDeg).abbreviation;
  return { value, caption: `${unit} ${direction}` };
}

interface TargetRowProps {
  target: Target;
  /** Adds the columns of `ColumnValues`. */
  isWide?: boolean;
}

export const TargetRow = memo(function TargetRow({ target, isWide = false }: TargetRowProps) {
  const isStacked = useIsLargeText() && !isWide;
  const isNarrow = useIsNarrowWindow();
  const distanceWidth = DISTANCE_COLUMN_WIDTH * useTextScale();
  const symbolTexts = [isNarrow ? getThreat(target) : null, getVerticalTrend(target)];

  return (
    <Touchable
      // Screen readers speak the row's text, and then what only its symbols show.
      accessibilityHint={joinText(symbolTexts, ', ')}
      onPress={() => openTarget(target.key)}
      style={[styles.row, isNarrow && styles.narrowRow, isStacked && styles.stackedRow]}
    >
      <TargetTile target={target} size={isNarrow ? 34 : 44} hasLevelShape={isNarrow} />
      <View style={[styles.fill, !isStacked && styles.columns]}>
        <View style={!isStacked && styles.fill}>
          <TargetSummary target={target} hasBadge={!isNarrow} isShort={isNarrow || isStacked} />
        </View>
        {isWide && <ColumnValues target={target} />}
        <View style={[!isStacked && styles.trailingColumn, isWide && { width: distanceWidth }]}>
          <TargetSeparation target={target} />
        </View>
      </View>
    </Touchable>
  );
});

interface TargetSummaryProps {
  target: Target;
  hasBadge: boolean;
  isShort: boolean;
}

function TargetSummary({ target, hasBadge, isShort }: TargetSummaryProps) {
  const units = useUnits();
  const status = useTraffic(({ nowMs }) => describeTargetStatus(target, nowMs, units, { isShort }));
  return (
    <>
      <View style={styles.nameLine}>
        <Text variant="rowTitle" color={target.isStale ? 'stale' : 'text'} style={styles.shrink}>
          {getTargetName(target)}
        </Text>
        {hasBadge && <ThreatBadge target={target} />}
      </View>
      {target.emergency && (
        <Text variant="caption" weight="semibold" color="warning">
          {EMERGENCY_LABELS[target.emergency]}
        </Text>
      )}
      <View style={styles.captionLine}>
        {target.mutedUntilMs !== null && <Icon icon={BellOff} color="textSecondary" size={13} />}
        <Text variant="caption" color="textSecondary" style={styles.shrink}>
          {status}
        </Text>
      </View>
    </>
  );
}

function TargetSeparation({ target }: { target: Target }) {
  const units = useUnits();
  const trendIconSize = 13 * useTextScale();
  const { value, caption } = describeDistance(target, units);
  const trend = getVerticalTrend(target);
  return (
    <>
      <Text variant="rowTitle" color={target.isStale ? 'stale' : 'text'} isNumeric>
        {value}
        <Text variant="caption" weight="medium" color="textSecondary">
          {value === null ? caption : ` ${caption}`}
        </Text>
      </Text>
      <View style={styles.captionLine}>
        <Text variant="caption" color="textSecondary" isNumeric style={styles.shrink}>
          {capitalizeText(describeTargetAltitude(target, units))}
        </Text>
        {trend && <TrendIcon trend={trend} color="textSecondary" size={trendIconSize} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  narrowRow: { gap: 8 },
  stackedRow: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailingColumn: { alignItems: 'flex-end' },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  shrink: { flexShrink: 1 },
});
