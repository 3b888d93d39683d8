import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker as NativeMarker, type MapMarker } from 'react-native-maps';

import type { MarkerProps } from '../../services/map';
import { convertToLatLng } from './lat-lng';

export type PressedMarker = Pick<MarkerProps, 'coordinate' | 'onPress'>;

export const CameraHeadingContext = createContext(0);
export const IsScreenReaderEnabledContext = createContext(false);
export const MarkerPressContext = createContext<(marker: PressedMarker) => void>(() => undefined);

function useCommonMarkerProps({ coordinate, zIndex, onPress }: MarkerProps) {
  const handleMarkerPress = use(MarkerPressContext);
  return {
    coordinate: convertToLatLng(coordinate),
    zIndex,
    stopPropagation: true,
    onPress: () => handleMarkerPress({ coordinate, onPress }),
  };
}

/** Apple Maps cannot rotate a marker. Only this component renders when the camera turns. */
function RotatedContent({ headingDeg, children }: { headingDeg: number; children: ReactNode }) {
  const rotate = `${headingDeg - use(CameraHeadingContext)}deg`;
  return <View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>{children}</View>;
}

function AppleMarker(props: MarkerProps) {
  const {
    width,
    height,
    offsetX = 0,
    offsetY = 0,
    headingDeg,
    accessibilityLabel,
    children,
  } = props;
  const commonProps = useCommonMarkerProps(props);

  return (
    <NativeMarker
      {...commonProps}
      centerOffset={{ x: offsetX, y: offsetY }}
      // The patch of react-native-maps passes these three to the view that VoiceOver reads.
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={props.onPress ? 'button' : 'none'}
    >
      <View collapsable={false} style={{ width, height }}>
        {headingDeg === undefined ? (
          children
        ) : (
          <RotatedContent headingDeg={headingDeg}>{children}</RotatedContent>
        )}
      </View>
    </NativeMarker>
  );
}

/** Along one axis, extends the bitmap to the coordinate, because the anchor must lie within it. */
function computeBitmapAxis(contentLength: number, offset = 0) {
  const contentStart = offset - contentLength / 2;
  const anchorPosition = Math.max(0, -contentStart);
  const length = anchorPosition + Math.max(0, contentStart + contentLength);
  return { length, anchor: anchorPosition / length, contentInset: Math.max(0, contentStart) };
}

function GoogleMarker(props: MarkerProps) {
  const { width, height, offsetX, offsetY, headingDeg, contentKey, zIndex, children } = props;
  const commonProps = useCommonMarkerProps(props);
  const isScreenReaderEnabled = use(IsScreenReaderEnabledContext);
  const markerRef = useRef<MapMarker>(null);
  const xAxis = computeBitmapAxis(width, offsetX);
  const yAxis = computeBitmapAxis(height, offsetY);

  // Tracking view changes would rasterize every marker each 40 ms.
  useEffect(() => {
    markerRef.current?.redraw();
  }, [contentKey, zIndex, xAxis.contentInset, yAxis.contentInset]);

  return (
    <NativeMarker
      // The view manager reads `zIndex` only at mount.
      key={zIndex}
      ref={markerRef}
      {...commonProps}
      anchor={{ x: xAxis.anchor, y: yAxis.anchor }}
      flat={headingDeg !== undefined}
      rotation={headingDeg ?? 0}
      // TalkBack reads only the title, which a press also shows in an info window.
      title={isScreenReaderEnabled ? props.accessibilityLabel : undefined}
      tracksViewChanges={false}
    >
      <View collapsable={false} style={{ width: xAxis.length, height: yAxis.length }}>
        <View style={{ left: xAxis.contentInset, top: yAxis.contentInset, width, height }}>
          {children}
        </View>
      </View>
    </NativeMarker>
  );
}

export const Marker = Platform.OS === 'ios' ? AppleMarker : GoogleMarker;
