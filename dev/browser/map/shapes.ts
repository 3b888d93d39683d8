import type { Feature, Geometry, Position } from 'geojson';
import { useEffect } from 'react';

import type { Coordinate } from '../../../src/core/geo/coordinate';
import type { PolygonProps, PolylineProps } from '../../../src/services/map';
import { useLoadedMap } from './map-context';

const POLYGON_Z_INDEX = Number.MIN_SAFE_INTEGER;

function convertToPositions(coordinates: readonly Coordinate[]): Position[] {
  return coordinates.map(({ lon, lat }) => [lon, lat]);
}

function createFeature(geometry: Geometry, color: string): Feature {
  return { type: 'Feature', geometry, properties: { color } };
}

export function Polyline({ coordinates, color, width, dashPattern, zIndex = 0 }: PolylineProps) {
  const { shapes } = useLoadedMap();
  const [dashLength, gapLength] = dashPattern ?? [0, 0];
  useEffect(() => {
    const isDashed = gapLength > 0;
    return shapes.addShape(
      createFeature({ type: 'LineString', coordinates: convertToPositions(coordinates) }, color),
      {
        type: 'line',
        layout: { 'line-cap': isDashed ? 'butt' : 'round', 'line-join': 'round' },
        paint: {
          'line-color': ['get', 'color'],
          'line-width': width,
          // MapLibre measures dashes in line widths.
          ...(isDashed && { 'line-dasharray': [dashLength / width, gapLength / width] }),
        },
      },
      zIndex,
    );
  }, [shapes, coordinates, color, width, dashLength, gapLength, zIndex]);
  return null;
}

export function Polygon({ coordinates, holes, fillColor }: PolygonProps) {
  const { shapes } = useLoadedMap();
  useEffect(() => {
    const rings = [coordinates, ...(holes ?? [])].map(convertToPositions);
    return shapes.addShape(
      createFeature({ type: 'Polygon', coordinates: rings }, fillColor),
      { type: 'fill', paint: { 'fill-color': ['get', 'color'], 'fill-antialias': false } },
      POLYGON_Z_INDEX,
    );
  }, [shapes, coordinates, holes, fillColor]);
  return null;
}
