import type { AlertLevel, Target } from '../core/traffic/target';
import type { ColorName, GlyphShape } from '../ui';

/** The size of a low-priority symbol in dense traffic. */
export const REDUCED_SYMBOL_SCALE = 0.5;

export interface TargetAppearance {
  shape: GlyphShape;
  color: ColorName;
  /** Drawn as a circle for a caution and a square for a warning. */
  alertLevel: AlertLevel;
  hasEmergency: boolean;
}

export function getTargetShape({
  kind,
  category,
  trackDeg,
}: Pick<Target, 'kind' | 'category' | 'trackDeg'>): GlyphShape {
  if (kind === 'drone') return 'drone';
  if (trackDeg === null || category === 'obstacle') return 'diamond';
  return category === 'surfaceVehicle' ? 'vehicle' : 'arrow';
}

export function getTargetColor({
  isStale,
  alertLevel,
  timeToWarningS,
  exemption,
  kind,
}: Target): ColorName {
  if (isStale) return 'stale';
  if (alertLevel !== 'none') return alertLevel;
  if (timeToWarningS !== null) return 'caution';
  return exemption === 'groundTraffic' ? 'groundTraffic' : kind;
}

export function getTargetAppearance(target: Target): TargetAppearance {
  return {
    shape: getTargetShape(target),
    color: getTargetColor(target),
    alertLevel: target.alertLevel,
    hasEmergency: target.emergency !== null,
  };
}
