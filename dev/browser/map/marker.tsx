import { Marker as MapLibreMarker } from 'maplibre-gl';
import { useLayoutEffect, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';

import type { MarkerProps } from '../../../src/services/map';
import { useLoadedMap } from './map-context';

function createMarker(): MapLibreMarker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new MapLibreMarker({ element, subpixelPositioning: true });
}

export function Marker({
  coordinate: { lat, lon },
  width,
  height,
  offsetX = 0,
  offsetY = 0,
  headingDeg,
  zIndex = 0,
  accessibilityLabel,
  onPress,
  children,
}: MarkerProps) {
  const { map } = useLoadedMap();
  const [marker] = useState(createMarker);

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]).setRotation(headingDeg ?? 0);
  }, [marker, lat, lon, headingDeg]);

  const alignment = headingDeg === undefined ? 'viewport' : 'map';
  useLayoutEffect(() => {
    marker.setOffset([offsetX, offsetY]).setRotationAlignment(alignment);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, offsetX, offsetY, alignment, zIndex]);

  useLayoutEffect(() => {
    marker.addTo(map);
    // MapLibre labels every marker as a button; the content below carries the real role.
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => void marker.remove();
  }, [marker, map]);

  const style: CSSProperties = {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    width,
    height,
    ...(onPress && { pointerEvents: 'auto', cursor: 'pointer' }),
  };
  const role = onPress ? 'button' : 'img';
  return createPortal(
    <div
      // As on the phone, a marker without a label is not an accessibility element.
      role={accessibilityLabel === undefined ? undefined : role}
      aria-label={accessibilityLabel}
      onClick={onPress && (() => onPress())}
      style={style}
    >
      {children}
    </div>,
    marker.getElement(),
  );
}
