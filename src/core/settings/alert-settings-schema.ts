import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import { TONE_SETS, type AlertSettings, type FixedSite } from '../alerts/alert-settings';
import {
  createQuantitySchema,
  formatInputQuantity,
  getDistanceInputUnit,
  getLengthInputUnit,
} from '../units/quantity-input';
import type { Units } from '../units/units';

export const CAUTION_RANGE_LIMITS_NM = { min: 0.5, max: 10 };
export const ALTITUDE_BAND_LIMITS_FT = { min: 100, max: 5000 };
const MAX_SITE_NAME_LENGTH = 60;

/** A binary UAS ID of 20 bytes is displayed as 40 hexadecimal digits. */
const MAX_DRONE_ID_LENGTH = 40;

export const droneIdSchema = string()
  .defined()
  .max(MAX_DRONE_ID_LENGTH, `A drone ID has at most ${MAX_DRONE_ID_LENGTH} characters.`);

export const aircraftAddressSchema = string()
  .defined()
  .matches(/^[0-9A-F]{6}$/, {
    message: 'Type a US tail number like N825V, or a six-character hex ICAO address like AB4549.',
    excludeEmptyString: true,
  });

export const sitePositionSchema = object({
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
}).required('Choose an airport or a position on the map.');

function createRangeSchemas(units: Units) {
  const unit = getDistanceInputUnit(units);
  const cautionRule = { label: 'Caution range', unit, ...CAUTION_RANGE_LIMITS_NM };
  const warningRule = { label: 'Warning range', unit, min: 0.2, max: 5 };
  const cautionRangeNm = createQuantitySchema(cautionRule);
  const warningRangeNm = createQuantitySchema(warningRule).when(
    'cautionRangeNm',
    ([caution]: unknown[], schema) => {
      if (!cautionRangeNm.isValidSync(caution, { strict: true })) return schema;
      return createQuantitySchema(warningRule, caution).test(
        'smallerThanCaution',
        `Warning range must be smaller than the caution range (${formatInputQuantity(caution, unit)}).`,
        (warning) => warning < caution,
      );
    },
  );
  return { cautionRangeNm, warningRangeNm };
}

function createAltitudeBandSchemas(units: Units) {
  const unit = getLengthInputUnit(units);
  const cautionRule = { label: 'Caution altitude', unit, ...ALTITUDE_BAND_LIMITS_FT };
  const warningRule = { ...cautionRule, label: 'Warning altitude' };
  const cautionAltFt = createQuantitySchema(cautionRule);
  const warningAltFt = createQuantitySchema(warningRule).when(
    'cautionAltFt',
    ([caution]: unknown[], schema) => {
      if (!cautionAltFt.isValidSync(caution, { strict: true })) return schema;
      return createQuantitySchema(warningRule, caution).test(
        'withinCaution',
        `Warning altitude can’t be more than the caution altitude (${formatInputQuantity(caution, unit)}).`,
        (warning) => warning <= caution,
      );
    },
  );
  return { cautionAltFt, warningAltFt };
}

export function createFixedSiteSchema(units: Units): ObjectSchema<FixedSite> {
  return object({
    name: string()
      .trim()
      .required('Give the site a name.')
      .max(MAX_SITE_NAME_LENGTH, `A site name has at most ${MAX_SITE_NAME_LENGTH} characters.`),
    position: sitePositionSchema,
    elevationMslFt: createQuantitySchema({
      label: 'Elevation',
      unit: getLengthInputUnit(units),
      min: -1500,
      max: 20_000,
    }),
  });
}

/**
 * The rules of both the form and the stored settings. `units` applies only to typed text and to
 * the error messages.
 */
export function createAlertSettingsSchema(units: Units): ObjectSchema<AlertSettings> {
  return object({
    ...createRangeSchemas(units),
    ...createAltitudeBandSchemas(units),
    dronesEnabled: boolean().required(),
    aircraftEnabled: boolean().required(),
    groundTrafficEnabled: boolean().required(),
    predictionEnabled: boolean().required(),
    calloutsEnabled: boolean().required(),
    tone: string().oneOf(TONE_SETS).required(),
    haptics: boolean().required(),
    rangeRingSpacingNm: createQuantitySchema({
      label: 'Ring spacing',
      unit: getDistanceInputUnit(units),
      min: 0.25,
      max: 5,
    }),
    ownDroneIds: array(droneIdSchema.required()).required(),
    ownAircraftAddresses: array(aircraftAddressSchema.required()).required(),
    plannedHeightFt: createQuantitySchema({
      label: 'Planned height',
      unit: getLengthInputUnit(units),
      min: 0,
      max: 5000,
    }).nullable(),
    fixedSite: createFixedSiteSchema(units).nullable().defined(),
  });
}
