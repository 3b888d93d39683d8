import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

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

/** Returns the route's `lat` and `lon`, or null when a link has invalid ones. */
export function usePositionParams(): Coordinate | null {
  const params = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const lat = Number.parseFloat(params.lat ?? '');
  const lon = Number.parseFloat(params.lon ?? '');
  return useMemo(
    () => (Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null),
    [lat, lon],
  );
}
