import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../../src/core/geo/coordinate';
import { normalizeBearingDeg } from '../../../src/core/geo/geodesy';
import type { MapViewProps } from '../../../src/services/map';
import { Text } from '../../../src/ui';
import { addTextures, applyBaseStyle, createInitialStyle } from './base-style';
import { LoadedMapContext, type LoadedMap } from './map-context';
import { createShapeBatcher } from './shape-batcher';

/** MapLibre's zoom refers to 512-point tiles, and `MapCamera.zoom` to 256-point tiles. */
const ZOOM_OFFSET = 1;

function convertToCameraOptions({ center, zoom, headingDeg }: MapCamera) {
  return { center, zoom: zoom - ZOOM_OFFSET, bearing: headingDeg };
}

function readCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
    headingDeg: normalizeBearingDeg(map.getBearing()),
  };
}

function createMap(container: HTMLElement, camera: MapCamera): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...convertToCameraOptions(camera),
    style: createInitialStyle(),
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  // Screenshots wait until no element has this attribute.
  const markBusy = () => container.toggleAttribute('data-map-busy', true);
  markBusy();
  map.on('dataloading', markBusy);
  map.on('movestart', markBusy);
  map.on('idle', () => container.removeAttribute('data-map-busy'));
  return map;
}

export function MapView({
  ref,
  mapType,
  themeName,
  attributionInset = 0,
  children,
  ...props
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<LoadedMap | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        mapRef.current?.easeTo({ ...convertToCameraOptions(camera), duration: durationMs });
      },
    }),
    [],
  );

  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (containerRef.current === null) return;
    const map = createMap(containerRef.current, getLatestProps().initialCamera);
    mapRef.current = map;
    map.on('load', () => {
      // MapLibre ignores its first resize event, which can carry the arrival of the safe area.
      map.resize();
      addTextures(map);
      setLoadedMap({ map, shapes: createShapeBatcher(map) });
      getLatestProps().onLoad?.();
    });
    map.on('move', () => getLatestProps().onCameraMove?.(readCamera(map)));
    map.on('moveend', () => getLatestProps().onCameraIdle?.(readCamera(map)));
    map.on('dragstart', () => getLatestProps().onPan?.());
    map.on('click', ({ lngLat, originalEvent }: MapMouseEvent) => {
      if (originalEvent.target !== map.getCanvas()) return;
      getLatestProps().onPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng });
    });
    // The children release their layers later in the same commit, and need a live map for that.
    return () => void setTimeout(() => map.remove());
  }, []);

  useEffect(() => {
    if (loadedMap) applyBaseStyle(loadedMap.map, { mapType, themeName });
  }, [loadedMap, mapType, themeName]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {loadedMap && <LoadedMapContext value={loadedMap}>{children}</LoadedMapContext>}
      {mapType !== 'none' && (
        <Text
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.attribution, { bottom: attributionInset }]}
        >
          © OpenStreetMap · GeoNames · OurAirports
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', left: 16, fontSize: 9, pointerEvents: 'none' },
});
