import { INITIAL_ALERT_STATE, type AlertState } from '../alerts/alert-machine';
import type { Encounter } from '../alerts/assess-encounter';
import type { Coordinate } from '../geo/coordinate';
import type { Target } from './target';

/** Sorts after every real distance. */
export const UNKNOWN_DISTANCE_NM = Number.MAX_VALUE;

/** A value that finds a target: its key, a GDL-90 address, a broadcaster address or a UAS ID. */
export type TargetAlias = string | number;

/** The engine's mutable record of one target. */
export interface TrackedTarget {
  /** Its separations, closest approach and MSL altitude are current only after `publishTarget`. */
  readonly draft: Target;
  /** The copy of `draft` in the last snapshot. A change other than an assessment sets it to null. */
  published: Target | null;
  isAssessmentPublished: boolean;
  readonly aliases: TargetAlias[];
  readonly firstSeenAtMs: number;
  /** The range from the ownship to a target that has no bearing. */
  bearinglessRangeNm: number | null;
  /** Indexed by Remote ID's ID type. */
  readonly uasIds: (string | undefined)[];
  /** The time of each point of `draft.trail`, across its segments. */
  readonly trailTimesMs: number[];
  lastTrailPointAtMs: number | null;
  /** Null until the target has been compared with an ownship. */
  isOwnshipDuplicate: boolean | null;
  /** Null while the target has no position or alerts are unavailable. */
  centerEncounter: Encounter | null;
  /** The encounter that gave the alert level. It is an earlier one while the target is stale. */
  levelEncounter: Encounter | null;
  /** The sort keys, copied here because each snapshot reads them many times. */
  levelRank: number;
  distanceNm: number;
  /** Set while consecutive reports predict an entry into the warning volume. */
  prediction: { firstPosition: Coordinate | null; firstAtMs: number; isConfirmed: boolean } | null;
  lastConvergingAtMs: number | null;
  alertState: AlertState;
}

export function createTrackedTarget(
  key: string,
  source: Target['source'],
  nowMs: number,
): TrackedTarget {
  return {
    draft: {
      key,
      source,
      kind: source === 'remoteId' ? 'drone' : 'aircraft',
      category: 'unknown',
      isTisB: false,
      icao: null,
      isAddressTemporary: false,
      callsign: null,
      uasId: null,
      secondaryUasId: null,
      operatorId: null,
      selfIdText: null,
      operator: null,
      rssi: null,
      position: null,
      pressureAltFt: null,
      altGeoFt: null,
      altMslFt: null,
      height: null,
      speedKt: null,
      trackDeg: null,
      verticalRateFpm: null,
      isOnGround: false,
      emergency: null,
      trail: [],
      lastSeenAtMs: nowMs,
      isStale: false,
      alertLevel: 'none',
      exemption: null,
      mutedUntilMs: null,
      separation: null,
      ownDroneSeparation: null,
      closestApproach: null,
      timeToWarningS: null,
    },
    published: null,
    isAssessmentPublished: false,
    aliases: [],
    firstSeenAtMs: nowMs,
    bearinglessRangeNm: null,
    uasIds: [],
    trailTimesMs: [],
    lastTrailPointAtMs: null,
    isOwnshipDuplicate: null,
    centerEncounter: null,
    levelEncounter: null,
    levelRank: 0,
    distanceNm: UNKNOWN_DISTANCE_NM,
    prediction: null,
    lastConvergingAtMs: null,
    alertState: INITIAL_ALERT_STATE,
  };
}
