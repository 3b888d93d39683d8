import Papa from 'papaparse';

import { hasRealData } from '../history/airspace-visits';
import { chunkItems } from '../history/chunk-items';
import type { AlertLevel } from '../traffic/target';
import type { ExportContent } from './export-content';
import type { Observation, Sighting } from './sighting';

/** Papa Parse's own pattern misses a formula that has several lines. Numbers are never tested. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const ROWS_PER_CHUNK = 100;

interface Row extends Observation {
  sighting?: Sighting;
  alertLevel?: AlertLevel;
}

type Cell = string | number | null | undefined;

function roundCell(value: number | null | undefined, decimalCount: number): Cell {
  return typeof value === 'number' ? Number(value.toFixed(decimalCount)) : null;
}

/** A cell cannot say that it comes from sample data, so such data is omitted. */
function getSurroundings({ sighting }: Row) {
  return hasRealData(sighting?.surroundings?.coverage) ? sighting?.surroundings : null;
}

function getAirport(row: Row) {
  return getSurroundings(row)?.nearestAirport;
}

const COLUMNS: Record<string, (row: Row) => Cell> = {
  record_type: (row) => (row.sighting ? 'sighting' : 'track_point'),
  time_utc: (row) => new Date(row.observedAtEpochMs).toISOString(),
  source: (row) => row.identity?.source ?? 'visual',
  drone_id: (row) => row.identity?.uasId,
  second_id: (row) => row.identity?.secondaryUasId,
  operator_id: (row) => row.identity?.operatorId,
  self_id: (row) => row.identity?.selfIdText,
  callsign: (row) => row.identity?.callsign,
  icao_address: (row) => row.identity?.icao,
  latitude: (row) => roundCell(row.position?.lat, 7),
  longitude: (row) => roundCell(row.position?.lon, 7),
  height_agl_ft: (row) => roundCell(row.heightsFt.ground, 0),
  height_above_takeoff_ft: (row) => roundCell(row.heightsFt.takeoff, 0),
  altitude_msl_ft: (row) => roundCell(row.heightsFt.msl, 0),
  pressure_altitude_ft: (row) => roundCell(row.heightsFt.pressure, 0),
  speed_kt: (row) => roundCell(row.speedKt, 1),
  track_deg_true: (row) => roundCell(row.trackDeg, 0),
  alert_level: (row) => row.alertLevel,
  operator_latitude: (row) => roundCell(row.operator?.position.lat, 7),
  operator_longitude: (row) => roundCell(row.operator?.position.lon, 7),
  operator_position_type: (row) => row.operator?.positionType,
  airspace: (row) => getSurroundings(row)?.airspaceNames.join('; '),
  nearest_airport: (row) => getAirport(row)?.identifier ?? getAirport(row)?.name,
  distance_from_airport_nm: (row) => roundCell(getAirport(row)?.distanceNm, 2),
  bearing_from_airport_deg_true: (row) => roundCell(getAirport(row)?.bearingDeg, 0),
  description: (row) => row.sighting?.description,
  activity: (row) => row.sighting?.activity,
  observer: (row) => row.sighting?.observer,
  agencies_notified: (row) => row.sighting?.agenciesNotified,
  notes: (row) => row.sighting?.note,
};

function serializeRows(rows: Row[]): string {
  const cellGetters = Object.values(COLUMNS);
  const cells = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
  return LINE_BREAK + Papa.unparse(cells, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN });
}

/** Writes one row for each sighting, then one for each track point. Unknown values are empty. */
export function* generateCsvChunks({ sightings, track }: ExportContent): Generator<string> {
  yield BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS)]);
  for (const chunk of chunkItems(sightings, ROWS_PER_CHUNK)) {
    yield serializeRows(chunk.map((sighting) => ({ ...sighting.observation, sighting })));
  }
  if (track === null) return;
  const { identity, startedAtEpochMs } = track.entry;
  for (const chunk of chunkItems(track.points, ROWS_PER_CHUNK)) {
    yield serializeRows(
      chunk.map((point) => ({
        ...point,
        identity,
        observedAtEpochMs: startedAtEpochMs + point.elapsedMs,
      })),
    );
  }
}
