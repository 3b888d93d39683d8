import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { capitalizeText } from '../../core/descriptions/join-text';
import { getVerticalTrend } from '../../core/descriptions/target-altitude';
import { EMERGENCY_LABELS, getTargetName } from '../../core/descriptions/target-identity';
import {
  describeTarget,
  describeTargetAltitude,
  describeTargetStatus,
} from '../../core/descriptions/target-status';
import type { Target } from '../../core/traffic/target';
import { getCompassPoint } from '../../core/units/format-direction';
import { toDistanceQuantity } from '../../core/units/format-quantity';
import { TrendIcon } from '../../map/trend-icon';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import { Icon, Text, Touchable, useIsNarrowWindow } from '../../ui';
import { openTarget } from './open-target';
import { TargetTile, ThreatBadge } from './target-tile';

/** Above this text scale, the distance moves below the name. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export const TargetRow = memo(function TargetRow({ target }: { target: Target }) {
  const units = useUnits();
  const status = useTraffic(({ nowMs }) => describeTargetStatus(target, nowMs, units));
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const isNarrow = useIsNarrowWindow();
  const trend = getVerticalTrend(target);

  return (
    <Touchable
      aria-label={describeTarget(target, units)}
      accessibilityHint={status}
      onPress={() => openTarget(target.key)}
      style={[styles.row, isNarrow && styles.narrowRow]}
    >
      <TargetTile target={target} size={isNarrow ? 34 : 44} hasLevelShape={isNarrow} />
      <View style={[styles.content, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.content}>
          <View style={styles.nameLine}>
            <Text
              variant="rowTitle"
              color={target.isStale ? 'stale' : 'text'}
              style={styles.shrink}
            >
              {getTargetName(target)}
            </Text>
            {!isNarrow && <ThreatBadge target={target} />}
          </View>
          {target.emergency && (
            <Text variant="caption" weight="semibold" color="warning">
              {EMERGENCY_LABELS[target.emergency]}
            </Text>
          )}
          <View style={styles.captionLine}>
            {target.mutedUntilMs !== null && (
              <Icon icon={BellOff} color="textSecondary" size={13} />
            )}
            <Text variant="caption" color="textSecondary" style={styles.shrink}>
              {status}
            </Text>
          </View>
        </View>
        <View style={hasTwoColumns && styles.trailingColumn}>
          <TargetDistance target={target} />
          <View style={styles.captionLine}>
            <Text variant="caption" color="textSecondary" isNumeric>
              {capitalizeText(describeTargetAltitude(target, units))}
            </Text>
            {trend && <TrendIcon trend={trend} color="textSecondary" size={13} />}
          </View>
        </View>
      </View>
    </Touchable>
  );
});

function TargetDistance({ target: { separation, position } }: { target: Target }) {
  const units = useUnits();
  if (separation === null) {
    return (
      <Text variant="caption" weight="medium" color="textSecondary" style={styles.unknownDistance}>
        {position === null ? 'No position' : 'Range unknown'}
      </Text>
    );
  }
  const { value, unit } = toDistanceQuantity(separation.distanceNm, units);
  const { bearingDeg } = separation;
  const direction = bearingDeg === null ? 'away' : getCompassPoint(bearingDeg).abbreviation;
  return (
    <Text variant="rowTitle" isNumeric>
      {value}
      <Text variant="caption" weight="medium" color="textSecondary">{` ${unit} ${direction}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  narrowRow: { gap: 8 },
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailingColumn: { alignItems: 'flex-end' },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  shrink: { flexShrink: 1 },
  unknownDistance: { paddingVertical: 2 },
});
