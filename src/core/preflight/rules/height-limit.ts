import { formatLength } from '../../units/format-quantity';
import type { Finding, PreflightInput } from '../finding';

const MAX_HEIGHT_AGL_FT = 400;

/** 14 CFR 107.51(b). */
export function checkHeightLimit({ plan, units }: PreflightInput): Finding[] {
  if (plan.heightAglFt <= MAX_HEIGHT_AGL_FT) return [];
  const limit = formatLength(MAX_HEIGHT_AGL_FT, units);
  return [
    {
      id: 'height',
      topic: 'height',
      status: 'caution',
      title: `Above the ${limit} limit`,
      subtitle: 'Allowed only near a structure or with a waiver',
      explanation: `Without a waiver, Part 107 allows more than ${limit} AGL only within ${limit} of a structure, and up to ${limit} above its top. That allowance does not raise the ceiling of an airspace authorization.`,
    },
  ];
}
