import { computeDistanceNm } from '../geo/geodesy';
import type { TrafficSnapshot } from '../traffic/traffic-snapshot';
import type { Site } from './flight-plan';

/** About 60 ft: more than GPS noise, and a fiftieth of a facility map cell. */
const MIN_MOVE_NM = 0.01;
const MIN_UPDATE_INTERVAL_MS = 10_000;
const MAX_POSITION_ERROR_M = 200;
/** The vertical error of GPS is up to three times the horizontal one. */
const MAX_ERROR_FOR_ELEVATION_M = 20;

function createSite({ ownship, gpsState }: TrafficSnapshot): Site | null {
  if (ownship === null) return null;
  const { position, accuracyM, altMslFt, isInFlight } = ownship;
  const hasElevation = !isInFlight && (accuracyM ?? Infinity) <= MAX_ERROR_FOR_ELEVATION_M;
  return {
    position,
    measuredGroundMslFt: hasElevation ? altMslFt : null,
    isPositionUncertain: gpsState !== 'available' || (accuracyM ?? 0) > MAX_POSITION_ERROR_M,
  };
}

function hasSiteChanged(previous: Site, next: Site): boolean {
  return (
    computeDistanceNm(previous.position, next.position) >= MIN_MOVE_NM ||
    (previous.measuredGroundMslFt === null && next.measuredGroundMslFt !== null)
  );
}

/** Creates a selector of the user's site, whose result keeps its identity across most GPS fixes. */
export function createSiteSelector(): (snapshot: TrafficSnapshot) => Site | null {
  let site: Site | null = null;
  let updatedAtMs = -Infinity;

  return (snapshot) => {
    const nextSite = createSite(snapshot);
    if (site !== null && site.isPositionUncertain === nextSite?.isPositionUncertain) {
      const isUpdateDue = snapshot.nowMs - updatedAtMs >= MIN_UPDATE_INTERVAL_MS;
      if (!isUpdateDue || !hasSiteChanged(site, nextSite)) return site;
    }
    site = nextSite;
    updatedAtMs = snapshot.nowMs;
    return site;
  };
}
