import { getFeaturePosition, type PointFeature } from '../../core/airspace/cell-index';
import type { Coordinate } from '../../core/geo/coordinate';
import { openSheet } from '../../ui';

export function openAirspaceSheet({ lat, lon }: Coordinate): void {
  openSheet({ pathname: '/airspace', params: { lat, lon } });
}

/** The position identifies the cell that has the feature. */
export function openFeatureSheet(route: 'airport' | 'obstruction', feature: PointFeature): void {
  const params = { id: feature.id, ...getFeaturePosition(feature) };
  openSheet({ pathname: `/${route}/[id]`, params });
}
