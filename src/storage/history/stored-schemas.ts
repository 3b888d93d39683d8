import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import { TYPE_PRECEDENCE } from '../../core/airspace/volume';
import { ALERT_LEVEL_RANK } from '../../core/alerts/alert-level';
import { OPERATOR_POSITION_TYPES } from '../../core/descriptions/target-fields';
import { CATEGORY_LABELS, EMERGENCY_LABELS } from '../../core/descriptions/target-identity';
import { COVERAGE_STATUSES } from '../../core/history/airspace-visits';
import type { HistoryEntry } from '../../core/history/history-entry';
import type { Sighting } from '../../core/sightings/sighting';

function createKeySchema<Key extends string>(record: Record<Key, unknown>) {
  return string()
    .oneOf(Object.keys(record) as Key[])
    .defined();
}

const requiredNumber = number().defined();
const requiredText = string().defined();
const requiredBoolean = boolean().defined();
const nullableNumber = requiredNumber.nullable();
const nullableText = requiredText.nullable();
const coverageSchema = requiredText.oneOf(COVERAGE_STATUSES);
const coordinateSchema = object({ lat: requiredNumber, lon: requiredNumber }).defined();

const heightsSchema = object({
  ground: nullableNumber,
  takeoff: nullableNumber,
  msl: nullableNumber,
  pressure: nullableNumber,
}).defined();

const operatorSchema = object({
  position: coordinateSchema,
  positionType: createKeySchema(OPERATOR_POSITION_TYPES),
}).defined();

const identitySchema = object({
  kind: requiredText.oneOf(['drone', 'aircraft'] as const),
  category: createKeySchema({ ...CATEGORY_LABELS, unknown: null }),
  source: requiredText.oneOf(['remoteId', 'adsb'] as const),
  isTisB: requiredBoolean,
  icao: nullableText,
  isAddressTemporary: requiredBoolean,
  callsign: nullableText,
  uasId: nullableText,
  secondaryUasId: nullableText,
  operatorId: nullableText,
  selfIdText: nullableText,
  exemption: requiredText.oneOf(['ownDrone'] as const).nullable(),
}).defined();

const closestApproachSchema = object({
  elapsedMs: requiredNumber,
  separation: object({
    distanceNm: requiredNumber,
    bearingDeg: nullableNumber,
    relativeAltFt: nullableNumber,
    isAltitudeApproximate: requiredBoolean,
  }).defined(),
}).defined();

const entrySchema: ObjectSchema<HistoryEntry> = object({
  id: requiredText,
  startedAtEpochMs: requiredNumber,
  durationMs: requiredNumber,
  identity: identitySchema,
  operator: operatorSchema.nullable(),
  emergency: createKeySchema(EMERGENCY_LABELS).nullable(),
  closestApproach: closestApproachSchema.nullable(),
  maxHeightsFt: heightsSchema,
  maxAlertLevel: createKeySchema(ALERT_LEVEL_RANK),
  warningRangeNm: requiredNumber,
  airspaceVisits: array(
    object({
      name: requiredText,
      type: createKeySchema(TYPE_PRECEDENCE),
      durationMs: requiredNumber,
    }),
  ).defined(),
  airspaceCoverage: coverageSchema.nullable(),
}).defined();

const airportSchema = object({
  name: requiredText,
  identifier: nullableText,
  distanceNm: requiredNumber,
  bearingDeg: requiredNumber,
}).defined();

const surroundingsSchema = object({
  coverage: coverageSchema,
  airspaceNames: array(requiredText).defined(),
  nearestAirport: airportSchema.nullable(),
}).defined();

const sightingSchema: ObjectSchema<Sighting> = object({
  id: requiredText,
  createdAtEpochMs: requiredNumber,
  entryId: nullableText,
  observation: object({
    observedAtEpochMs: requiredNumber,
    identity: identitySchema.nullable(),
    position: coordinateSchema.nullable(),
    heightsFt: heightsSchema,
    speedKt: nullableNumber,
    trackDeg: nullableNumber,
    operator: operatorSchema.nullable(),
    alertCenter: coordinateSchema.nullable(),
  }).defined(),
  surroundings: surroundingsSchema.nullable(),
  description: requiredText,
  activity: requiredText,
  observer: requiredText,
  agenciesNotified: requiredText,
  note: requiredText,
}).defined();

export function parseEntry(value: unknown): HistoryEntry {
  return entrySchema.validateSync(value, { strict: true });
}

export function parseSighting(value: unknown): Sighting {
  return sightingSchema.validateSync(value, { strict: true });
}
