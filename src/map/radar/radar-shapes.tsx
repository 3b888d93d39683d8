import { memo, useId, useLayoutEffect } from 'react';

import type { PolygonProps, PolylineProps } from '../../services/map';
import { LINE_Z_INDEX } from '../z-index';
import { useRadar } from './radar-context';
import type { Shape } from './shape-store';

/** Drawing order below the polylines, which start at 0. */
export const FILL_Z_INDEX = { scope: -2, polygon: -1 } as const;

/** Registers the shape with a canvas. Layers mix shapes with views, which an `Svg` cannot hold. */
export function RadarShape(shape: Shape) {
  const { chartShapes, trafficShapes } = useRadar();
  const store = shape.zIndex > LINE_Z_INDEX.ring ? trafficShapes : chartShapes;
  const id = useId();
  useLayoutEffect(() => store.setShape(id, shape), [store, id, shape]);
  useLayoutEffect(() => () => store.removeShape(id), [store, id]);
  return null;
}

export const RadarPolyline = memo(function RadarPolyline(props: PolylineProps) {
  const { coordinates, color, width, dashPattern, zIndex = 0 } = props;
  const style: Shape['style'] = {
    stroke: color,
    strokeWidth: width,
    strokeDasharray: dashPattern,
    strokeLinecap: dashPattern ? 'butt' : 'round',
  };
  return <RadarShape kind="lines" parts={[coordinates]} zIndex={zIndex} style={style} />;
});

export const RadarPolygon = memo(function RadarPolygon(props: PolygonProps) {
  const { coordinates, holes = [], fillColor } = props;
  return (
    <RadarShape
      kind="polygon"
      parts={[coordinates, ...holes]}
      zIndex={FILL_Z_INDEX.polygon}
      style={{ fill: fillColor, fillRule: 'evenodd' }}
    />
  );
});
