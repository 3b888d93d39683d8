import type { Coordinate } from '../geo/coordinate';
import { computeDistanceNm } from '../geo/geodesy';
import { getGeoidHeightFt } from '../geo/geoid';
import type { LocationFix } from './location-fix';
import { createPhoneBarometer } from './phone-barometer';
import {
  computePressureAltFt,
  solvePressureAltitude,
  type PressureAltitudeSolution,
} from './pressure-altitude';
import {
  getReceiverFix,
  getReceiverPressureAltitude,
  INITIAL_RECEIVER_STATE,
  RECEIVER_REPORT_TIMEOUT_MS,
  type ReceiverState,
} from './receiver-state';
import type { GpsState, Ownship } from './traffic-snapshot';
import { createVerticalRateEstimator } from './vertical-rate';

const GPS_TIMEOUT_MS = 15_000;
const TAKEOFF_SPEED_KT = 40;
const STATIONARY_SPEED_KT = 5;
const LANDING_DURATION_MS = 120_000;
const MAX_ALTIMETER_AGE_MS = 3 * 3_600_000;

/** The distance over which a sea-level pressure is taken to hold. */
export const LOCAL_PRESSURE_RANGE_NM = 50;

export interface AltimeterObservation {
  pressureHpa: number;
  stationPosition: Coordinate;
  observedAtMs: number;
}

export interface OwnshipState extends PressureAltitudeSolution {
  ownship: Ownship;
  positionAtMs: number;
  verticalRateFpm: number | null;
  isGpsLost: boolean;
}

interface TimedFix {
  fix: LocationFix;
  source: Ownship['positionSource'];
  receivedAtMs: number;
}

export interface OwnshipTracker {
  setLocationPermitted: (isPermitted: boolean) => void;
  receivePhoneFix: (fix: LocationFix, nowMs: number) => void;
  receivePressure: (pressureHpa: number, nowMs: number) => void;
  setReceiverState: (receiverState: ReceiverState, nowMs: number) => void;
  setAltimeterObservation: (observation: AltimeterObservation) => void;
  /** Returns pressure altitude minus MSL altitude, from an altimeter setting that holds at `position`. */
  getAltimeterOffsetFt: (position: Coordinate, nowMs: number) => number | null;
  getGpsState: (nowMs: number) => GpsState;
  getState: (nowMs: number) => OwnshipState | null;
}

function computeAltMslFt({ altitude, position }: LocationFix): number | null {
  if (!altitude) return null;
  return altitude.valueFt - (altitude.datum === 'ellipsoid' ? getGeoidHeightFt(position) : 0);
}

/** Combines the phone's sensors and the receiver's reports into the user's own state. */
export function createOwnshipTracker(): OwnshipTracker {
  const barometer = createPhoneBarometer();
  const verticalRateEstimator = createVerticalRateEstimator();
  let isLocationPermitted = true;
  let phoneFix: TimedFix | null = null;
  let receiverFix: TimedFix | null = null;
  /** From either source. It completes a fix without an altitude, which would alert on range alone. */
  let lastAltitude = { altMslFt: 0, receivedAtMs: -Infinity };
  let receiver = INITIAL_RECEIVER_STATE;
  let altimeter: AltimeterObservation | null = null;
  /** Infinite while the ownship moves; a deadline once it has slowed down. */
  let inFlightUntilMs = -Infinity;

  function selectFix(nowMs: number): TimedFix | null {
    if (!isLocationPermitted) return null;
    if (!phoneFix || !receiverFix) return phoneFix ?? receiverFix;
    if (nowMs - receiverFix.receivedAtMs < RECEIVER_REPORT_TIMEOUT_MS) return receiverFix;
    const isPhoneCurrent = nowMs - phoneFix.receivedAtMs < GPS_TIMEOUT_MS;
    return isPhoneCurrent || phoneFix.receivedAtMs > receiverFix.receivedAtMs
      ? phoneFix
      : receiverFix;
  }

  function getAltimeterOffsetFt(position: Coordinate, nowMs: number): number | null {
    if (
      !altimeter ||
      Math.abs(nowMs - altimeter.observedAtMs) >= MAX_ALTIMETER_AGE_MS ||
      computeDistanceNm(position, altimeter.stationPosition) > LOCAL_PRESSURE_RANGE_NM
    ) {
      return null;
    }
    return computePressureAltFt(altimeter.pressureHpa);
  }

  function getState(nowMs: number): OwnshipState | null {
    const selectedFix = selectFix(nowMs);
    if (!selectedFix) return null;
    const { fix, source, receivedAtMs } = selectedFix;
    const isLastAltitudeCurrent = receivedAtMs - lastAltitude.receivedAtMs < GPS_TIMEOUT_MS;
    const altMslFt = computeAltMslFt(fix) ?? (isLastAltitudeCurrent ? lastAltitude.altMslFt : null);
    const measurements = [
      barometer.getPressureAltitude(altMslFt, nowMs),
      getReceiverPressureAltitude(receiver, nowMs),
    ].filter((measurement) => measurement !== null);
    const { pressureAltitudes, pressureOffsetFt } = solvePressureAltitude(
      measurements,
      altMslFt,
      getAltimeterOffsetFt(fix.position, nowMs),
    );
    return {
      pressureAltitudes,
      pressureOffsetFt,
      ownship: {
        position: fix.position,
        positionSource: source,
        accuracyM: fix.accuracyM,
        altMslFt,
        altitudeSource: pressureAltitudes[0]?.source ?? 'none',
        speedKt: fix.speedKt,
        trackDeg: fix.trackDeg,
        isInFlight: nowMs < inFlightUntilMs,
      },
      positionAtMs: receivedAtMs,
      verticalRateFpm: verticalRateEstimator.getVerticalRateFpm(nowMs),
      isGpsLost: nowMs - receivedAtMs >= GPS_TIMEOUT_MS,
    };
  }

  function updateFlightPhase(speedKt: number, nowMs: number): void {
    if (speedKt < STATIONARY_SPEED_KT) {
      inFlightUntilMs = Math.min(inFlightUntilMs, nowMs + LANDING_DURATION_MS);
    } else if (speedKt > TAKEOFF_SPEED_KT || nowMs < inFlightUntilMs) {
      inFlightUntilMs = Infinity;
    }
  }

  function recordFix(fix: LocationFix, source: TimedFix['source'], receivedAtMs: number): TimedFix {
    const altMslFt = computeAltMslFt(fix);
    if (altMslFt !== null && receivedAtMs >= lastAltitude.receivedAtMs) {
      lastAltitude = { altMslFt, receivedAtMs };
    }
    return { fix, source, receivedAtMs };
  }

  function updateMotionIfSelected(timedFix: TimedFix, nowMs: number): void {
    const state = selectFix(nowMs) === timedFix ? getState(nowMs) : null;
    if (!state) return;
    // Phones report no speed while they stand still.
    updateFlightPhase(timedFix.fix.speedKt ?? 0, nowMs);
    // In a pressurized cabin the last entry is GPS altitude, which shows the aircraft's own climb.
    const altitude = state.pressureAltitudes.at(-1);
    if (altitude) {
      verticalRateEstimator.addSample(
        `${timedFix.source}/${altitude.source}`,
        altitude.valueFt,
        nowMs,
      );
    }
  }

  return {
    setLocationPermitted(isPermitted) {
      isLocationPermitted = isPermitted;
      if (!isPermitted) phoneFix = null;
    },
    receivePhoneFix(fix, nowMs) {
      phoneFix = recordFix(fix, 'phoneGps', nowMs);
      updateMotionIfSelected(phoneFix, nowMs);
    },
    receivePressure: barometer.receivePressure,
    setReceiverState(receiverState, nowMs) {
      const hasNewReport = receiverState.ownshipReport !== receiver.ownshipReport;
      receiver = receiverState;
      const fix = getReceiverFix(receiver);
      if (!fix) return;
      receiverFix = recordFix(fix, 'receiver', receiver.ownshipReportAtMs);
      if (hasNewReport) updateMotionIfSelected(receiverFix, nowMs);
    },
    setAltimeterObservation(observation) {
      altimeter = observation;
    },
    getAltimeterOffsetFt,
    getGpsState(nowMs) {
      const selectedFix = selectFix(nowMs);
      if (!selectedFix) return isLocationPermitted ? 'acquiring' : 'denied';
      return nowMs - selectedFix.receivedAtMs >= GPS_TIMEOUT_MS ? 'lost' : 'available';
    },
    getState,
  };
}
