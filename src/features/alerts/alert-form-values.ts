import type { ObjectSchema } from 'yup';

import type { AlertSettings, AlertThresholds } from '../../core/alerts/alert-settings';
import {
  aircraftAddressSchema,
  createAlertSettingsSchema,
  droneIdSchema,
} from '../../core/settings/alert-settings-schema';
import { convertNNumberToAddress } from '../../core/settings/n-number';
import type { Units } from '../../core/units/units';
import type { WithQuantityInputs } from '../../ui';

/** The settings, and the text of the two fields that add to the user's own drones and aircraft. */
export interface AlertFormOutput extends AlertSettings {
  newDroneId: string;
  newAircraftAddress: string;
}

export type AlertFormInput = WithQuantityInputs<
  AlertFormOutput,
  keyof AlertThresholds | 'rangeRingSpacingNm' | 'plannedHeightFt'
>;

export function normalizeIdentifier(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Converts a typed N-number or hexadecimal address. Other text fails `aircraftAddressSchema`. */
export function normalizeAircraftAddress(text: string): string {
  const identifier = normalizeIdentifier(text).replace(/^N-/, 'N');
  return convertNNumberToAddress(identifier) ?? identifier.replace(/^0X(?=.)/, '');
}

export function createAlertFormSchema(units: Units): ObjectSchema<AlertFormOutput> {
  return createAlertSettingsSchema(units).shape({
    newDroneId: droneIdSchema.transform(normalizeIdentifier),
    newAircraftAddress: aircraftAddressSchema.transform(normalizeAircraftAddress),
  });
}

export function toAlertFormInput(alerts: AlertSettings): AlertFormInput {
  return { ...alerts, newDroneId: '', newAircraftAddress: '' };
}

export function appendIdentifier(identifiers: string[], identifier: string): string[] {
  const isNew = identifier !== '' && !identifiers.includes(identifier);
  return isNew ? [...identifiers, identifier] : identifiers;
}

/** An identifier that was typed but not yet added is saved too. */
export function toAlertSettings(output: AlertFormOutput): AlertSettings {
  const { newDroneId, newAircraftAddress, ...alerts } = output;
  return {
    ...alerts,
    ownDroneIds: appendIdentifier(alerts.ownDroneIds, newDroneId),
    ownAircraftAddresses: appendIdentifier(alerts.ownAircraftAddresses, newAircraftAddress),
  };
}

/** Applies to `edited` the additions and removals that turned `previous` into `current`. */
export function mergeListChanges(
  edited: string[],
  previous: string[],
  current: string[],
): string[] {
  const added = current.filter((identifier) => !previous.includes(identifier));
  const removed = previous.filter((identifier) => !current.includes(identifier));
  return [...new Set([...edited, ...added])].filter((identifier) => !removed.includes(identifier));
}
