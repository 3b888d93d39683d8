import {
  isTfrActive,
  type AirspaceFeature,
  type AirspaceProperties,
  type AirspaceType,
  type TfrDocument,
  type TfrFeature,
} from '@drone-airspace/contract';

import { getAreaBounds } from './area-index';
import type { AreaGeometry } from './feature-geometry';
import { createSpatialIndex, type SpatialIndex } from './spatial-index';

/** A TFR area that has a shape. */
export interface TfrVolume extends TfrFeature {
  geometry: AreaGeometry;
}

/** A shape with a floor and a ceiling. */
export type Volume = AirspaceFeature | TfrVolume;
export type VolumeType = AirspaceType | 'tfr';

/** Most restrictive first. Where classes overlap, the earlier one applies (14 CFR 71.9). */
export const TYPE_PRECEDENCE: Record<VolumeType, number> = {
  prohibited: 0,
  tfr: 1,
  flightRestrictedZone: 2,
  nationalSecurity: 3,
  restricted: 4,
  classB: 5,
  classC: 6,
  classD: 7,
  stadium: 8,
  specialFlightRules: 9,
  danger: 10,
  warning: 11,
  militaryOperations: 12,
  alert: 13,
  classE: 14,
};

export function isTfr(feature: AirspaceFeature | TfrFeature): feature is TfrFeature {
  return 'notamId' in feature.properties;
}

export function getVolumeType(feature: AirspaceFeature | TfrFeature): VolumeType {
  return isTfr(feature) ? 'tfr' : feature.properties.type;
}

export function isClassAirspace(volume: Volume): boolean {
  return getVolumeType(volume).startsWith('class');
}

/** Of Class E, only an airport's surface area needs authorization (14 CFR 107.41). */
export function requiresAuthorization({ type, classESubtype, floor }: AirspaceProperties): boolean {
  if (type !== 'classE') return type.startsWith('class');
  // Without a subtype, a volume that starts at the surface can be a surface area.
  return classESubtype === null ? floor.reference === 'surface' : classESubtype === 'E2';
}

/** Sorts the most restrictive volume first. */
export function comparePrecedence(first: Volume, second: Volume): number {
  return TYPE_PRECEDENCE[getVolumeType(first)] - TYPE_PRECEDENCE[getVolumeType(second)];
}

export function createTfrIndex(document: TfrDocument | null): SpatialIndex<TfrVolume> {
  const index = createSpatialIndex(({ geometry }: TfrVolume) => getAreaBounds(geometry));
  index.addItems(document?.features.filter((tfr): tfr is TfrVolume => tfr.geometry !== null) ?? []);
  return index;
}

export function filterActiveTfrs<Tfr extends TfrFeature>(
  tfrs: readonly Tfr[],
  epochMs: number,
): Tfr[] {
  return tfrs.filter((tfr) => isTfrActive(tfr.properties.schedules, epochMs));
}

/** Returns the ID that all parts of a volume share when it is clipped to cells. */
export function getVolumeId(volume: Volume): string {
  return isTfr(volume) ? volume.id : volume.properties.airspaceId;
}
