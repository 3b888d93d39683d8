import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../providers/app-context';
import { useSettings } from '../providers/use-runtime-state';
import type { MapViewHandle, MapViewProps } from '../services/map';
import { useTheme } from '../ui';
import { MapContext, type MapControl } from './map-context';
import { createMapStore } from './map-store';
import { getMapStyleOption } from './map-style-options';

interface BaseMapProps extends Pick<
  MapViewProps,
  'initialCamera' | 'attributionInset' | 'onPan' | 'onPress'
> {
  /** Layers, which draw with `useMapComponents()`. */
  children?: ReactNode;
  /** Plain views over the map. They can use the map's hooks too. */
  overlay?: ReactNode;
}

/** A map in the user's style and theme, which fills its parent. */
export function BaseMap({ children, overlay, ...mapViewProps }: BaseMapProps) {
  const components = useServices().map;
  const { name: themeName, colors } = useTheme();
  const { mapType } = getMapStyleOption(useSettings((settings) => settings.mapStyle));
  const mapViewRef = useRef<MapViewHandle>(null);

  // The window's size stands in for the view's until the first layout.
  const { width, height } = useWindowDimensions();
  const [store] = useState(() =>
    createMapStore({ camera: mapViewProps.initialCamera, width, height }),
  );

  const contextValue = useMemo(() => {
    const control: MapControl = {
      state: store.state,
      moveCamera: (camera, durationMs) => mapViewRef.current?.moveCamera(camera, durationMs),
    };
    return { components, control };
  }, [components, store]);

  return (
    <MapContext value={contextValue}>
      <View
        style={[styles.container, { backgroundColor: colors.background }]}
        onLayout={(event) => store.handleResize(event.nativeEvent.layout)}
      >
        <components.MapView
          ref={mapViewRef}
          mapType={mapType}
          themeName={themeName}
          onCameraMove={store.handleCameraMove}
          onCameraIdle={store.handleCameraIdle}
          {...mapViewProps}
        >
          {children}
        </components.MapView>
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>
      </View>
    </MapContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none' },
});
