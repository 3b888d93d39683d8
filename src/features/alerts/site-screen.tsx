import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import type { FixedSite } from '../../core/alerts/alert-settings';
import type { Coordinate } from '../../core/geo/coordinate';
import { createFixedSiteSchema } from '../../core/settings/alert-settings-schema';
import { formatCoordinate } from '../../core/units/format-direction';
import { formatLength } from '../../core/units/format-quantity';
import { getLengthInputUnit, type QuantityInput } from '../../core/units/quantity-input';
import { useDiscardPrompt } from '../../providers/use-discard-prompt';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import {
  BackHeader,
  Button,
  createCastingResolver,
  InlineMessage,
  ListCard,
  ListRow,
  navigateBack,
  QuantityField,
  RowMessage,
  Screen,
  ScreenScrollView,
  Text,
  TextField,
} from '../../ui';
import { useAlertForm } from './alert-form';
import { usePositionParams } from './site-position-screen';

interface SiteFormInput {
  name: string;
  position: Coordinate | null;
  elevationMslFt: QuantityInput;
}

interface FieldProps {
  control: Control<SiteFormInput, unknown, FixedSite>;
}

const EMPTY_SITE: SiteFormInput = { name: '', position: null, elevationMslFt: null };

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

function PositionRow({ control }: FieldProps) {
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

function NameField({ control }: FieldProps) {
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

function ElevationField({ control }: FieldProps) {
  const units = useUnits();
  const { error } = useController({ control, name: 'elevationMslFt' }).fieldState;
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

/** Edits the fixed site of the Alerts form, which saves it with the other alert settings. */
export function SiteScreen() {
  const alertForm = useAlertForm();
  const pickedPosition = usePositionParams();
  const { control, formState, handleSubmit, setValue } = useForm<SiteFormInput, unknown, FixedSite>(
    {
      defaultValues: alertForm.getValues('fixedSite') ?? EMPTY_SITE,
      resolver: createCastingResolver(createFixedSiteSchema(useUnits())),
    },
  );
  const { isDirty, isSubmitSuccessful } = formState;
  useDiscardPrompt(isDirty && !isSubmitSuccessful, 'The alert center will stay as it was.');

  useEffect(() => {
    if (pickedPosition === null) return;
    setValue('position', pickedPosition, { shouldDirty: true, shouldValidate: true });
  }, [pickedPosition, setValue]);

  // Leaves only after the render that lifts the discard prompt.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  const submitForm = handleSubmit((site) =>
    alertForm.setValue('fixedSite', site, { shouldDirty: true }),
  );
  const doneButton = <Button label="Done" variant="link" onPress={() => void submitForm()} />;

  return (
    <Screen hasBottomInset header={<BackHeader title="Fixed site" trailing={doneButton} />}>
      <ScreenScrollView>
        <ListCard>
          <PositionRow control={control} />
          <NameField control={control} />
          <ElevationField control={control} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingTop: 12, paddingBottom: 16 },
});
