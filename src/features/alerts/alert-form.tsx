import { useEffect, useMemo, type ReactNode } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';

import type { AlertSettings, AlertThresholds } from '../../core/alerts/alert-settings';
import { createAlertSettingsSchema } from '../../core/settings/alert-settings-schema';
import { useRuntime } from '../../providers/app-context';
import { useDiscardPrompt } from '../../providers/use-discard-prompt';
import { useSettings, useUnits } from '../../providers/use-runtime-state';
import { createCastingResolver } from '../../ui';
import {
  createAlertFormSchema,
  mergeListChanges,
  toAlertFormInput,
  type AlertFormInput,
  type AlertFormOutput,
} from './alert-form-values';

/** Holds the unsaved alert settings for the Alerts screen and the screens that it opens. */
export function AlertFormProvider({ children }: { children: ReactNode }) {
  const { settings } = useRuntime();
  const units = useUnits();
  const form = useForm<AlertFormInput, unknown, AlertFormOutput>({
    defaultValues: toAlertFormInput(settings.state.getState().alerts),
    resolver: createCastingResolver(createAlertFormSchema(units)),
    mode: 'onTouched',
  });
  const { getValues, resetField, setValue } = form;
  useDiscardPrompt(form.formState.isDirty, 'Your alerts will keep their saved settings.');

  // Target Detail can change these two lists while the form is open.
  useEffect(
    () =>
      settings.state.subscribe(({ alerts }, { alerts: previousAlerts }) => {
        for (const name of ['ownDroneIds', 'ownAircraftAddresses'] as const) {
          if (alerts[name] === previousAlerts[name]) continue;
          const merged = mergeListChanges(getValues(name), previousAlerts[name], alerts[name]);
          resetField(name, { defaultValue: alerts[name] });
          setValue(name, merged, { shouldDirty: true });
        }
      }),
    [settings, getValues, resetField, setValue],
  );

  return <FormProvider {...form}>{children}</FormProvider>;
}

export function useAlertForm() {
  return useFormContext<AlertFormInput, unknown, AlertFormOutput>();
}

/** Returns the settings as edited. A threshold without a positive number yields its saved value. */
export function useEditedAlertSettings(): AlertSettings {
  const savedAlerts = useSettings((settings) => settings.alerts);
  const units = useUnits();
  const schema = useMemo(() => createAlertSettingsSchema(units), [units]);
  const edited = schema.cast(useWatch({ control: useAlertForm().control }), { assert: false });

  function getThreshold(name: keyof AlertThresholds): number {
    return edited[name] > 0 ? edited[name] : savedAlerts[name];
  }

  return {
    ...edited,
    cautionRangeNm: getThreshold('cautionRangeNm'),
    cautionAltFt: getThreshold('cautionAltFt'),
    warningRangeNm: getThreshold('warningRangeNm'),
    warningAltFt: getThreshold('warningAltFt'),
    plannedHeightFt: Number(edited.plannedHeightFt) > 0 ? edited.plannedHeightFt : null,
  };
}
