import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import NativeMapView, { type MapViewProps as NativeMapViewProps } from 'react-native-maps';

import type { Size } from '../../core/geo/screen-geometry';
import type { MapViewProps } from '../../services/map';
import { DrawOrderProvider } from './draw-order';
import { GOOGLE_MAP_STYLES } from './google-map-styles';
import { CameraHeadingContext, IsScreenReaderEnabledContext, MarkerPressContext } from './marker';
import { BlankBaseMap } from './overlays';
import { useIsScreenReaderEnabled } from './use-is-screen-reader-enabled';
import { useNativeCamera } from './use-native-camera';
import { usePressHandlers } from './use-press-handlers';

/** Of the view's height, so that the top and bottom padding leave a viewport between them. */
const MAX_PADDING_RATIO = 0.4;

const DISABLED_FEATURES: NativeMapViewProps = {
  moveOnMarkerPress: false,
  pitchEnabled: false,
  poiClickEnabled: false,
  showsBuildings: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  showsPointsOfInterests: false,
  toolbarEnabled: false,
};

function getAppearanceProps({ mapType, themeName }: MapViewProps): NativeMapViewProps {
  if (Platform.OS === 'ios') {
    const hasImagery = mapType === 'satellite' || mapType === 'hybrid';
    return { mapType: hasImagery ? mapType : 'mutedStandard', userInterfaceStyle: themeName };
  }
  return {
    mapType,
    userInterfaceStyle: themeName,
    // Only an empty style clears the previous one.
    customMapStyle: mapType === 'standard' ? GOOGLE_MAP_STYLES[themeName] : [],
  };
}

/** Mounts the native map once its size is known, on which the altitude for a zoom depends. */
export function MapView(props: MapViewProps) {
  const { mapType, attributionInset = 0, onLoad, onPan, onPress, children } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const camera = useNativeCamera(mapRef, size, props);
  const { handleMarkerPress, handleMapPress } = usePressHandlers(onPress);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  // Padding moves the camera's center too, unless it is equal at the top and bottom.
  const padding = Math.min(attributionInset, size.height * MAX_PADDING_RATIO);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function handleMapReady(): void {
    camera.handleMapReady();
    // Apple Maps has no `onMapLoaded`.
    if (Platform.OS === 'ios') onLoad?.();
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size.height > 0 && (
        <NativeMapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          {...DISABLED_FEATURES}
          {...getAppearanceProps(props)}
          initialCamera={camera.initialNativeCamera}
          mapPadding={{ top: padding, bottom: padding, left: 0, right: 0 }}
          // MapKit ignores the camera's heading while rotation is disabled.
          rotateEnabled={Platform.OS === 'ios' && camera.isRotated}
          onMapReady={handleMapReady}
          onMapLoaded={() => onLoad?.()}
          onRegionChange={camera.handleRegionChange}
          onRegionChangeComplete={camera.handleRegionChangeComplete}
          onPanDrag={() => onPan?.()}
          onPress={handleMapPress}
        >
          <MarkerPressContext value={handleMarkerPress}>
            <CameraHeadingContext value={camera.headingDeg}>
              <IsScreenReaderEnabledContext value={isScreenReaderEnabled}>
                <DrawOrderProvider>
                  {Platform.OS === 'ios' && mapType === 'none' && <BlankBaseMap />}
                  {children}
                </DrawOrderProvider>
              </IsScreenReaderEnabledContext>
            </CameraHeadingContext>
          </MarkerPressContext>
        </NativeMapView>
      )}
    </View>
  );
}
