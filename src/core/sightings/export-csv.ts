import Papa from 'papaparse';

import type { AlertLevel } from '../traffic/target';
import type { ExportContent } from './export-content';
import type { Observation, Sighting } from './sighting';

/** Papa Parse's own pattern misses a formula that has several lines. Numbers are never tested. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

interface Row extends Observation {
  sighting?: Sighting;
  alertLevel?: AlertLevel;
}

type Cell = string | number | null | undefined;

function roundCell(value: number | null | undefined, decimalCount: number): Cell {
  return typeof value === 'number' ? Number(value.toFixed(decimalCount)) : null;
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
  description: (row) => row.sighting?.description,
  activity: (row) => row.sighting?.activity,
  observer: (row) => row.sighting?.observer,
  agencies_notified: (row) => row.sighting?.agenciesNotified,
  notes: (row) => row.sighting?.note,
};

/** Writes one row for each sighting, then one for each track point. Unknown values are empty. */
export function serializeCsv({ sightings, track }: ExportContent): string {
  const sightingRows = sightings.map((sighting) => ({ ...sighting.observation, sighting }));
  const pointRows = track?.points.map((point) => ({
    ...point,
    identity: track.entry.identity,
    observedAtEpochMs: track.entry.startedAtEpochMs + point.elapsedMs,
  }));
  const cellGetters = Object.values(COLUMNS);
  const data = [...sightingRows, ...(pointRows ?? [])].map((row) =>
    cellGetters.map((getCell) => getCell(row)),
  );
  const fields = Object.keys(COLUMNS);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
