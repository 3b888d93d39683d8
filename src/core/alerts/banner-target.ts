import type { Target } from '../traffic/target';

/** Returns true for a warning or a converging target. */
export function isBannerTarget(target: Target): boolean {
  return target.alertLevel === 'warning' || target.timeToWarningS !== null;
}

export function hasBannerTarget(targets: readonly Target[]): boolean {
  return targets.some(isBannerTarget);
}
