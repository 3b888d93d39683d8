import { Gesture } from 'react-native-gesture-handler';

import { unprojectPoint } from '../../core/geo/projection';
import type { Point } from '../../core/geo/screen-geometry';
import type { MapViewProps } from '../../services/map';
import { findPressedMarker } from './find-pressed-marker';
import type { Radar } from './radar-context';

/** A single tap is delivered after this delay. */
const DOUBLE_TAP_TIMEOUT_MS = 250;
const MAX_DOUBLE_TAP_DISTANCE = 40;

/** The callbacks run on the JavaScript thread, which owns the camera. */
export function createRadarGesture(
  { camera, pressableMarkers }: Radar,
  { onPan, onPress }: Pick<MapViewProps, 'onPan' | 'onPress'>,
) {
  function handleTap(point: Point): void {
    const viewport = camera.state.getState();
    const marker = findPressedMarker(pressableMarkers, viewport, point);
    if (marker) marker.onPress?.();
    else onPress?.(unprojectPoint(viewport, point));
  }

  const pan = Gesture.Pan()
    .withTestId('radar-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => camera.stopFling())
    .onStart(({ numberOfPointers }) => {
      camera.startGesture();
      // The drift of a pinch does not count as a drag.
      if (numberOfPointers === 1) onPan?.();
    })
    .onChange(({ changeX, changeY }) => camera.applyPan({ x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }) => camera.endGesture({ x: velocityX, y: velocityY }));

  const pinch = Gesture.Pinch()
    .withTestId('radar-pinch')
    .runOnJS(true)
    .onStart(() => camera.startGesture())
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.applyPinch(scaleChange, { x: focalX, y: focalY }),
    )
    .onEnd(() => camera.endGesture());

  const doubleTap = Gesture.Tap()
    .withTestId('radar-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart((event) => camera.zoomInAtPoint(event));

  const tap = Gesture.Tap()
    .withTestId('radar-tap')
    .runOnJS(true)
    .onStart((event) => handleTap(event));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
