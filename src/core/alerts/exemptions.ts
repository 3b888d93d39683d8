import { computeDistanceNm, normalizeSignedAngleDeg } from '../geo/geodesy';
import type { OwnshipState } from '../traffic/ownship-tracker';
import type { AlertExemption, Target } from '../traffic/target';
import type { AlertSettings } from './alert-settings';

const MAX_TAXI_SPEED_KT = 40;
const MAX_PARKED_SPEED_KT = 5;

const DUPLICATE_TOLERANCE = {
  distanceNm: 0.1,
  /** A radar track trails the aircraft. */
  latencyS: 8,
  altitudeFt: 200,
  speedKt: 15,
  trackDeg: 20,
} as const;

/** Ignores case, because a typed ID is stored in upper case and a broadcast one need not be. */
export function hasDroneId({ uasId, secondaryUasId }: Target, droneId: string): boolean {
  const expectedId = droneId.toUpperCase();
  return uasId?.toUpperCase() === expectedId || secondaryUasId?.toUpperCase() === expectedId;
}

export function isOwnDrone(target: Target, { ownDroneIds }: AlertSettings): boolean {
  return ownDroneIds.some((droneId) => hasDroneId(target, droneId));
}

function isGroundTraffic({ category, kind, isOnGround, speedKt }: Target): boolean {
  if (category === 'surfaceVehicle' || category === 'obstacle') return true;
  // Some sources report on-ground for aircraft in flight, so the speed must agree.
  return (
    isOnGround &&
    kind === 'aircraft' &&
    category !== 'helicopter' &&
    (speedKt === null || speedKt < MAX_TAXI_SPEED_KT)
  );
}

/** A parked rotorcraft or drone can lift off at any moment, so it keeps its caution alert. */
export function isLimitedToCaution({ category, kind, isOnGround, speedKt }: Target): boolean {
  return (
    isOnGround &&
    (kind === 'drone' || category === 'helicopter') &&
    speedKt !== null &&
    speedKt < MAX_PARKED_SPEED_KT
  );
}

/** Returns true when `target` could be the ground radar's track of the user's own aircraft. */
export function isMatchingOwnship(
  target: Target,
  { ownship, pressureAltitudes }: OwnshipState,
): boolean {
  if (!ownship.isInFlight || !target.isTisB) return false;
  const { position, pressureAltFt, speedKt, trackDeg } = target;
  if (position === null || pressureAltFt === null || speedKt === null || trackDeg === null) {
    return false;
  }
  if (ownship.speedKt === null || ownship.trackDeg === null) return false;

  const maxDistanceNm =
    DUPLICATE_TOLERANCE.distanceNm + (ownship.speedKt * DUPLICATE_TOLERANCE.latencyS) / 3600;
  return (
    computeDistanceNm(ownship.position, position) <= maxDistanceNm &&
    pressureAltitudes.some(
      ({ valueFt }) => Math.abs(pressureAltFt - valueFt) <= DUPLICATE_TOLERANCE.altitudeFt,
    ) &&
    Math.abs(speedKt - ownship.speedKt) <= DUPLICATE_TOLERANCE.speedKt &&
    Math.abs(normalizeSignedAngleDeg(trackDeg - ownship.trackDeg)) <= DUPLICATE_TOLERANCE.trackDeg
  );
}

export function findExemption(
  target: Target,
  isOwnshipDuplicate: boolean,
  settings: AlertSettings,
): AlertExemption | null {
  const isDrone = target.kind === 'drone';
  if (isDrone && isOwnDrone(target, settings)) return 'ownDrone';
  if (isOwnshipDuplicate) return 'ownshipDuplicate';
  if (!settings.groundTrafficEnabled && isGroundTraffic(target)) return 'groundTraffic';
  return (isDrone ? settings.dronesEnabled : settings.aircraftEnabled) ? null : 'kindDisabled';
}
