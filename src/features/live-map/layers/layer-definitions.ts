import type { MapLayer } from '../../../map/layer-visibility';

/** Targets and the alert rings have no switch, so that no setting can hide a threat. */
export const TRAFFIC_LAYERS = {
  labels: { id: 'labels', title: 'Labels', isVisibleByDefault: true },
  vectors: { id: 'vectors', title: 'Velocity vectors', isVisibleByDefault: true },
  trails: { id: 'trails', title: 'Trails', isVisibleByDefault: true },
  operators: { id: 'operators', title: 'Drone operators', isVisibleByDefault: true },
  rangeRings: { id: 'rangeRings', title: 'Range rings', isVisibleByDefault: true },
} satisfies Record<string, MapLayer>;
