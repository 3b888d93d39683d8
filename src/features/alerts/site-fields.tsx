import { useController, useFormState, type Control } from 'react-hook-form';
import { Platform } from 'react-native';

import type { FixedSite } from '../../core/alerts/alert-settings';
import type { Coordinate } from '../../core/geo/coordinate';
import { formatLength } from '../../core/units/format-quantity';
import { getLengthInputUnit, type QuantityInput } from '../../core/units/quantity-input';
import { PositionRow } from '../../map/position-route';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import { LabeledField, QuantityField, Text, TextField } from '../../ui';

export interface SiteFormInput {
  name: string;
  position: Coordinate | null;
  elevationMslFt: QuantityInput;
}

export interface SiteFieldProps {
  control: Control<SiteFormInput, unknown, FixedSite>;
}

export function PositionField({ control }: SiteFieldProps) {
  const { field, fieldState } = useController({ control, name: 'position' });
  return (
    <PositionRow
      pickerPath="/settings/alerts/site-position"
      position={field.value}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function NameField({ control }: SiteFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });
  return (
    <LabeledField label="Name" errorMessage={fieldState.error?.message}>
      <TextField
        ref={ref}
        accessibilityLabel="Site name"
        placeholder="Home field"
        value={value}
        isInvalid={fieldState.invalid}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={onChange}
      />
    </LabeledField>
  );
}

export function ElevationField({ control }: SiteFieldProps) {
  const units = useUnits();
  const error = useFormState({ control }).errors.elevationMslFt;
  const ownshipAltMslFt = useTraffic(({ ownship }) => ownship?.altMslFt ?? null);
  return (
    <LabeledField label="Elevation (MSL)" errorMessage={error?.message}>
      <QuantityField
        control={control}
        name="elevationMslFt"
        accessibilityLabel="Elevation"
        unit={getLengthInputUnit(units)}
        // The decimal keypad has no minus sign.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      />
      {ownshipAltMslFt !== null && (
        <Text variant="caption" color="textSecondary">
          {`You are at about ${formatLength(ownshipAltMslFt, units)}.`}
        </Text>
      )}
    </LabeledField>
  );
}
