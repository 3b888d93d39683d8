import type { OwnshipState, OwnshipTracker } from '../traffic/ownship-tracker';
import type { Target } from '../traffic/target';
import {
  createFixedSiteReferences,
  createOwnDroneReferences,
  createOwnshipReferences,
  type AlertReference,
} from './alert-references';
import type { AlertSettings } from './alert-settings';

/** Everything besides the target that an assessment depends on. */
export interface AssessmentContext {
  /** The time to which predictions extrapolate each position. */
  nowMs: number;
  settings: AlertSettings;
  ownshipState: OwnshipState | null;
  /** Null while alerts are unavailable. */
  center: AlertReference | null;
  /** The center at its other candidate altitude, and the user's drones. */
  otherReferences: readonly AlertReference[];
  /** Pressure altitude minus MSL altitude, when it is known. */
  pressureOffsetFt: number | null;
}

export function createAssessmentContext(
  settings: AlertSettings,
  ownshipTracker: OwnshipTracker,
  ownDrones: readonly Target[],
  nowMs: number,
): AssessmentContext {
  const { fixedSite } = settings;
  const plannedHeightFt = settings.plannedHeightFt ?? 0;
  const ownshipState = ownshipTracker.getState(nowMs);
  const siteOffsetFt = fixedSite && ownshipTracker.getAltimeterOffsetFt(fixedSite.position, nowMs);

  const ownshipReferences = createOwnshipReferences(ownshipState, plannedHeightFt, nowMs);
  const centerReferences = fixedSite
    ? createFixedSiteReferences(fixedSite, ownshipState, siteOffsetFt, plannedHeightFt)
    : ownshipReferences;
  const takeoffReferences = ownshipReferences.length > 0 ? ownshipReferences : centerReferences;
  const droneReferences = ownDrones.flatMap((drone) =>
    createOwnDroneReferences(drone, takeoffReferences, nowMs),
  );

  return {
    nowMs,
    settings,
    ownshipState,
    center: centerReferences[0] ?? null,
    otherReferences: [...centerReferences.slice(1), ...droneReferences],
    pressureOffsetFt: ownshipState?.pressureOffsetFt ?? siteOffsetFt,
  };
}
