import { ADDRESS_TYPE, formatAddress, type PositionReport } from '../gdl90/messages';
import type { Coordinate } from '../geo/coordinate';
import { computeDistanceNm } from '../geo/geodesy';
import type { Emergency, Target, TargetCategory } from './target';
import type { TargetTable } from './target-table';
import { createTrackedTarget, type TrackedTarget } from './tracked-target';
import { extendTrail } from './trail';

const UNMANNED_EMITTER_CATEGORY = 14;

const CATEGORIES_BY_EMITTER: Partial<Record<number, TargetCategory>> = {
  1: 'lightAircraft',
  2: 'smallAircraft',
  3: 'largeAircraft',
  4: 'largeAircraft',
  5: 'heavyAircraft',
  6: 'highPerformanceAircraft',
  7: 'helicopter',
  9: 'glider',
  10: 'lighterThanAir',
  11: 'parachutist',
  12: 'ultralight',
  15: 'rocket',
  17: 'surfaceVehicle',
  18: 'surfaceVehicle',
  19: 'obstacle',
  20: 'obstacle',
  21: 'obstacle',
};

const CATEGORIES_BY_ADDRESS_TYPE: Partial<Record<number, TargetCategory>> = {
  [ADDRESS_TYPE.surfaceVehicle]: 'surfaceVehicle',
  [ADDRESS_TYPE.groundBeacon]: 'obstacle',
};

const EMERGENCIES_BY_CODE: readonly (Emergency | null)[] = [
  null,
  'general',
  'medical',
  'minimumFuel',
  'communicationsLost',
  'unlawfulInterference',
  'aircraftDown',
];

/** Stratux can prefix a callsign with its link and service, as in `eaN825V`. */
const STRATUX_CALLSIGN_PREFIX = /^[eu](?:[art ]|$)/;

const BEARINGLESS_KEY = 'mode-s';
const BEARINGLESS_REPORT_COUNT = 8;

/** Stratux sends a transponder without a position as eight reports on a circle around the ownship. */
export function isBearinglessReport({ address, callsign }: PositionReport): boolean {
  return address < BEARINGLESS_REPORT_COUNT && callsign.endsWith('MODE S');
}

export function hasIcaoAddress({ addressType }: PositionReport): boolean {
  return addressType === ADDRESS_TYPE.adsbIcao || addressType === ADDRESS_TYPE.tisbIcao;
}

/** ADS-B and TIS-B share the ICAO address space. Every other address type has its own. */
export function getReportAlias(report: PositionReport): number {
  return hasIcaoAddress(report) ? report.address : (report.addressType << 24) | report.address;
}

function addTarget(table: TargetTable, report: PositionReport, nowMs: number): TrackedTarget {
  const isIcao = hasIcaoAddress(report);
  const address = formatAddress(report.address);
  const key = isIcao ? `icao-${address}` : `type${report.addressType}-${address}`;
  const tracked = createTrackedTarget(key, 'adsb', nowMs);
  tracked.draft.icao = address;
  tracked.draft.isAddressTemporary = !isIcao;
  tracked.draft.category = CATEGORIES_BY_ADDRESS_TYPE[report.addressType] ?? 'unknown';
  return table.addTarget(tracked, getReportAlias(report));
}

/** A blank callsign or category never replaces a known one. */
function applyIdentity(
  draft: Target,
  { addressType, callsign, emitterCategory, emergencyCode }: PositionReport,
): void {
  draft.isTisB =
    addressType === ADDRESS_TYPE.tisbIcao || addressType === ADDRESS_TYPE.tisbTrackFile;
  draft.emergency = EMERGENCIES_BY_CODE[emergencyCode] ?? null;
  if (callsign !== draft.callsign) {
    draft.callsign = callsign.replace(STRATUX_CALLSIGN_PREFIX, '') || draft.callsign;
  }
  if (emitterCategory !== 0) {
    draft.kind = emitterCategory === UNMANNED_EMITTER_CATEGORY ? 'drone' : 'aircraft';
    draft.category =
      CATEGORIES_BY_ADDRESS_TYPE[addressType] ??
      CATEGORIES_BY_EMITTER[emitterCategory] ??
      'unknown';
  }
}

export function mergeTrafficReport(
  table: TargetTable,
  report: PositionReport,
  nowMs: number,
): TrackedTarget {
  const tracked = table.findTarget(getReportAlias(report)) ?? addTarget(table, report, nowMs);
  const { draft } = tracked;
  const { position } = report;
  tracked.published = null;
  applyIdentity(draft, report);
  // A report without a position does not refresh an old position.
  if (!position && draft.position) return tracked;

  if (position) extendTrail(tracked, position, nowMs);
  draft.position = position;
  draft.pressureAltFt = report.pressureAltFt;
  draft.speedKt = report.speedKt;
  draft.trackDeg = report.trackDeg;
  draft.verticalRateFpm = report.verticalRateFpm;
  draft.isOnGround = !report.isAirborne;
  draft.lastSeenAtMs = nowMs;
  draft.isStale = false;
  return tracked;
}

/** Only the altitude and the distance from `ownshipPosition` are meaningful. */
export function mergeBearinglessReport(
  table: TargetTable,
  report: PositionReport,
  ownshipPosition: Coordinate | null,
  nowMs: number,
): TrackedTarget {
  const tracked =
    table.findTarget(BEARINGLESS_KEY) ??
    table.addTarget(createTrackedTarget(BEARINGLESS_KEY, 'adsb', nowMs), BEARINGLESS_KEY);
  const { draft } = tracked;
  tracked.published = null;
  tracked.bearinglessRangeNm =
    ownshipPosition && report.position && computeDistanceNm(ownshipPosition, report.position);
  draft.callsign = 'MODE S';
  draft.pressureAltFt = report.pressureAltFt;
  draft.lastSeenAtMs = nowMs;
  draft.isStale = false;
  return tracked;
}
