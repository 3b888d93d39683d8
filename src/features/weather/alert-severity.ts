import type { WeatherAlert } from '@drone-airspace/contract';

import type { ColorName } from '../../ui';

export const SEVERITY_BADGES: Record<
  WeatherAlert['severity'],
  { label: string; color: ColorName }
> = {
  extreme: { label: 'EXTREME', color: 'warning' },
  severe: { label: 'SEVERE', color: 'warning' },
  moderate: { label: 'MODERATE', color: 'caution' },
  minor: { label: 'MINOR', color: 'accent' },
  unknown: { label: 'UNRATED', color: 'textSecondary' },
};

export function isSevereAlert({ severity }: WeatherAlert): boolean {
  return severity === 'extreme' || severity === 'severe';
}
