import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from '../../services/map';
import { useTheme } from '../../ui';
import { createRadar, RadarContext } from './radar-context';
import { createRadarGesture } from './radar-gesture';
import { RadarGrid } from './radar-grid';
import { RadarPlane } from './radar-plane';
import { ShapeCanvas, ShapePaths } from './shape-canvas';

export function RadarView({
  ref,
  initialCamera,
  onPan,
  onPress,
  children,
  ...props
}: MapViewProps) {
  const backgroundColor = useTheme().colors.background;
  // The window's size stands in for the view's until the first layout.
  const { width, height } = useWindowDimensions();
  const [radar] = useState(() => createRadar({ camera: initialCamera, width, height }));
  const gesture = useMemo(
    () => createRadarGesture(radar, { onPan, onPress }),
    [radar, onPan, onPress],
  );
  const getLatestProps = useEffectEvent(() => props);

  useImperativeHandle(ref, () => ({ moveCamera: radar.camera.moveCamera }), [radar]);

  useLayoutEffect(
    () =>
      radar.camera.state.subscribe(({ camera, motion }) => {
        if (motion === 'idle') getLatestProps().onCameraIdle?.(camera);
        else getLatestProps().onCameraMove?.(camera);
      }),
    [radar],
  );

  useEffect(() => {
    getLatestProps().onLoad?.();
    return radar.camera.cancelAnimation;
  }, [radar]);

  return (
    <RadarContext value={radar}>
      <GestureDetector gesture={gesture}>
        <View
          testID="radar-view"
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.view, { backgroundColor }]}
          onLayout={(event) => radar.camera.resizeView(event.nativeEvent.layout)}
        >
          <RadarPlane>
            <ShapeCanvas>
              <RadarGrid />
              <ShapePaths store={radar.chartShapes} />
            </ShapeCanvas>
            <ShapeCanvas>
              <ShapePaths store={radar.trafficShapes} />
            </ShapeCanvas>
            {children}
          </RadarPlane>
        </View>
      </GestureDetector>
    </RadarContext>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden' },
});
