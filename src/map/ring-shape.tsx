import { memo } from 'react';

import type { Coordinate } from '../core/geo/coordinate';
import { computeCircle } from '../core/geo/geodesy';
import { applyOpacity, useTheme } from '../ui';
import { useMapComponents } from './map-context';
import { LINE_Z_INDEX } from './z-index';

const RING_STYLES = {
  warning: { color: 'warning', opacity: 1, width: 1.5 },
  caution: { color: 'caution', opacity: 0.85, width: 1.5 },
  range: { color: 'textSecondary', opacity: 0.3, width: 1 },
} as const;

/** `lat` and `lon` are those of the center. */
interface RingShapeProps extends Coordinate {
  kind: keyof typeof RING_STYLES;
  radiusNm: number;
}

export const RingShape = memo(function RingShape({ kind, lat, lon, radiusNm }: RingShapeProps) {
  const { Polygon, Polyline } = useMapComponents();
  const { colors } = useTheme();
  const { color, opacity, width } = RING_STYLES[kind];
  const coordinates = computeCircle({ lat, lon }, radiusNm);
  return (
    <>
      {kind === 'warning' && (
        <Polygon coordinates={coordinates} fillColor={applyOpacity(colors[color], 0.07)} />
      )}
      <Polyline
        coordinates={coordinates}
        color={applyOpacity(colors[color], opacity)}
        width={width}
        zIndex={LINE_Z_INDEX.ring}
      />
    </>
  );
});
