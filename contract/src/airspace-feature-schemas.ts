import type { Geometry, MultiLineString, MultiPoint, MultiPolygon, Point, Polygon } from 'geojson';
import { array, boolean, mixed, number, object, string, type Schema } from 'yup';

import {
  AIRPORT_TYPES,
  AIRSPACE_TYPES,
  CLASS_E_SUBTYPES,
  OBSTRUCTION_LIGHTING_TYPES,
  type FeatureByLayer,
  type PackageLayer,
} from './airspace-features';
import { altitudeLimitSchema } from './altitude-limit';
import { isGeometry, type GeometryType } from './geometry';

function createGeometrySchema<Shape extends Geometry>(...types: (Shape['type'] & GeometryType)[]) {
  return mixed((value): value is Shape => isGeometry(value, types)).typeError(
    `\${path} must be a GeoJSON ${types.join(' or ')}`,
  );
}

const nullableString = string().nullable().defined();
const nullableNumber = number().nullable().defined();
const nullableBoolean = boolean().nullable().defined();
const featureFields = {
  type: string()
    .oneOf(['Feature'] as const)
    .required(),
  id: string().required(),
};

export const FEATURE_SCHEMAS: { [Layer in PackageLayer]: Schema<FeatureByLayer[Layer]> } = {
  airspace: object({
    ...featureFields,
    geometry: createGeometrySchema<Polygon | MultiPolygon>('Polygon', 'MultiPolygon').required(),
    properties: object({
      airspaceId: string().required(),
      type: string().oneOf(AIRSPACE_TYPES).required(),
      classESubtype: string().oneOf(CLASS_E_SUBTYPES).nullable().defined(),
      name: string().required(),
      sector: nullableString,
      floor: altitudeLimitSchema,
      ceiling: altitudeLimitSchema,
      isContinuous: boolean().required(),
      timesOfUse: nullableString,
      activeFrom: nullableString.datetime(),
      activeTo: nullableString.datetime(),
      agency: nullableString,
      remarks: nullableString,
      center: object({ lat: number().required(), lon: number().required() }).nullable().defined(),
      outline: createGeometrySchema<MultiLineString>('MultiLineString').nullable().defined(),
    }).required(),
  }),
  obstructions: object({
    ...featureFields,
    geometry: createGeometrySchema<Point>('Point').required(),
    properties: object({
      type: string().required(),
      heightAglFt: number().required(),
      heightMslFt: number().required(),
      lit: nullableBoolean,
      lighting: string().oneOf(OBSTRUCTION_LIGHTING_TYPES).nullable().defined(),
      quantity: number().required(),
      isVerified: boolean().required(),
      horizontalAccuracyFt: nullableNumber,
      verticalAccuracyFt: nullableNumber,
      city: nullableString,
      actionDate: nullableString,
    }).required(),
  }),
  airports: object({
    ...featureFields,
    geometry: createGeometrySchema<Point>('Point').required(),
    properties: object({
      type: string().oneOf(AIRPORT_TYPES).required(),
      name: string().required(),
      faaId: nullableString,
      icaoId: nullableString,
      elevationMslFt: nullableNumber,
      city: nullableString,
      isPrivate: nullableBoolean,
      isMilitary: nullableBoolean,
    }).required(),
  }),
  facilityMap: object({
    ...featureFields,
    geometry: createGeometrySchema<MultiPoint>('MultiPoint').required(),
    properties: object({
      ceilingAglFt: number().required(),
      isLaancEnabled: boolean().required(),
      airports: array(object({ id: string().required(), name: nullableString })).required(),
      airspaceClasses: array(string().required()).required(),
    }).required(),
  }),
};
