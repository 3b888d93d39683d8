import type { MultiLineString, MultiPoint, MultiPolygon, Point, Polygon } from 'geojson';

import type { AltitudeLimit } from './altitude-limit';

/** TFRs change by the minute, so they have their own document and are not in packages. */
export const AIRSPACE_TYPES = [
  'classB',
  'classC',
  'classD',
  'classE',
  'prohibited',
  'restricted',
  'militaryOperations',
  'warning',
  'alert',
  'danger',
  'specialFlightRules',
  'flightRestrictedZone',
  'nationalSecurity',
  'stadium',
] as const;
export type AirspaceType = (typeof AIRSPACE_TYPES)[number];

/**
 * E2 is an airport's surface area, the only Class E that needs Part 107 authorization. E3 and E4
 * are surface extensions, E5 is a transition area, E6 is en route and E7 is offshore.
 */
export const CLASS_E_SUBTYPES = ['E2', 'E3', 'E4', 'E5', 'E6', 'E7'] as const;
export type ClassESubtype = (typeof CLASS_E_SUBTYPES)[number];

export const OBSTRUCTION_LIGHTING_TYPES = [
  'red',
  'synchronizedRed',
  'mediumWhiteStrobe',
  'highWhiteStrobe',
  'mediumWhiteStrobeAndRed',
  'highWhiteStrobeAndRed',
  'catenary',
  'flood',
] as const;
export type ObstructionLighting = (typeof OBSTRUCTION_LIGHTING_TYPES)[number];

export const AIRPORT_TYPES = [
  'airport',
  'heliport',
  'seaplaneBase',
  'ultralight',
  'gliderport',
  'balloonport',
] as const;
export type AirportType = (typeof AIRPORT_TYPES)[number];

interface PackageFeature<Geometry, Properties> {
  type: 'Feature';
  /** Unique within a layer. A feature that several cells contain has the same id in each. */
  id: string;
  geometry: Geometry;
  properties: Properties;
}

export interface AirspaceProperties {
  /** Identifies the volume. It differs from the feature's id only in a clipped part. */
  airspaceId: string;
  type: AirspaceType;
  classESubtype: ClassESubtype | null;
  name: string;
  /** Distinguishes the volumes that share a name, such as `AREA A`. */
  sector: string | null;
  floor: AltitudeLimit;
  ceiling: AltitudeLimit;
  /** True only when the source states that the volume is always in effect. */
  isContinuous: boolean;
  /** Free text in local time. It cannot tell whether the volume is active now. */
  timesOfUse: string | null;
  /** The announced activation of a part-time national security area, ISO 8601. */
  activeFrom: string | null;
  activeTo: string | null;
  agency: string | null;
  remarks: string | null;
  /** The venue at the center of a stadium's circle. */
  center: { lat: number; lon: number } | null;
  /**
   * Null when the geometry is the whole volume. A volume with very many vertices is clipped to each
   * cell instead: fill such a part without a stroke, and stroke these lines, its true boundary.
   */
  outline: MultiLineString | null;
}
export type AirspaceFeature = PackageFeature<Polygon | MultiPolygon, AirspaceProperties>;

export interface ObstructionProperties {
  /** The FAA's structure type, such as `TOWER` or `T-L TWR`. */
  type: string;
  heightAglFt: number;
  heightMslFt: number;
  lit: boolean | null;
  /** Null when the structure is unlit or its kind of lighting is unknown. */
  lighting: ObstructionLighting | null;
  quantity: number;
  isVerified: boolean;
  horizontalAccuracyFt: number | null;
  verticalAccuracyFt: number | null;
  city: string | null;
  /** The day on which the FAA last changed the record, `YYYY-MM-DD`. */
  actionDate: string | null;
}
/** The id is the FAA's obstacle number, such as `06-001883`. */
export type ObstructionFeature = PackageFeature<Point, ObstructionProperties>;

export interface AirportProperties {
  type: AirportType;
  name: string;
  faaId: string | null;
  icaoId: string | null;
  elevationMslFt: number | null;
  city: string | null;
  isPrivate: boolean | null;
  isMilitary: boolean | null;
}
export type AirportFeature = PackageFeature<Point, AirportProperties>;

export interface FacilityMapProperties {
  /** The greatest height eligible for automatic authorization. 0 is a real value. */
  ceilingAglFt: number;
  /** True when every airport of the cell accepts LAANC requests. */
  isLaancEnabled: boolean;
  /** `id` is the ICAO identifier, or the FAA's where there is none. */
  airports: { id: string; name: string | null }[];
  /** Class letters, such as `['B']`. */
  airspaceClasses: string[];
}
/**
 * UAS Facility Map cells with equal properties. Each point is the center of one cell: see
 * `getFacilityCellIndex` and `getFacilityCellBounds`.
 */
export type FacilityMapFeature = PackageFeature<MultiPoint, FacilityMapProperties>;

export interface FeatureByLayer {
  airspace: AirspaceFeature;
  obstructions: ObstructionFeature;
  airports: AirportFeature;
  facilityMap: FacilityMapFeature;
}

export const PACKAGE_LAYERS = ['airspace', 'obstructions', 'airports', 'facilityMap'] as const;
export type PackageLayer = (typeof PACKAGE_LAYERS)[number];

/** Everything that intersects one 1° cell. */
export type CellFeatures = { [Layer in PackageLayer]: FeatureByLayer[Layer][] };
