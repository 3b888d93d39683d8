import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MapCamera } from '../../core/geo/coordinate';
import { computeCameraTransform } from './camera-transform';
import { buildPathData } from './path-data';
import { useRadar } from './radar-context';
import { createTransformStyle } from './radar-plane';
import { addMargin, CANVAS_MARGIN, computeClipSide } from './render-cameras';
import type { Shape, ShapeStore } from './shape-store';

/** A canvas slightly larger than the view. `children` are SVG elements projected for `pathCamera`. */
export function ShapeCanvas({ children }: { children: ReactNode }) {
  const { planeCamera, pathCamera, canvasCamera, width, height } = useStore(
    useRadar().camera.state,
    useShallow((state) => ({
      planeCamera: state.planeCamera,
      pathCamera: state.pathCamera,
      canvasCamera: state.canvasCamera,
      ...addMargin(state, CANVAS_MARGIN),
    })),
  );
  const canvasStyle = createTransformStyle(computeCameraTransform(canvasCamera, planeCamera));
  const { x, y, rotationDeg, scale } = computeCameraTransform(pathCamera, canvasCamera);
  const pathTransform = `translate(${x + width / 2} ${y + height / 2}) rotate(${rotationDeg}) scale(${scale})`;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, canvasStyle]}>
      <Svg width={width} height={height} style={styles.canvas}>
        <G transform={pathTransform}>{children}</G>
      </Svg>
    </View>
  );
}

interface ShapePathProps {
  shape: Shape;
  camera: MapCamera;
  clipSide: number;
}

/** A layer can render again with equal coordinates in a new array. */
const MemoizedPath = memo(Path);

const ShapePath = memo(function ShapePath({ shape, camera, clipSide }: ShapePathProps) {
  const pathData = buildPathData(shape, camera, clipSide);
  if (pathData === '') return null;
  return <MemoizedPath d={pathData} fill="none" strokeLinejoin="round" {...shape.style} />;
});

export const ShapePaths = memo(function ShapePaths({ store }: { store: ShapeStore }) {
  const { state } = useRadar().camera;
  const camera = useStore(state, ({ pathCamera }) => pathCamera);
  const clipSide = useStore(state, computeClipSide);
  return [...useStore(store.state).shapesById]
    .sort((first, second) => first[1].zIndex - second[1].zIndex)
    .map(([id, shape]) => <ShapePath key={id} shape={shape} camera={camera} clipSide={clipSide} />);
});

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  canvas: { position: 'absolute', left: -CANVAS_MARGIN, top: -CANVAS_MARGIN },
});
