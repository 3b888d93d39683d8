import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Rect } from '../../../core/geo/screen-geometry';
import { formatSelectionSize, type Corner } from '../../../core/offline/area-selection';
import { useMapState } from '../../../map/map-context';
import { applyOpacity, createAdjustableProps, MIN_TOUCH_SIZE, Text, useTheme } from '../../../ui';
import { SIZE_LABEL_SPACE } from './use-add-area-layout';
import type { SelectionControl } from './use-area-selection';

const SHADE_COLORS = { dark: 'background', light: 'border' } as const;
/** The map's attribution is under the shade, and must stay legible. */
const SHADE_OPACITY = 0.42;
const LABEL_ROW_WIDTH = 240;
const ACCESSIBILITY_ZOOM_STEP = 0.25;
const CORNERS: readonly Corner[] = [
  { xEdge: 'left', yEdge: 'top' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
];

interface FramePartProps {
  control: SelectionControl;
  /** The frame, from the top left of the map. */
  rect: Rect;
  color: string;
}

/** Fades the map around the frame. */
function Shade({ rect: { left, top, right, bottom } }: { rect: Rect }) {
  const { name: themeName, colors } = useTheme();
  const backgroundColor = applyOpacity(colors[SHADE_COLORS[themeName]], SHADE_OPACITY);
  const height = bottom - top;
  const sides = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: bottom, bottom: 0 },
    { left: 0, width: left, top, height },
    { left: right, right: 0, top, height },
  ];
  return sides.map((side, index) => (
    <View key={index} style={[styles.decoration, side, { backgroundColor }]} />
  ));
}

function SizeLabel({ control, rect, color }: FramePartProps) {
  const { selection, changeZoom } = control;
  const sizeText = formatSelectionSize(selection);
  const position = {
    left: (rect.left + rect.right - LABEL_ROW_WIDTH) / 2,
    top: rect.top - SIZE_LABEL_SPACE,
  };
  return (
    <View style={[styles.labelRow, position]}>
      <View
        {...createAdjustableProps((step) => changeZoom(-step * ACCESSIBILITY_ZOOM_STEP))}
        aria-label="Area size"
        aria-valuenow={Math.round(selection.widthKm)}
        aria-valuetext={sizeText}
        style={[styles.label, { backgroundColor: color }]}
      >
        <Text
          variant="caption"
          weight="semibold"
          color="onAccent"
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {sizeText}
        </Text>
      </View>
    </View>
  );
}

function CornerHandle({ control, rect, color, corner }: FramePartProps & { corner: Corner }) {
  const { colors } = useTheme();
  const toDrag = (event: { translationX: number; translationY: number }) => ({
    corner,
    translation: { x: event.translationX, y: event.translationY },
  });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .withTestId(`corner-${corner.yEdge}-${corner.xEdge}`)
    .onBegin(() => control.setDrag({ corner, translation: { x: 0, y: 0 } }))
    .onUpdate((event) => control.setDrag(toDrag(event)))
    .onEnd((event) => control.finishDrag(toDrag(event)))
    .onFinalize(() => control.setDrag(null));
  return (
    <GestureDetector gesture={pan}>
      <View
        testID="corner-handle"
        collapsable={false}
        style={[styles.handle, { left: rect[corner.xEdge], top: rect[corner.yEdge] }]}
      >
        <View
          style={[
            styles.knob,
            { backgroundColor: colors.controlThumb, borderColor: color },
            control.draggedCorner === corner && styles.pressedKnob,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

/** Plain views over the map. The inside takes no touches, so the map pans and zooms as usual. */
export function SelectionFrame({ control }: { control: SelectionControl }) {
  const { colors } = useTheme();
  const width = useMapState((state) => state.liveViewport.width);
  const height = useMapState((state) => state.liveViewport.height);
  const { frame, selection } = control;
  const left = Math.round(width / 2 + frame.left);
  const top = Math.round(height / 2 + frame.top);
  const right = Math.round(width / 2 + frame.right);
  const bottom = Math.round(height / 2 + frame.bottom);
  const color = selection.isTooLarge ? colors.warning : colors.accent;
  const outline = { left, top, width: right - left, height: bottom - top, borderColor: color };
  const partProps = { control, color, rect: { left, top, right, bottom } };
  return (
    <>
      <Shade rect={partProps.rect} />
      <View style={[styles.decoration, styles.outline, outline]} />
      <SizeLabel {...partProps} />
      {CORNERS.map((corner) => (
        <CornerHandle key={corner.yEdge + corner.xEdge} corner={corner} {...partProps} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  decoration: { position: 'absolute', pointerEvents: 'none' },
  outline: { borderWidth: 2 },
  labelRow: {
    position: 'absolute',
    alignItems: 'center',
    width: LABEL_ROW_WIDTH,
    pointerEvents: 'box-none',
  },
  label: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: 16 },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
  knob: { width: 24, height: 24, borderRadius: 12, borderWidth: 3 },
  pressedKnob: { transform: [{ scale: 1.4 }] },
});
