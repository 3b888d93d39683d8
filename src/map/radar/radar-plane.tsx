import { createContext, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { computeCameraTransform, type CameraTransform } from './camera-transform';
import { useRadar } from './radar-context';

const IDENTITY_TRANSFORM: CameraTransform = { x: 0, y: 0, rotationDeg: 0, scale: 1 };

/** Styles that all markers share, so that a zoom or a turn renders none of them. */
export const InverseStylesContext = createContext<{
  /** Cancels the plane's scale. */
  northUp?: AnimatedStyle<ViewStyle>;
  /** Cancels the plane's scale and rotation. */
  upright?: AnimatedStyle<ViewStyle>;
}>({});

export function createTransformStyle({ x, y, rotationDeg, scale }: CameraTransform) {
  'worklet';
  return {
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }, { scale }],
  };
}

/** Moves `children`, which are positioned for `planeCamera`, with the camera. */
export function RadarPlane({ children }: { children: ReactNode }) {
  const { state } = useRadar().camera;
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  // Separate values, so that a pan leaves the markers' styles unchanged.
  const inverseScale = useSharedValue(1);
  const inverseRotationDeg = useSharedValue(0);

  useLayoutEffect(() => {
    function updateTransform(): void {
      const { planeCamera, camera } = state.getState();
      const nextTransform = computeCameraTransform(planeCamera, camera);
      transform.set(nextTransform);
      inverseScale.set(1 / nextTransform.scale);
      inverseRotationDeg.set(-nextTransform.rotationDeg);
    }
    updateTransform();
    return state.subscribe(updateTransform);
  }, [state, transform, inverseScale, inverseRotationDeg]);

  const planeStyle = useAnimatedStyle(() => createTransformStyle(transform.get()));
  const northUp = useAnimatedStyle(() => ({ transform: [{ scale: inverseScale.get() }] }));
  const upright = useAnimatedStyle(() => ({
    transform: [{ scale: inverseScale.get() }, { rotate: `${inverseRotationDeg.get()}deg` }],
  }));
  const inverseStyles = useMemo(() => ({ northUp, upright }), [northUp, upright]);

  return (
    <Animated.View style={[planeStyles.layer, planeStyle]}>
      <InverseStylesContext value={inverseStyles}>{children}</InverseStylesContext>
    </Animated.View>
  );
}

export const planeStyles = StyleSheet.create({
  // Transformed views share one frame, and so one transform origin. The plane's scale would
  // magnify any difference in their rounding to pixels.
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
});
