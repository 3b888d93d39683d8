import { computeDistanceNm } from '../geo/geodesy';
import { getGeoidHeightFt } from '../geo/geoid';
import { LOCAL_PRESSURE_RANGE_NM, type OwnshipState } from '../traffic/ownship-tracker';
import { solvePressureAltitude, type PressureAltitude } from '../traffic/pressure-altitude';
import type { Target } from '../traffic/target';
import type { FixedSite } from './alert-settings';
import { createMotion, type Motion } from './prediction';

const STATIONARY = { speedKt: 0, trackDeg: null, verticalRateFpm: 0 };

/** A point that traffic is assessed against, with one of its candidate pressure altitudes. */
export interface AlertReference {
  motion: Motion;
  altGeoFt: number | null;
  pressureAltitude: PressureAltitude | null;
  plannedHeightFt: number;
  isOwnDrone: boolean;
}

function expandReference(
  { motion, altGeoFt, plannedHeightFt, isOwnDrone }: Omit<AlertReference, 'pressureAltitude'>,
  pressureAltitudes: readonly PressureAltitude[],
): AlertReference[] {
  const candidates = pressureAltitudes.length > 0 ? pressureAltitudes : [null];
  return candidates.map((pressureAltitude) => ({
    motion,
    altGeoFt,
    pressureAltitude,
    plannedHeightFt,
    isOwnDrone,
  }));
}

function raiseAltitude(altitude: PressureAltitude, heightFt: number): PressureAltitude {
  return { ...altitude, valueFt: altitude.valueFt + heightFt };
}

function computeOwnshipAltGeoFt({ ownship }: OwnshipState): number | null {
  return ownship.altMslFt === null ? null : ownship.altMslFt + getGeoidHeightFt(ownship.position);
}

/** Without GPS, alerts stop in flight and otherwise continue from the last position. */
export function createOwnshipReferences(
  state: OwnshipState | null,
  plannedHeightFt: number,
  nowMs: number,
): AlertReference[] {
  if (!state || (state.isGpsLost && state.ownship.isInFlight)) return [];
  const { ownship, positionAtMs, verticalRateFpm } = state;
  const velocity = state.isGpsLost
    ? STATIONARY
    : { speedKt: ownship.speedKt, trackDeg: ownship.trackDeg, verticalRateFpm };
  const motion = createMotion(ownship.position, (nowMs - positionAtMs) / 1000, velocity);
  const altGeoFt = computeOwnshipAltGeoFt(state);
  return expandReference(
    { motion, altGeoFt, plannedHeightFt, isOwnDrone: false },
    state.pressureAltitudes,
  );
}

/** Carries a nearby ownship's measured pressure altitude to the elevation of `site`. */
function listSiteMeasurements(site: FixedSite, state: OwnshipState | null): PressureAltitude[] {
  if (!state) return [];
  const { altMslFt, position } = state.ownship;
  if (altMslFt === null || computeDistanceNm(position, site.position) > LOCAL_PRESSURE_RANGE_NM) {
    return [];
  }
  return state.pressureAltitudes
    .filter(({ source }) => source === 'phoneBarometer' || source === 'receiver')
    .map((altitude) => raiseAltitude(altitude, site.elevationMslFt - altMslFt));
}

export function createFixedSiteReferences(
  site: FixedSite,
  state: OwnshipState | null,
  altimeterOffsetFt: number | null,
  plannedHeightFt: number,
): AlertReference[] {
  const motion = createMotion(site.position, 0, STATIONARY);
  const altGeoFt = site.elevationMslFt + getGeoidHeightFt(site.position);
  const { pressureAltitudes } = solvePressureAltitude(
    listSiteMeasurements(site, state),
    site.elevationMslFt,
    altimeterOffsetFt,
  );
  return expandReference(
    { motion, altGeoFt, plannedHeightFt, isOwnDrone: false },
    pressureAltitudes,
  );
}

/** Each of `baseReferences` gives one reference, raised by the drone's height over it. */
export function createOwnDroneReferences(
  drone: Target,
  baseReferences: readonly AlertReference[],
  nowMs: number,
): AlertReference[] {
  if (drone.isStale || !drone.position) return [];
  const motion = createMotion(drone.position, (nowMs - drone.lastSeenAtMs) / 1000, drone);
  return baseReferences.map(({ altGeoFt: baseAltGeoFt, pressureAltitude }) => {
    const heightFt =
      drone.altGeoFt !== null && baseAltGeoFt !== null
        ? drone.altGeoFt - baseAltGeoFt
        : (drone.height?.valueFt ?? 0);
    return {
      motion,
      altGeoFt: baseAltGeoFt === null ? drone.altGeoFt : baseAltGeoFt + heightFt,
      plannedHeightFt: 0,
      isOwnDrone: true,
      pressureAltitude: pressureAltitude && raiseAltitude(pressureAltitude, heightFt),
    };
  });
}
