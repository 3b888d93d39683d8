import type { VolumeType } from '../volume';

export type AirspaceLayerId =
  | 'classB'
  | 'classC'
  | 'classD'
  | 'classE'
  | 'tfrs'
  | 'restrictedAreas'
  | 'specialUse'
  | 'nationalSecurity'
  | 'stadiums'
  | 'facilityMap'
  | 'obstructions'
  | 'airports';

/** A layer without an entry is visible. */
export type LayerVisibility = Partial<Record<AirspaceLayerId, boolean>>;

/** The layer of each type, and the zoom from which it is drawn. */
export const VOLUME_LAYERS: Record<VolumeType, { layerId: AirspaceLayerId; minZoom: number }> = {
  classB: { layerId: 'classB', minZoom: 0 },
  classC: { layerId: 'classC', minZoom: 0 },
  classD: { layerId: 'classD', minZoom: 0 },
  classE: { layerId: 'classE', minZoom: 9 },
  tfr: { layerId: 'tfrs', minZoom: 0 },
  prohibited: { layerId: 'restrictedAreas', minZoom: 0 },
  restricted: { layerId: 'restrictedAreas', minZoom: 0 },
  flightRestrictedZone: { layerId: 'restrictedAreas', minZoom: 0 },
  specialFlightRules: { layerId: 'specialUse', minZoom: 0 },
  militaryOperations: { layerId: 'specialUse', minZoom: 0 },
  warning: { layerId: 'specialUse', minZoom: 0 },
  alert: { layerId: 'specialUse', minZoom: 0 },
  danger: { layerId: 'specialUse', minZoom: 0 },
  nationalSecurity: { layerId: 'nationalSecurity', minZoom: 9 },
  stadium: { layerId: 'stadiums', minZoom: 9 },
};
