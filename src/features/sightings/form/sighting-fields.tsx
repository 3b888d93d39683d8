import { useController, useFormState, type Control } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { SIGHTING_TEXT_LABELS } from '../../../core/sightings/sighting';
import type { SightingFormValues } from '../../../core/sightings/sighting-form';
import { getLengthInputUnit } from '../../../core/units/quantity-input';
import { PositionRow } from '../../../map/position-route';
import { useUnits } from '../../../providers/use-runtime-state';
import {
  LabeledField,
  ListCard,
  QuantityField,
  TextField,
  type WithQuantityInputs,
} from '../../../ui';

const FIELD_LABELS = { ...SIGHTING_TEXT_LABELS, date: 'Date', time: 'Time' };
const MIN_COLUMN_WIDTH = 120;

export type SightingFormInput = WithQuantityInputs<SightingFormValues, 'heightFt'>;

interface FieldProps {
  control: Control<SightingFormInput, unknown, SightingFormValues>;
}

interface FormTextFieldProps
  extends
    FieldProps,
    Pick<TextInputProps, 'placeholder' | 'multiline' | 'autoCapitalize' | 'keyboardType'> {
  name: keyof typeof FIELD_LABELS;
}

function FormTextField({ control, name, ...inputProps }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledField label={FIELD_LABELS[name]} errorMessage={fieldState.error?.message}>
      <TextField
        ref={ref}
        accessibilityLabel={FIELD_LABELS[name]}
        value={value}
        isInvalid={fieldState.invalid}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </LabeledField>
  );
}

function PositionField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'position' });
  return (
    <PositionRow
      pickerPath="/sightings/position"
      position={field.value}
      errorMessage={fieldState.error?.message}
    />
  );
}

/** What Remote ID would have supplied. */
export function VisualFields({ control }: FieldProps) {
  const units = useUnits();
  const heightError = useFormState({ control }).errors.heightFt;
  const columnStyle = { flex: 1, minWidth: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale };
  // The numeric keypads have no slash, colon or letters.
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
  return (
    <ListCard>
      <PositionField control={control} />
      <FormTextField control={control} name="description" placeholder="Size, color, lights" />
      <View style={styles.columns}>
        <View style={columnStyle}>
          <FormTextField control={control} name="date" keyboardType={keyboardType} />
        </View>
        <View style={columnStyle}>
          <FormTextField control={control} name="time" keyboardType={keyboardType} />
        </View>
      </View>
      <LabeledField label="Estimated height above ground" errorMessage={heightError?.message}>
        <QuantityField
          control={control}
          name="heightFt"
          accessibilityLabel="Estimated height"
          placeholder="Optional"
          unit={getLengthInputUnit(units)}
        />
      </LabeledField>
    </ListCard>
  );
}

export function AccountFields({ control }: FieldProps) {
  return (
    <ListCard>
      <FormTextField control={control} name="note" placeholder="What happened?" multiline />
      <FormTextField control={control} name="activity" placeholder="Hovering, circling, passing" />
      <FormTextField
        control={control}
        name="observer"
        placeholder="Your name or role"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="agenciesNotified" placeholder="Tower, police, FAA" />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
