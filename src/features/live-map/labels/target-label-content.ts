import {
  formatSignedRelativeAltitude,
  getVerticalTrend,
} from '../../../core/descriptions/target-altitude';
import { getTargetName } from '../../../core/descriptions/target-identity';
import type { Target } from '../../../core/traffic/target';
import { formatDuration } from '../../../core/units/format-time';
import type { Units } from '../../../core/units/units';
import type { LabelContent } from '../../../map/label-content';
import { getTargetColor } from '../../../map/target-appearance';

export interface TargetLabelFormat {
  nowMs: number;
  units: Units;
  /** A short label omits the name, unless the target has no value or no symbol. */
  isShort: boolean;
}

function getLabelValue(target: Target, { nowMs, units }: TargetLabelFormat): string | null {
  if (target.isStale) return `${formatDuration(nowMs - target.lastSeenAtMs)} ago`;
  if (target.exemption === 'ownshipDuplicate') return null;
  return target.exemption === 'groundTraffic' ? 'GND' : formatSignedRelativeAltitude(target, units);
}

export function getTargetLabelContent(target: Target, format: TargetLabelFormat): LabelContent {
  const value = getLabelValue(target, format);
  const isNameOmitted = format.isShort && value !== null && target.position !== null;
  return {
    name: isNameOmitted ? null : getTargetName(target),
    value,
    trend: value === null ? null : getVerticalTrend(target),
    color: getTargetColor(target),
  };
}
