import { getVolumeType, type Volume, type VolumeType } from '../../core/airspace/volume';
import type { ColorName } from '../../ui';

export interface VolumeStyle {
  color: ColorName;
  strokeWidth: number;
  strokeOpacity: number;
  dashPattern?: readonly [number, number];
  fillOpacity: number;
}

const OUTLINE = { strokeWidth: 1.25, strokeOpacity: 0.8, fillOpacity: 0 };
const SOLID = { ...OUTLINE, strokeWidth: 1.75, strokeOpacity: 0.62 };
/** Neighboring shelves share their borders, so most of these lines are drawn twice. */
const SHELF = { strokeWidth: 1.25, strokeOpacity: 0.36 };
const DASHED = { ...OUTLINE, dashPattern: [6, 5] } as const;
const RESTRICTION = { ...OUTLINE, color: 'restriction', fillOpacity: 0.12 } as const;
const SPECIAL_USE = {
  ...OUTLINE,
  color: 'airspaceMagenta',
  strokeWidth: 1,
  strokeOpacity: 0.6,
  fillOpacity: 0.06,
} as const;

/** Follows the sectional chart, at opacities that keep airspace quieter than traffic. */
export const VOLUME_STYLES: Record<VolumeType | 'surfaceClassE', VolumeStyle> = {
  classB: { ...SOLID, color: 'airspaceBlue' },
  classC: { ...SOLID, color: 'airspaceMagenta' },
  classD: { ...DASHED, color: 'airspaceBlue' },
  surfaceClassE: { ...DASHED, color: 'airspaceMagenta' },
  classE: { ...OUTLINE, color: 'airspaceMagenta', strokeWidth: 4, strokeOpacity: 0.09 },
  tfr: { ...RESTRICTION, strokeWidth: 2, fillOpacity: 0.2 },
  prohibited: RESTRICTION,
  restricted: RESTRICTION,
  flightRestrictedZone: RESTRICTION,
  nationalSecurity: { ...RESTRICTION, dashPattern: [3, 3], fillOpacity: 0.2 },
  stadium: { ...DASHED, color: 'restriction', strokeOpacity: 0.5, dashPattern: [2, 5] },
  militaryOperations: SPECIAL_USE,
  alert: SPECIAL_USE,
  warning: SPECIAL_USE,
  danger: SPECIAL_USE,
  specialFlightRules: SPECIAL_USE,
};

export function getVolumeStyle(volume: Volume): VolumeStyle {
  const type = getVolumeType(volume);
  const startsAtSurface = volume.properties.floor.reference === 'surface';
  if (type === 'classE' && startsAtSurface) return VOLUME_STYLES.surfaceClassE;
  const isShelf = (type === 'classB' || type === 'classC') && !startsAtSurface;
  return isShelf ? { ...VOLUME_STYLES[type], ...SHELF } : VOLUME_STYLES[type];
}
