import type { MultiPolygon, Polygon } from 'geojson';
import { array, mixed, object, string, type ObjectSchema } from 'yup';

import { altitudeLimitSchema, type AltitudeLimit } from './altitude-limit';
import { isGeometry } from './geometry';
import { tfrScheduleSchema, type TfrSchedule } from './tfr-schedule';

export const TFR_PATH = '/v1/tfrs';

/** Three refresh intervals: one each for the server and the app, and one missed. */
const MAX_DOCUMENT_AGE_MS = 15 * 60_000;

const TFR_CATEGORIES = [
  'security',
  'vip',
  'hazard',
  'event',
  'publicGathering',
  'spaceOperations',
  'other',
] as const;
export type TfrCategory = (typeof TFR_CATEGORIES)[number];

const DETAIL_STATUSES = ['current', 'outdated', 'unavailable'] as const;

export interface TfrProperties {
  /** Such as `6/0100`. The areas of a notice share it, and every property down to `detailStatus`. */
  notamId: string;
  category: TfrCategory;
  /** The location, such as "Palm Beach, FL". */
  title: string;
  /** The section of 14 CFR or 49 USC, such as `91.145`. */
  regulation: string | null;
  purpose: string | null;
  /** The notice's wording, without contact details. Only a notice without a shape has it. */
  text: string | null;
  /** The period of the whole notice. Null means already in force, or permanent. */
  effectiveFrom: string | null;
  effectiveTo: string | null;
  /**
   * `outdated`: the FAA has changed the notice, and only its earlier details could be read.
   * `unavailable`: the notice is listed, and its shape, limits and times are unknown.
   */
  detailStatus: (typeof DETAIL_STATUSES)[number];
  areaName: string | null;
  floor: AltitudeLimit;
  ceiling: AltitudeLimit;
  /** When this area is in force: see `isTfrActive` and `findNextTfrWindow`. */
  schedules: TfrSchedule[];
}

/** One area of a notice. Every notice has at least one. */
export interface TfrFeature {
  type: 'Feature';
  id: string;
  /** Null when the area is defined only in text. It can then apply anywhere. */
  geometry: Polygon | MultiPolygon | null;
  properties: TfrProperties;
}

/** Every TFR that the FAA lists, upcoming ones included. */
export interface TfrDocument {
  type: 'FeatureCollection';
  /** When the server last read the FAA's list successfully. */
  fetchedAt: string;
  features: TfrFeature[];
}

const optionalTextSchema = string().nullable().defined();

export const tfrDocumentSchema: ObjectSchema<TfrDocument> = object({
  type: string().oneOf(['FeatureCollection']).required(),
  fetchedAt: string().datetime().required(),
  features: array(
    object({
      type: string().oneOf(['Feature']).required(),
      id: string().required(),
      geometry: mixed((value) => isGeometry(value, ['Polygon', 'MultiPolygon']))
        .typeError('${path} must be a GeoJSON Polygon or MultiPolygon')
        .nullable()
        .defined(),
      properties: object({
        notamId: string().required(),
        category: string().oneOf(TFR_CATEGORIES).required(),
        title: string().required(),
        regulation: optionalTextSchema,
        purpose: optionalTextSchema,
        text: optionalTextSchema,
        effectiveFrom: optionalTextSchema.datetime(),
        effectiveTo: optionalTextSchema.datetime(),
        detailStatus: string().oneOf(DETAIL_STATUSES).required(),
        areaName: optionalTextSchema,
        floor: altitudeLimitSchema,
        ceiling: altitudeLimitSchema,
        schedules: array(tfrScheduleSchema).required(),
      }).required(),
    }),
  ).required(),
});

/** A stale document can lack TFRs that are in force. */
export function isTfrDocumentStale(
  { fetchedAt }: Pick<TfrDocument, 'fetchedAt'>,
  nowEpochMs: number,
): boolean {
  return nowEpochMs - Date.parse(fetchedAt) > MAX_DOCUMENT_AGE_MS;
}

/** Returns the FAA's page with the full text of a notice. */
export function getTfrPageUrl(notamId: string): string {
  return `https://tfr.faa.gov/tfr3/?page=detail_${notamId.replace('/', '_')}`;
}
