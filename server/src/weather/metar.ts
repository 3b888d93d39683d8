import { FLIGHT_CATEGORIES, type Metar, type WeatherPosition } from '@drone-airspace/contract';
import { distance } from '@turf/distance';
import { array, number, object, string, type InferType } from 'yup';

export type MetarReport = Omit<Metar, 'distanceNm'>;

/** 50 km. */
const MAX_STATION_DISTANCE_NM = 27;
const MAX_REPORT_AGE_MS = 90 * 60_000;
const REGION_SIZE_DEG = 0.5;
const NM_PER_LAT_DEGREE = 60;
const METERS_PER_STATUTE_MILE = 1609.344;
const CEILING_COVERS = ['BKN', 'OVC', 'OVX'];

const recordSchema = object({
  icaoId: string().required(),
  name: string().nullable(),
  lat: number().required(),
  lon: number().required(),
  elev: number().nullable(),
  /** Epoch seconds. */
  obsTime: number().required(),
  temp: number().nullable(),
  /** Degrees, or `VRB`. */
  wdir: string().nullable(),
  wspd: number().nullable(),
  wgst: number().nullable(),
  /** Statute miles, or a lower bound such as `10+`. */
  visib: string().nullable(),
  /** In hPa, for US stations too. */
  altim: number().nullable(),
  cover: string().nullable(),
  clouds: array(object({ cover: string().required(), base: number().nullable() })).nullable(),
  fltCat: string().nullable(),
  rawOb: string().required(),
}).required();
type MetarRecord = InferType<typeof recordSchema>;

/** Returns the center of the 0.5° region whose positions share one request. */
function getMetarRegionCenter({ lat, lon }: WeatherPosition): WeatherPosition {
  const roundToRegion = (degrees: number) =>
    Math.round(degrees / REGION_SIZE_DEG) * REGION_SIZE_DEG;
  return { lat: roundToRegion(lat), lon: roundToRegion(lon) };
}

/** Requests every station that is in range of some position in the region. */
export function buildMetarUrl(baseUrl: string, position: WeatherPosition): string {
  const { lat, lon } = getMetarRegionCenter(position);
  const rangeDeg = MAX_STATION_DISTANCE_NM / NM_PER_LAT_DEGREE;
  const latMargin = REGION_SIZE_DEG / 2 + rangeDeg;
  const lonMargin = REGION_SIZE_DEG / 2 + rangeDeg / Math.cos((lat * Math.PI) / 180);
  // The order is south, west, north, east, unlike GeoJSON.
  const bbox = [
    Math.max(-90, lat - latMargin),
    Math.max(-180, lon - lonMargin),
    Math.min(90, lat + latMargin),
    Math.min(180, lon + lonMargin),
  ].map((degrees) => degrees.toFixed(2));
  return `${baseUrl}/api/data/metar?bbox=${bbox.join(',')}&format=json`;
}

function readCeiling(record: MetarRecord): Pick<Metar, 'hasCeiling' | 'ceilingAglFt'> {
  const layers = record.clouds ?? [];
  const covers = [record.cover ?? [], layers.map(({ cover }) => cover)].flat();
  const basesFt = layers
    .filter(({ cover }) => CEILING_COVERS.includes(cover))
    .flatMap(({ base }) => base ?? []);
  // The unit of the `vertVis` field is undocumented. The text gives hundreds of feet.
  const verticalVisibility = /\bVV(\d{3})\b/.exec(record.rawOb);
  if (covers.includes('OVX') && verticalVisibility !== null) {
    basesFt.push(Number(verticalVisibility[1]) * 100);
  }
  return {
    hasCeiling: covers.length === 0 ? null : covers.some((cover) => CEILING_COVERS.includes(cover)),
    ceilingAglFt: basesFt.length === 0 ? null : Math.min(...basesFt),
  };
}

function parseLeadingNumber(text?: string | null): number | null {
  const value = parseFloat(text ?? '');
  return Number.isNaN(value) ? null : value;
}

function readReport(record: MetarRecord): MetarReport {
  const visibilitySm = parseLeadingNumber(record.visib);
  return {
    stationId: record.icaoId,
    stationName: record.name ?? null,
    lat: record.lat,
    lon: record.lon,
    elevationM: record.elev ?? null,
    observedAt: new Date(record.obsTime * 1000).toISOString(),
    tempC: record.temp ?? null,
    windKt: record.wspd ?? null,
    gustKt: record.wgst ?? null,
    windDirDeg: record.wspd === 0 ? null : parseLeadingNumber(record.wdir),
    // Not rounded, so that a report of 3 SM compares equal to a limit of 3 SM.
    visibilityM: visibilitySm === null ? null : visibilitySm * METERS_PER_STATUTE_MILE,
    ...readCeiling(record),
    altimeterHpa: record.altim ?? null,
    flightCategory: FLIGHT_CATEGORIES.find((category) => category === record.fltCat) ?? null,
    rawText: record.rawOb,
  };
}

/** A null body is the empty reply for a region without stations. A malformed record is skipped. */
export function parseMetars(body: unknown): MetarReport[] {
  const records: unknown[] = array()
    .required()
    .validateSync(body ?? []);
  const reports = records
    .filter((record) => recordSchema.isValidSync(record))
    .map((record) => readReport(recordSchema.cast(record)));
  if (records.length > 0 && reports.length === 0) {
    throw new Error(`None of the ${records.length} METAR records is valid`);
  }
  return reports;
}

/** Returns the latest report of the nearest station that is in range and has a recent one. */
export function selectNearestMetar(
  reports: readonly MetarReport[],
  { lat, lon }: WeatherPosition,
  nowEpochMs: number,
): Metar | null {
  const getAgeMs = (report: MetarReport) => nowEpochMs - Date.parse(report.observedAt);
  const [nearest] = reports
    .filter((report) => getAgeMs(report) >= 0 && getAgeMs(report) <= MAX_REPORT_AGE_MS)
    .map((report) => ({
      ...report,
      distanceNm: distance([lon, lat], [report.lon, report.lat], { units: 'nauticalmiles' }),
    }))
    .filter(({ distanceNm }) => distanceNm <= MAX_STATION_DISTANCE_NM)
    .sort(
      (first, second) => first.distanceNm - second.distanceNm || getAgeMs(first) - getAgeMs(second),
    );
  return nearest ?? null;
}
