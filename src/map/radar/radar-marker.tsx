import { use, useLayoutEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { MarkerProps } from '../../services/map';
import { projectToOffset } from './camera-transform';
import { useRadar } from './radar-context';
import { InverseStylesContext, planeStyles } from './radar-plane';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Touches reach a marker through the view's tap gesture, and screen readers through these props. */
function createButtonProps(onPress: () => void): ViewProps {
  return {
    role: 'button',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: onPress,
    onAccessibilityTap: onPress,
  };
}

export function RadarMarker(props: MarkerProps) {
  const { coordinate, width, height, offsetX = 0, offsetY = 0, headingDeg, zIndex } = props;
  const { accessibilityLabel, onPress, children } = props;
  const { camera, pressableMarkers } = useRadar();
  const planeCamera = useStore(camera.state, (state) => state.planeCamera);
  const orientation = headingDeg === undefined ? 'upright' : 'northUp';
  const inverseStyle = use(InverseStylesContext)[orientation];

  useLayoutEffect(() => {
    if (props.onPress) pressableMarkers.add(props);
    return () => void pressableMarkers.delete(props);
  }, [pressableMarkers, props]);

  const { x, y } = projectToOffset(planeCamera, coordinate);
  const positionStyle = { zIndex, transform: [{ translateX: x }, { translateY: y }] };
  const contentStyle = {
    width,
    height,
    marginLeft: offsetX - width / 2,
    marginTop: offsetY - height / 2,
    transform: [{ rotate: `${headingDeg ?? 0}deg` }],
  };
  const isAccessible = accessibilityLabel !== undefined;

  return (
    <View style={[planeStyles.layer, positionStyle]}>
      {/* Reanimated leaves the values of a detached style on its view. */}
      <Animated.View key={orientation} style={[planeStyles.layer, inverseStyle]}>
        <View
          accessible={isAccessible}
          role={isAccessible ? 'img' : undefined}
          aria-hidden={!isAccessible}
          aria-label={accessibilityLabel}
          {...(isAccessible && onPress && createButtonProps(onPress))}
          style={[styles.content, contentStyle]}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'box-only' },
});
