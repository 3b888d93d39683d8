import type { ComponentProps } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { SIGHTING_TEXT_LABELS, type SightingTexts } from '../../../core/sightings/sighting';
import type { SightingFormValues } from '../../../core/sightings/sighting-form';
import { getLengthInputUnit } from '../../../core/units/quantity-input';
import { PositionRow } from '../../../map/position-route';
import { useUnits } from '../../../providers/use-runtime-state';
import {
  LabeledField,
  ListCard,
  QuantityField,
  TextField,
  useTextScale,
  type WithQuantityInputs,
} from '../../../ui';

const FIELD_LABELS = { ...SIGHTING_TEXT_LABELS, date: 'Date', time: 'Time' };
const MIN_COLUMN_WIDTH = 120;

export type SightingFormInput = WithQuantityInputs<SightingFormValues, 'heightFt'>;

interface FieldProps {
  control: Control<SightingFormInput, unknown, SightingFormValues>;
}

type InputProps = FieldProps & Omit<ComponentProps<typeof TextField>, 'accessibilityLabel'>;

function FormInput({
  control,
  name,
  ...inputProps
}: InputProps & { name: keyof typeof FIELD_LABELS }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: name === 'date' ? 'time' : undefined } });
  return (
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
  );
}

function FormTextField(props: InputProps & { name: keyof SightingTexts }) {
  const { control, name } = props;
  const { errors } = useFormState({ control, name });
  return (
    <LabeledField label={FIELD_LABELS[name]} errorMessage={errors[name]?.message}>
      <FormInput isWrapping {...props} />
    </LabeledField>
  );
}

function DateTimeField({ control }: FieldProps) {
  const { errors } = useFormState({ control });
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * useTextScale() };
  // The numeric keypads have no slash, colon or letters.
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';
  return (
    <LabeledField label="Date and time" errorMessage={(errors.date ?? errors.time)?.message}>
      <View style={styles.columns}>
        <View style={columnStyle}>
          <FormInput control={control} name="date" keyboardType={keyboardType} />
        </View>
        <View style={columnStyle}>
          <FormInput control={control} name="time" keyboardType={keyboardType} />
        </View>
      </View>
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
  return (
    <ListCard>
      <PositionField control={control} />
      <FormTextField control={control} name="description" placeholder="Size, color, lights" />
      <DateTimeField control={control} />
      <LabeledField label="Estimated height AGL" errorMessage={heightError?.message}>
        <QuantityField
          control={control}
          name="heightFt"
          accessibilityLabel="Estimated height"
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
      <FormTextField control={control} name="activity" placeholder="Hovering, circling" />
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
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
