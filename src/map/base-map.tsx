import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapStyle } from '../core/settings/settings';
import { useServices } from '../providers/app-context';
import { useSettings } from '../providers/use-runtime-state';
import type { MapViewHandle, MapViewProps } from '../services/map';
import { ThemeContext, THEMES, useTheme } from '../ui';
import { createFixedLabelStore } from './fixed-label-store';
import { MapContext, type MapControl } from './map-context';
import { createMapStore } from './map-store';
import { OfflineBaseLayers } from './offline/offline-base-layers';
import { useMapType } from './offline/use-map-type';
import { NativeMapProbe } from './radar/native-map-probe';
import { RADAR_COMPONENTS } from './radar/radar-components';
import { RadarFooter } from './radar/radar-footer';
import { useRadarFallback } from './radar/use-radar-fallback';

interface BaseMapProps extends Pick<
  MapViewProps,
  'initialCamera' | 'attributionInset' | 'onPan' | 'onPress'
> {
  /** Replaces the user's style. */
  mapStyle?: MapStyle;
  /** Layers, which draw with `useMapComponents()`. */
  children?: ReactNode;
  /** Plain views over the map. They can use the map's hooks too. */
  overlay?: ReactNode;
}

/** A map in the user's style and theme, which fills its parent. */
export function BaseMap({
  mapStyle: fixedStyle,
  children,
  overlay,
  ...mapViewProps
}: BaseMapProps) {
  const nativeComponents = useServices().map;
  const { name: themeName, colors } = useTheme();
  const mapStyle = useSettings((settings) => fixedStyle ?? settings.mapStyle);
  const mapType = useMapType(mapStyle);
  const { isFallback, isTimeoutRunning, handleNativeLoad } = useRadarFallback(mapStyle !== 'radar');
  const isRadar = mapStyle === 'radar' || isFallback;
  const components = isRadar ? RADAR_COMPONENTS : nativeComponents;
  const hasImagery = !isRadar && (mapType === 'satellite' || mapType === 'hybrid');
  // Imagery is dark in either theme.
  const layerTheme = THEMES[hasImagery ? 'dark' : themeName];
  const mapViewRef = useRef<MapViewHandle>(null);

  // The window's size stands in for the view's until the first layout.
  const { width, height } = useWindowDimensions();
  const [store] = useState(() =>
    createMapStore({ camera: mapViewProps.initialCamera, width, height }),
  );
  const [fixedLabels] = useState(createFixedLabelStore);

  const contextValue = useMemo(() => {
    const control: MapControl = {
      state: store.state,
      // Android reports no load during an animation, which would cause a needless fallback.
      moveCamera: (camera, durationMs) =>
        mapViewRef.current?.moveCamera(camera, isTimeoutRunning ? 0 : durationMs),
    };
    return { components, control, fixedLabels, hasImagery };
  }, [components, fixedLabels, hasImagery, store, isTimeoutRunning]);

  // A view reads `initialCamera` only at mount, so one that replaces another continues its camera.
  const viewProps = {
    mapType,
    themeName,
    initialCamera: store.state.getState().liveViewport.camera,
  };

  return (
    <MapContext value={contextValue}>
      <View
        style={[styles.container, { backgroundColor: colors.background }]}
        onLayout={(event) => store.handleResize(event.nativeEvent.layout)}
      >
        {isFallback && <NativeMapProbe {...viewProps} onLoad={handleNativeLoad} />}
        <ThemeContext value={layerTheme}>
          <components.MapView
            ref={mapViewRef}
            onLoad={isRadar ? undefined : handleNativeLoad}
            onCameraMove={store.handleCameraMove}
            onCameraIdle={store.handleCameraIdle}
            {...mapViewProps}
            {...viewProps}
          >
            {mapType === 'none' && !isRadar && <OfflineBaseLayers />}
            {children}
          </components.MapView>
        </ThemeContext>
        {isRadar && (
          <RadarFooter bottomInset={mapViewProps.attributionInset} isFallback={isFallback} />
        )}
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>
      </View>
    </MapContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none' },
});
