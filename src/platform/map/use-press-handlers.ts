import { useCallback, useEffect, useRef } from 'react';
import type { LatLng } from 'react-native-maps';

import type { MapViewProps } from '../../services/map';
import { convertToCoordinate } from './lat-lng';
import type { PressedMarker } from './marker';

/** Apple Maps also reports a marker press as a map press, once it has ruled out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 600;

/** Delivers each press once: to the marker if it has a handler, and otherwise to the map. */
export function usePressHandlers(onPress: MapViewProps['onPress']) {
  const lastMarkerPressAtMsRef = useRef(-Infinity);
  // A new `handleMarkerPress` would render every marker.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  }, [onPress]);

  const handleMarkerPress = useCallback((marker: PressedMarker) => {
    lastMarkerPressAtMsRef.current = performance.now();
    if (marker.onPress) marker.onPress();
    else onPressRef.current?.(marker.coordinate);
  }, []);

  const handleMapPress = useCallback((event: { nativeEvent: { coordinate: LatLng } }) => {
    if (performance.now() - lastMarkerPressAtMsRef.current < DUPLICATE_PRESS_WINDOW_MS) return;
    onPressRef.current?.(convertToCoordinate(event.nativeEvent.coordinate));
  }, []);

  return { handleMarkerPress, handleMapPress };
}
