import { INITIAL_ALERT_STATE, type AlertState } from '../alerts/alert-machine';
import type { Target } from './target';

/** A value that finds a target: its key, a GDL-90 address, a broadcaster address or a UAS ID. */
export type TargetAlias = string | number;

/** The engine's mutable record of one target. */
export interface TrackedTarget {
  readonly draft: Target;
  /** The copy of `draft` in the last snapshot. Whatever changes `draft` sets this to null. */
  published: Target | null;
  readonly aliases: TargetAlias[];
  readonly firstSeenAtMs: number;
  /** The range from the ownship to a target that has no bearing. */
  bearinglessRangeNm: number | null;
  /** Indexed by Remote ID's ID type. */
  readonly uasIds: (string | undefined)[];
  /** The time of each point of `draft.trail`, across its segments. */
  readonly trailTimesMs: number[];
  /** Null until the target has been compared with an ownship. */
  isOwnshipDuplicate: boolean | null;
  /** The number of consecutive reports that predicted an entry into the warning volume. */
  predictedReportCount: number;
  lastConvergingAtMs: number | null;
  /** The distance to the nearest reference in whose warning volume the target is. */
  warningDistanceNm: number | null;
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
    aliases: [],
    firstSeenAtMs: nowMs,
    bearinglessRangeNm: null,
    uasIds: [],
    trailTimesMs: [],
    isOwnshipDuplicate: null,
    predictedReportCount: 0,
    lastConvergingAtMs: null,
    warningDistanceNm: null,
    alertState: INITIAL_ALERT_STATE,
  };
}

/** Returns an immutable copy, which keeps its identity until the target changes. */
export function publishTarget(tracked: TrackedTarget): Target {
  tracked.published ??= { ...tracked.draft };
  return tracked.published;
}
