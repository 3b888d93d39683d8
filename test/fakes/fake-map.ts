import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { MapCamera } from '../../src/core/geo/coordinate';
import type { MapComponents, MapViewProps, MarkerProps } from '../../src/services/map';

interface FakeMap extends MapComponents {
  /** The argument of each `moveCamera` call. */
  cameraMoves: MapCamera[];
  /** Maps that mount after this call never run `onLoad`. */
  preventLoading: () => void;
  allowLoading: () => void;
}

/** The host component of React Native's View, named so that Node tests load no React Native. */
const HOST_VIEW = 'View';

function Marker(props: MarkerProps) {
  const buttonProps = props.onPress && { accessible: true, role: 'button' };
  return createElement(HOST_VIEW, { ...props, ...buttonProps, testID: 'map-marker' });
}

/**
 * Renders each map element as a view that keeps its props, with the test ID `map-view`,
 * `map-marker`, `map-polyline`, `map-polygon`, `map-tile-overlay` or `map-pattern-overlay`.
 */
export function createFakeMap(): FakeMap {
  const cameraMoves: MapCamera[] = [];
  let canLoad = true;

  function MapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        cameraMoves.push(camera);
        props.onCameraMove?.(camera);
        props.onCameraIdle?.(camera);
      },
    }));
    const reportLoad = useEffectEvent(() => props.onLoad?.());
    useEffect(() => {
      if (canLoad) reportLoad();
    }, []);
    return createElement(HOST_VIEW, { ...props, testID: 'map-view' });
  }

  return {
    MapView,
    Marker,
    Polyline: (props) => createElement(HOST_VIEW, { ...props, testID: 'map-polyline' }),
    Polygon: (props) => createElement(HOST_VIEW, { ...props, testID: 'map-polygon' }),
    TileOverlay: (props) => createElement(HOST_VIEW, { ...props, testID: 'map-tile-overlay' }),
    PatternOverlay: (props) =>
      createElement(HOST_VIEW, { ...props, testID: 'map-pattern-overlay' }),
    cameraMoves,
    preventLoading() {
      canLoad = false;
    },
    allowLoading() {
      canLoad = true;
    },
  };
}
