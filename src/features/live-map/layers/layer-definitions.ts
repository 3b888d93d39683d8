import type { MapLayer } from '../../../map/layer-visibility';

/** Targets and the alert rings have no switch, so that no setting can hide a threat. */
export const TRAFFIC_LAYERS = {
  labels: { id: 'labels', title: 'Labels' },
  vectors: { id: 'vectors', title: 'Velocity vectors' },
  trails: { id: 'trails', title: 'Trails' },
  operators: { id: 'operators', title: 'Drone operators' },
  rangeRings: { id: 'rangeRings', title: 'Range rings' },
} satisfies Record<string, MapLayer>;
