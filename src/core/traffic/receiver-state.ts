import { ADDRESS_TYPE, type Gdl90Message, type PositionReport } from '../gdl90/messages';
import type { LocationFix } from './location-fix';
import type { PressureAltitude } from './pressure-altitude';
import { HEARTBEAT_TIMEOUT_MS } from './receiver-link';

export const RECEIVER_REPORT_TIMEOUT_MS = 3000;
/**
 * Outlasts the link by one report interval. Otherwise the wider bands of GPS altitude would raise
 * the levels of a failed receiver's targets just before they freeze as stale.
 */
const PRESSURE_ALTITUDE_TIMEOUT_MS = HEARTBEAT_TIMEOUT_MS + 1000;

/** Receivers without a configured address send one of these. */
const PLACEHOLDER_ADDRESSES = [0x000000, 0xf00000];

/** Horizontal accuracy bounds, indexed by NACp. */
const ACCURACY_BOUNDS_M = [null, 18_520, 7408, 3704, 1852, 926, 556, 185, 93, 30, 10, 3];

/** What a GDL-90 receiver has reported about itself. */
export interface ReceiverState {
  isStratux: boolean;
  /** Null while the receiver has said nothing either way. */
  hasBarometer: boolean | null;
  declaredDatum: 'msl' | 'ellipsoid' | null;
  /** The address of the user's aircraft, if one is configured. */
  ownshipAddress: number | null;
  ownshipReport: PositionReport | null;
  ownshipReportAtMs: number;
  geometricAltitudeFt: number;
  geometricAltitudeAtMs: number;
}

export const INITIAL_RECEIVER_STATE: ReceiverState = {
  isStratux: false,
  hasBarometer: null,
  declaredDatum: null,
  ownshipAddress: null,
  ownshipReport: null,
  ownshipReportAtMs: -Infinity,
  geometricAltitudeFt: 0,
  geometricAltitudeAtMs: -Infinity,
};

/** Returns `state` itself for a message that says nothing about the receiver. */
export function reduceReceiverState(
  state: ReceiverState,
  message: Gdl90Message,
  nowMs: number,
): ReceiverState {
  switch (message.type) {
    case 'ownship': {
      // Some receivers without a fix send 0°, 0° with a nonzero integrity category.
      const hasNoFix = message.position?.lat === 0 && message.position.lon === 0;
      const ownshipReport = hasNoFix ? { ...message, position: null } : message;
      const ownshipAddress = PLACEHOLDER_ADDRESSES.includes(message.address)
        ? null
        : message.address;
      return { ...state, ownshipAddress, ownshipReport, ownshipReportAtMs: nowMs };
    }
    case 'geometricAltitude':
      // Some receivers send 0 ft while they have no fix.
      return state.ownshipReport?.position === null
        ? state
        : { ...state, geometricAltitudeFt: message.altitudeFt, geometricAltitudeAtMs: nowMs };
    case 'deviceId':
      return {
        ...state,
        declaredDatum: message.geometricAltitudeDatum,
        isStratux: state.isStratux || message.name.toLowerCase() === 'stratux',
      };
    case 'stratuxHeartbeat':
      return { ...state, isStratux: true };
    case 'stratuxStatus':
      return { ...state, isStratux: true, hasBarometer: message.hasBarometer };
    default:
      return state;
  }
}

/** Returns the fix that the receiver had at `ownshipReportAtMs`. */
export function getReceiverFix(state: ReceiverState): LocationFix | null {
  const report = state.ownshipReport;
  if (!report?.position) return null;
  const hasAltitude =
    state.ownshipReportAtMs - state.geometricAltitudeAtMs < RECEIVER_REPORT_TIMEOUT_MS;
  // The ICD specifies the ellipsoid, but Stratux releases without a device ID message send MSL.
  const datum = state.declaredDatum ?? (state.isStratux ? 'msl' : 'ellipsoid');
  return {
    position: report.position,
    altitude: hasAltitude ? { valueFt: state.geometricAltitudeFt, datum } : null,
    accuracyM: ACCURACY_BOUNDS_M[report.nacp] ?? null,
    speedKt: report.speedKt,
    trackDeg: report.trackDeg,
  };
}

/** A receiver without a barometer may put GPS altitude in the pressure altitude field. */
export function getReceiverPressureAltitude(
  state: ReceiverState,
  nowMs: number,
): PressureAltitude | null {
  const valueFt = state.ownshipReport?.pressureAltFt ?? null;
  const isCurrent = nowMs - state.ownshipReportAtMs < PRESSURE_ALTITUDE_TIMEOUT_MS;
  if (valueFt === null || !isCurrent || state.hasBarometer === false) return null;
  return { valueFt, source: 'receiver', isApproximate: state.hasBarometer === null };
}

export function isReceiverOwnship(state: ReceiverState, report: PositionReport): boolean {
  return (
    report.address === state.ownshipAddress && report.addressType !== ADDRESS_TYPE.tisbTrackFile
  );
}
