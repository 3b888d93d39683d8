import { computeDistanceNm } from '../../../core/geo/geodesy';
import type { Target } from '../../../core/traffic/target';
import type { Ownship } from '../../../core/traffic/traffic-snapshot';

/** About 300 ft. */
const MAX_OPERATOR_DISTANCE_NM = 0.05;

/** Returns true for a drone whose operator, or else the drone itself, is next to the user. */
export function isOwnDroneCandidate(target: Target, ownship: Ownship | null): boolean {
  const position = target.operator?.position ?? target.position;
  if (target.source !== 'remoteId' || position === null || ownship === null) return false;
  return computeDistanceNm(ownship.position, position) <= MAX_OPERATOR_DISTANCE_NM;
}
