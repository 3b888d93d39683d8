/** Builders for records in the FAA's own formats. Each default describes a valid record. */
import { bboxPolygon } from '@turf/bbox-polygon';
import type { BBox, Feature, Geometry, Point } from 'geojson';

export type FaaFeature = Feature<Geometry | null, Attributes>;
type Attributes = Record<string, unknown>;

export function buildRectangle(bounds: BBox) {
  return bboxPolygon(bounds).geometry;
}

export function buildPoint(lat: number, lon: number): Point {
  return { type: 'Point', coordinates: [lon, lat] };
}

const DEFAULT_AREA = buildRectangle([-122.6, 37.4, -122.4, 37.6]);
const DEFAULT_POINT = buildPoint(37.5, -122.5);

function createFeatureBuilder(defaults: Attributes, defaultGeometry: Geometry | null) {
  return (attributes: Attributes = {}, geometry = defaultGeometry): FaaFeature => ({
    type: 'Feature',
    geometry,
    properties: { ...defaults, ...attributes },
  });
}

export const buildClassAirspace = createFeatureBuilder(
  {
    NAME: 'SAMPLE CLASS D',
    TYPE_CODE: 'CLASS',
    LOCAL_TYPE: 'CLASS_D',
    EXCLUSION: '0',
    WKHR_CODE: 'H24',
    LOWER_VAL: 0,
    LOWER_UOM: 'FT',
    LOWER_CODE: 'SFC',
    UPPER_VAL: 2500,
    UPPER_UOM: 'FT',
    UPPER_CODE: 'MSL',
    UPPER_DESC: 'TI',
  },
  DEFAULT_AREA,
);

export const buildSpecialUseArea = createFeatureBuilder(
  {
    NAME: 'R-0001',
    TYPE_CODE: 'R',
    COUNTRY: 'UNITED STATES',
    EXCLUSION: '0',
    TIMESOFUSE: 'CONTINUOUS',
    LOWER_VAL: '0',
    LOWER_UOM: 'FT',
    LOWER_CODE: 'SFC',
    UPPER_VAL: '5000',
    UPPER_UOM: 'FT',
    UPPER_CODE: 'MSL',
  },
  DEFAULT_AREA,
);

export const buildSecurityArea = createFeatureBuilder(
  {
    Base: 'Sample Base',
    Facility: 'Installation 1',
    Branch: 'USAF',
    Floor: 'Surface',
    Ceiling: "400' AGL",
  },
  DEFAULT_AREA,
);

export const buildStadium = createFeatureBuilder(
  { NAME: 'Sample Stadium', STATUS_CODE: 'Open' },
  DEFAULT_POINT,
);

export const buildAirport = createFeatureBuilder(
  {
    IDENT: 'XYZ',
    ICAO_ID: null,
    NAME: 'Sample Field',
    TYPE_CODE: 'AD',
    ELEVATION: 13,
    OPERSTATUS: 'OPERATIONAL',
    PRIVATEUSE: 0,
    MIL_CODE: 'CIVIL',
  },
  DEFAULT_POINT,
);

export const buildFacilityCell = createFeatureBuilder(
  {
    CEILING: 100,
    UNIT: 'Feet',
    LATITUDE: 37.504167,
    LONGITUDE: -122.495833,
    AIRSPACE_1: 'B',
    APT1_FAAID: 'SFO',
    APT1_ICAO: 'KSFO',
    APT1_NAME: 'San Francisco Intl',
    APT1_LAANC: 1,
    APT1_Enabled: '107-AA,107-FC,44809-AA',
    APT2_FAAID: '',
  },
  null,
);

/** In column order, and padded as the FAA pads them. */
const DEFAULT_OBSTACLE = {
  OAS: '06-900001',
  'VERIFIED STATUS': 'O',
  COUNTRY: 'US',
  STATE: 'CA',
  CITY: 'SAMPLE CITY     ',
  LATDEC: '37.500000',
  LONDEC: '-122.500000',
  DMSLAT: '37 30 00.00N',
  DMSLON: '122 30 00.00W',
  TYPE: 'TOWER             ',
  QUANTITY: '1',
  AGL: '00250',
  AMSL: '00300',
  LIGHTING: 'R',
  ACCURACY: ' 4D',
  MARKING: 'N',
  'FAA STUDY': '2020AWP00001OE',
  ACTION: 'A',
  JDATE: '2020032 ',
};

export function buildObstacleLine(fields: Partial<typeof DEFAULT_OBSTACLE> = {}): string {
  return `${Object.values({ ...DEFAULT_OBSTACLE, ...fields }).join(',')}\r\n`;
}

export function buildObstacleCsv(lines: string[]): string {
  return `${Object.keys(DEFAULT_OBSTACLE).join(',')}\r\n${lines.join('')}`;
}

export function formatObstacleNumber(index: number): string {
  return `06-${String(index).padStart(6, '0')}`;
}
