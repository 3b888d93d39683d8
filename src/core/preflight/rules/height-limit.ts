import { MAX_DRONE_HEIGHT_AGL_FT } from '../../airspace/drone-limits';
import { METERS_PER_FOOT, METERS_PER_NM } from '../../units/conversions';
import { formatLength } from '../../units/format-quantity';
import type { Finding, PreflightInput } from '../finding';

/** Both the radius around a structure and the height above its top. */
const STRUCTURE_MARGIN_FT = 400;
const STRUCTURE_RADIUS_NM = (STRUCTURE_MARGIN_FT * METERS_PER_FOOT) / METERS_PER_NM;

function describeAllowance({ site, units }: PreflightInput): string {
  const heightsAglFt = site.obstructions
    .filter(({ distanceNm }) => distanceNm <= STRUCTURE_RADIUS_NM)
    .map(({ feature }) => feature.properties.heightAglFt);
  if (heightsAglFt.length === 0) return 'Allowed only near a structure or with a waiver';
  const limit = formatLength(Math.max(...heightsAglFt) + STRUCTURE_MARGIN_FT, units);
  return `Up to ${limit} within ${formatLength(STRUCTURE_MARGIN_FT, units)} of the structure here`;
}

/** 14 CFR 107.51(b). */
export function checkHeightLimit(input: PreflightInput): Finding[] {
  const { plan, units } = input;
  if (plan.heightAglFt <= MAX_DRONE_HEIGHT_AGL_FT) return [];
  const limit = formatLength(MAX_DRONE_HEIGHT_AGL_FT, units);
  const margin = formatLength(STRUCTURE_MARGIN_FT, units);
  return [
    {
      id: 'height',
      topic: 'height',
      status: 'caution',
      title: `Above the ${limit} limit`,
      subtitle: describeAllowance(input),
      explanation: `Without a waiver, Part 107 allows more than ${limit} AGL only within ${margin} of a structure, and up to ${margin} above its top. That allowance does not raise the ceiling of an airspace authorization.`,
    },
  ];
}
