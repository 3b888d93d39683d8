import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventLineBreaks } from '../../core/descriptions/join-text';
import {
  isWarningInsideWellClear,
  WELL_CLEAR_HALF_HEIGHT_FT,
  WELL_CLEAR_RADIUS_FT,
} from '../../core/settings/well-clear';
import { formatLength } from '../../core/units/format-quantity';
import { getDistanceInputUnit, getLengthInputUnit } from '../../core/units/quantity-input';
import { useUnits } from '../../providers/use-runtime-state';
import {
  Card,
  MAX_COMPACT_TEXT_SCALE,
  QuantityField,
  RowMessage,
  Text,
  useColumnWidth,
  useTextScale,
} from '../../ui';
import { useAlertForm, useEditedAlertSettings } from './alert-form';
import { FieldErrorMessage, useQuantityFieldWidth } from './alert-form-rows';

/** In a narrower card, each level's name moves above its fields. */
const MIN_TABLE_CARD_WIDTH = 328;
const LEVEL_LABELS = { caution: 'Caution', warning: 'Warning' };

function ColumnHeaders() {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.levelColumn} />
      <FieldColumn label="Range" />
      <FieldColumn label="Above/below" />
    </View>
  );
}

function FieldColumn({ label, children }: { label: string | null; children?: ReactNode }) {
  return (
    <View style={[styles.fieldColumn, { minWidth: useQuantityFieldWidth() }]}>
      {label !== null && (
        <Text
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

function ThresholdRow({ level, isTable }: { level: 'caution' | 'warning'; isTable: boolean }) {
  const { control } = useAlertForm();
  const units = useUnits();
  const label = LEVEL_LABELS[level];
  return (
    <View style={styles.row}>
      <Text weight="semibold" color={level} style={isTable ? styles.levelColumn : styles.fullWidth}>
        {label}
      </Text>
      <FieldColumn label={isTable ? null : 'Range'}>
        <QuantityField
          control={control}
          name={`${level}RangeNm`}
          dependentName="warningRangeNm"
          accessibilityLabel={`${label} range`}
          unit={getDistanceInputUnit(units)}
        />
      </FieldColumn>
      <FieldColumn label={isTable ? null : 'Above/below'}>
        <QuantityField
          control={control}
          name={`${level}AltFt`}
          dependentName="warningAltFt"
          accessibilityLabel={`${label} altitude`}
          unit={getLengthInputUnit(units)}
        />
      </FieldColumn>
    </View>
  );
}

function WellClearNote() {
  const units = useUnits();
  if (!isWarningInsideWellClear(useEditedAlertSettings())) return null;
  const radius = preventLineBreaks(formatLength(WELL_CLEAR_RADIUS_FT, units));
  const halfHeight = preventLineBreaks(formatLength(WELL_CLEAR_HALF_HEIGHT_FT, units));
  return (
    <RowMessage
      kind="caution"
      message={`A warning this close can come too late. Well clear for a drone is ${radius} away, or ${halfHeight} above or below (ASTM F3442).`}
    />
  );
}

export function ThresholdsCard() {
  const isTable = useColumnWidth() >= MIN_TABLE_CARD_WIDTH * useTextScale();
  return (
    <Card style={styles.card}>
      {isTable && <ColumnHeaders />}
      <ThresholdRow level="caution" isTable={isTable} />
      <FieldErrorMessage name="cautionRangeNm" />
      <FieldErrorMessage name="cautionAltFt" />
      <ThresholdRow level="warning" isTable={isTable} />
      <FieldErrorMessage name="warningRangeNm" />
      <FieldErrorMessage name="warningAltFt" />
      <WellClearNote />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingBottom: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingBottom: 8 },
  levelColumn: { flex: 1 },
  fieldColumn: { flex: 1.6, gap: 4 },
  fullWidth: { width: '100%' },
});
