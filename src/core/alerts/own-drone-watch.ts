import type { SourceAlertEvent } from './alert-event';
import { createSourceWatch, type SourceHealth } from './source-watch';
import type { Target } from '../traffic/target';

/** A drone that goes silent on the ground has been switched off. */
function getDroneHealth({ isStale, isOnGround }: Target): SourceHealth {
  if (!isStale) return 'working';
  return isOnGround ? 'idle' : 'failed';
}

/** Returns a function that reports the loss and recovery of each of the user's drones. */
export function createOwnDroneWatch(
  emitEvent: (event: SourceAlertEvent) => void,
): (drone: Target) => void {
  // Keyed by ID, so that a drone that returns after its removal is a recovery.
  const watchesByUasId = new Map<string | null, (health: SourceHealth) => void>();
  return (drone) => {
    if (!drone.position) return;
    const reportHealth =
      watchesByUasId.get(drone.uasId) ?? createSourceWatch('ownDrone', emitEvent);
    watchesByUasId.set(drone.uasId, reportHealth);
    reportHealth(getDroneHealth(drone));
  };
}
