import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import type { FixedSite } from '../../core/alerts/alert-settings';
import type { Coordinate } from '../../core/geo/coordinate';
import { formatCoordinate } from '../../core/units/format-direction';
import { formatLength } from '../../core/units/format-quantity';
import { getLengthInputUnit, type QuantityInput } from '../../core/units/quantity-input';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import { InlineMessage, ListRow, QuantityField, RowMessage, Text, TextField } from '../../ui';

export interface SiteFormInput {
  name: string;
  position: Coordinate | null;
  elevationMslFt: QuantityInput;
}

export interface SiteFieldProps {
  control: Control<SiteFormInput, unknown, FixedSite>;
}

interface LabeledFieldProps {
  label: string;
  errorMessage: string | undefined;
  children: ReactNode;
}

function LabeledField({ label, errorMessage, children }: LabeledFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && <InlineMessage kind="error" message={errorMessage} />}
    </View>
  );
}

export function PositionRow({ control }: SiteFieldProps) {
  const {
    field: { value: position },
    fieldState: { error },
  } = useController({ control, name: 'position' });
  return (
    <View>
      <ListRow
        icon={MapPin}
        title="Choose on the map"
        subtitle={position === null ? 'No position yet' : formatCoordinate(position)}
        onPress={() =>
          router.navigate({ pathname: '/settings/alerts/site-position', params: { ...position } })
        }
      />
      {error?.message !== undefined && <RowMessage kind="error" message={error.message} />}
    </View>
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
    <LabeledField label="Elevation above sea level" errorMessage={error?.message}>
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
          {`This phone is at about ${formatLength(ownshipAltMslFt, units)}.`}
        </Text>
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingTop: 12, paddingBottom: 16 },
});
