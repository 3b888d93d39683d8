import { useController, useFormState, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { InputUnit } from '../../core/units/quantity-input';
import { ListRow, QuantityField, RowMessage, SwitchRow, useTextScale } from '../../ui';
import { useAlertForm } from './alert-form';
import type { AlertFormInput } from './alert-form-values';

const MIN_TITLE_WIDTH = 120;

interface RowProps {
  title: string;
  subtitle?: string;
}

/** Returns the width at which a quantity field shows "1,500 ft" whole at the user's text size. */
export function useQuantityFieldWidth(): number {
  return 52 + 52 * useTextScale();
}

export function FieldErrorMessage({ name }: { name: keyof AlertFormInput }) {
  const { errors } = useFormState({ control: useAlertForm().control });
  const message = errors[name]?.message;
  if (message === undefined) return null;
  return <RowMessage kind="error" message={message} />;
}

export function AlertSwitchRow({
  name,
  ...rowProps
}: RowProps & { name: FieldPathByValue<AlertFormInput, boolean> }) {
  const { value, onChange } = useController({ control: useAlertForm().control, name }).field;
  return <SwitchRow {...rowProps} isOn={value} onChange={onChange} />;
}

interface AlertQuantityRowProps extends RowProps {
  name: 'rangeRingSpacingNm' | 'plannedHeightFt';
  unit: InputUnit;
  placeholder?: string;
}

export function AlertQuantityRow({ title, subtitle, ...fieldProps }: AlertQuantityRowProps) {
  const { control } = useAlertForm();
  const titleWidth = MIN_TITLE_WIDTH * useTextScale();
  const width = useQuantityFieldWidth();
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.titles, { flexBasis: titleWidth }]}>
          <ListRow title={title} subtitle={subtitle} />
        </View>
        <View style={[styles.field, { width }]}>
          <QuantityField control={control} accessibilityLabel={title} {...fieldProps} />
        </View>
      </View>
      <FieldErrorMessage name={fieldProps.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  field: { paddingVertical: 10 },
});
