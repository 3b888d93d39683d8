import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  createVisualObservation,
  type Observation,
  type Sighting,
} from '../../../core/sightings/sighting';
import {
  applyFormValues,
  createSightingFormSchema,
  toFormValues,
  type SightingFormValues,
} from '../../../core/sightings/sighting-form';
import { PositionPickerScreen, usePositionParams } from '../../../map/position-route';
import { useRuntime, useServices } from '../../../providers/app-context';
import { useDiscardPrompt } from '../../../providers/use-discard-prompt';
import { useUnits } from '../../../providers/use-runtime-state';
import {
  BackHeader,
  Button,
  createCastingResolver,
  InlineMessage,
  MAX_TWO_COLUMN_WIDTH,
  navigateBack,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  useHasTwoColumns,
} from '../../../ui';
import { ObservationHeading } from '../observation-heading';
import { SightingMap } from '../sighting-map';
import { draftStore, type SightingDraft } from '../sighting-routes';
import { AccountFields, VisualFields, type SightingFormInput } from './sighting-fields';

function useDraft(): SightingDraft {
  const { clock } = useServices();
  const { createDraft } = useRuntime().history.sightings;
  const createVisualSighting = () => createDraft(createVisualObservation(clock.getEpochMs()), null);
  const [draft] = useState(
    () => draftStore.getState() ?? { sighting: createVisualSighting(), isNew: true },
  );
  useEffect(() => draftStore.setState(null, true), []);
  return draft;
}

function useSightingForm(sighting: Sighting, isNew: boolean) {
  const { clock } = useServices();
  const { getLatestObserver } = useRuntime().history.sightings;
  const pickedPosition = usePositionParams();
  const form = useForm<SightingFormInput, unknown, SightingFormValues>({
    defaultValues: toFormValues(sighting),
    resolver: createCastingResolver(
      createSightingFormSchema(sighting, useUnits(), clock.getEpochMs),
    ),
  });
  const { setValue, getValues, resetField } = form;

  useEffect(() => {
    if (pickedPosition === null) return;
    setValue('position', pickedPosition, { shouldDirty: true, shouldValidate: true });
  }, [pickedPosition, setValue]);

  useEffect(() => {
    if (!isNew) return;
    void getLatestObserver().then((defaultValue) => {
      if (getValues('observer') === '') resetField('observer', { defaultValue });
    });
  }, [isNew, getLatestObserver, getValues, resetField]);

  return form;
}

function TargetSummary({ observation }: { observation: Observation }) {
  return (
    <>
      <ObservationHeading observation={observation} />
      {useHasTwoColumns() && <SightingMap observation={observation} track={null} />}
    </>
  );
}

export function SightingFormScreen() {
  const { dialogs } = useServices();
  const { saveSighting } = useRuntime().history.sightings;
  const { sighting, isNew } = useDraft();
  const { control, formState, handleSubmit, setError } = useSightingForm(sighting, isNew);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  useDiscardPrompt(isDirty && !isSubmitSuccessful, 'What you entered has not been saved.');

  // Leaves only after the render that lifts the discard prompt.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  const submitForm = handleSubmit(async (values) => {
    try {
      await saveSighting(applyFormValues(sighting, values));
      dialogs.showToast('Sighting saved', 'success');
    } catch {
      setError('root', { message: 'Could not save. Free up storage and try again.' });
    }
  });

  const saveButton = (
    <Button
      variant="link"
      label="Save"
      isDisabled={isSubmitting}
      onPress={() => void submitForm()}
    />
  );
  // The position has no input to focus, so its error may be scrolled out of view.
  const errorMessage =
    errors.root?.message ?? (errors.position && 'Not saved. Check the marked fields.');
  const header = (
    <>
      <BackHeader title={isNew ? 'Log sighting' : 'Edit sighting'} trailing={saveButton} />
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <InlineMessage kind="error" message={errorMessage} />
        </View>
      )}
    </>
  );
  const { observation } = sighting;
  return (
    <Screen hasBottomInset header={header} maxContentWidth={MAX_TWO_COLUMN_WIDTH}>
      <ScreenScrollView>
        <ScreenColumns
          first={
            observation.identity ? (
              <TargetSummary observation={observation} />
            ) : (
              <VisualFields control={control} />
            )
          }
          second={
            <>
              <AccountFields control={control} />
              <InlineMessage message="Sightings are stored only on this device." />
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function SightingPositionScreen() {
  return <PositionPickerScreen title="Drone position" formPath="/sightings/edit" />;
}

const styles = StyleSheet.create({
  error: { paddingBottom: 8 },
});
