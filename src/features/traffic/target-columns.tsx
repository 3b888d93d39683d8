import { StyleSheet, View, type TextStyle } from 'react-native';

import {
  toAltitudeQuantity,
  toVerticalRateQuantity,
} from '../../core/descriptions/target-altitude';
import type { Target } from '../../core/traffic/target';
import { formatBearing } from '../../core/units/format-direction';
import type { Quantity } from '../../core/units/format-quantity';
import type { Units } from '../../core/units/units';
import { useUnits } from '../../providers/use-runtime-state';
import { CardSegmentHeader, Text, useTextScale } from '../../ui';

export const DISTANCE_COLUMN_WIDTH = 124;

interface Column {
  title: string;
  flex: number;
  getQuantity: (target: Target, units: Units) => Quantity | null;
}

const COLUMNS: readonly Column[] = [
  {
    title: 'Altitude',
    flex: 1.35,
    getQuantity(target, units) {
      const altitude = toAltitudeQuantity(target, units);
      return altitude && { value: altitude.value, unit: `${altitude.unit} ${altitude.datum}` };
    },
  },
  {
    title: 'Vertical',
    flex: 1.2,
    getQuantity: ({ verticalRateFpm }, units) =>
      verticalRateFpm === null ? null : toVerticalRateQuantity(verticalRateFpm, units),
  },
  {
    title: 'Track',
    flex: 1,
    getQuantity: ({ trackDeg }) =>
      trackDeg === null ? null : { value: formatBearing(trackDeg), unit: 'true' },
  },
];

/** The values that a wide row adds between the name and the distance. */
export function ColumnValues({ target }: { target: Target }) {
  const units = useUnits();
  return (
    <View style={styles.columns}>
      {COLUMNS.map(({ title, flex, getQuantity }) => {
        const quantity = getQuantity(target, units);
        return (
          <Text
            key={title}
            weight="medium"
            color={target.isStale ? 'stale' : 'text'}
            align="right"
            isNumeric
            style={{ flex }}
          >
            {quantity?.value}
            <Text variant="caption" color="textSecondary">
              {quantity ? ` ${quantity.unit}` : 'Unknown'}
            </Text>
          </Text>
        );
      })}
    </View>
  );
}

/** The header of a section of wide rows. */
export function ColumnHeader({ title }: { title: string }) {
  const distanceWidth = DISTANCE_COLUMN_WIDTH * useTextScale();
  return (
    <View style={styles.header}>
      <View style={styles.sectionTitle}>
        <CardSegmentHeader title={title} />
      </View>
      <View style={styles.columns}>
        {COLUMNS.map((column) => (
          <ColumnTitle key={column.title} title={column.title} style={{ flex: column.flex }} />
        ))}
      </View>
      <ColumnTitle title="Distance" style={{ width: distanceWidth }} />
    </View>
  );
}

function ColumnTitle({ title, style }: { title: string; style: TextStyle }) {
  return (
    <Text aria-hidden variant="overline" color="textSecondary" style={[styles.columnTitle, style]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 6, paddingRight: 12 },
  // The basis is the width of a row's padding and tile, which precede its name column.
  sectionTitle: { flexGrow: 1, flexBasis: 68 },
  columns: { flex: 1.5, flexDirection: 'row' },
  columnTitle: { marginTop: 4, textAlign: 'right' },
});
