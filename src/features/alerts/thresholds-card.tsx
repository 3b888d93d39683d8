import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  isWarningInsideWellClear,
  WELL_CLEAR_HALF_HEIGHT_FT,
  WELL_CLEAR_RADIUS_FT,
} from '../../core/settings/well-clear';
import { formatLength } from '../../core/units/format-quantity';
import { getDistanceInputUnit, getLengthInputUnit } from '../../core/units/quantity-input';
import { useUnits } from '../../providers/use-runtime-state';
import { Card, QuantityField, RowMessage, Text } from '../../ui';
import { useAlertForm, useEditedAlertSettings } from './alert-form';
import { FieldErrorMessage, useQuantityFieldWidth } from './alert-form-rows';

/** In a narrower window, each level's name moves above its fields. */
const MIN_INLINE_LABEL_WIDTH = 360;
const LABEL_WIDTH = 68;
const LEVEL_LABELS = { caution: 'Caution', warning: 'Warning' };
const FIELD_NAMES = ['cautionRangeNm', 'cautionAltFt', 'warningRangeNm', 'warningAltFt'] as const;

function useColumnStyles() {
  const { width, fontScale } = useWindowDimensions();
  const isLabelInline = width / fontScale >= MIN_INLINE_LABEL_WIDTH;
  return {
    isLabelInline,
    label: isLabelInline ? { flex: 1, minWidth: LABEL_WIDTH * fontScale } : styles.fullWidth,
    field: { flex: 1, minWidth: useQuantityFieldWidth() },
  };
}

function ThresholdRow({ level }: { level: 'caution' | 'warning' }) {
  const { control } = useAlertForm();
  const units = useUnits();
  const columns = useColumnStyles();
  const label = LEVEL_LABELS[level];
  return (
    <View style={styles.row}>
      <Text weight="semibold" color={level} style={columns.label}>
        {label}
      </Text>
      <View style={columns.field}>
        <QuantityField
          control={control}
          name={`${level}RangeNm`}
          dependentName="warningRangeNm"
          accessibilityLabel={`${label} range`}
          unit={getDistanceInputUnit(units)}
        />
      </View>
      <View style={columns.field}>
        <QuantityField
          control={control}
          name={`${level}AltFt`}
          dependentName="warningAltFt"
          accessibilityLabel={`${label} altitude`}
          unit={getLengthInputUnit(units)}
        />
      </View>
    </View>
  );
}

function WellClearNote() {
  const units = useUnits();
  if (!isWarningInsideWellClear(useEditedAlertSettings())) return null;
  const radius = formatLength(WELL_CLEAR_RADIUS_FT, units);
  const halfHeight = formatLength(WELL_CLEAR_HALF_HEIGHT_FT, units);
  return (
    <RowMessage
      kind="caution"
      message={`A warning this close can come too late. Well clear for a drone is ${radius} away, or ${halfHeight} above or below (ASTM F3442).`}
    />
  );
}

export function ThresholdsCard() {
  const columns = useColumnStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.block}>
        <View aria-hidden style={styles.row}>
          {columns.isLabelInline && <View style={columns.label} />}
          <Text variant="overline" color="textSecondary" style={columns.field}>
            Range
          </Text>
          <Text variant="overline" color="textSecondary" style={columns.field}>
            Above/below
          </Text>
        </View>
        <ThresholdRow level="caution" />
        <ThresholdRow level="warning" />
      </View>
      {FIELD_NAMES.map((name) => (
        <FieldErrorMessage key={name} name={name} />
      ))}
      <WellClearNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 4 },
  block: { gap: 8, paddingBottom: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  fullWidth: { width: '100%' },
});
