import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';

import { formatInteger } from '../../../core/units/format-quantity';
import { MapChip } from '../../../map/map-chip';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { CONTROLS_SIZE, MapControls } from './map-controls';

/** Between the edges of the map and everything over it. */
export const OVERLAY_MARGIN = 12;

const CONTROLS_CORNER = {
  width: CONTROLS_SIZE.width + OVERLAY_MARGIN,
  height: CONTROLS_SIZE.height + OVERLAY_MARGIN,
};

interface FreeAreaProps {
  hasControls: boolean;
  style?: ViewStyle;
}

/** Takes the space that its siblings leave, and reports it for the camera and the labels. */
export function FreeArea({ hasControls, style }: FreeAreaProps) {
  const liveMap = useLiveMap();

  function reportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { x, y, width, height } = nativeEvent.layout;
    // A hidden screen can report a size of zero.
    if (width === 0) return;
    const freeArea = { left: x, top: y, right: x + width, bottom: y + height };
    const controlsArea = {
      ...freeArea,
      left: freeArea.right - CONTROLS_CORNER.width,
      top: freeArea.bottom - CONTROLS_CORNER.height,
    };
    liveMap.state.setState({ freeArea, controlsArea: hasControls ? controlsArea : null });
  }

  return (
    <View
      style={[styles.freeArea, hasControls && styles.withControls, style]}
      onLayout={reportLayout}
    >
      <HiddenTargetCount />
      {hasControls && (
        <View style={styles.controls}>
          <MapControls />
        </View>
      )}
    </View>
  );
}

/** Takes no space from the free area, because a change of that area would change the count. */
function HiddenTargetCount() {
  const count = useLiveMapState((state) => state.hiddenTargetCount);
  if (count === 0) return null;
  return (
    <View style={styles.hiddenCount}>
      <MapChip
        icon={ZoomIn}
        color="textSecondary"
        label={`${formatInteger(count)} more not shown`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  freeArea: { flexGrow: 1, pointerEvents: 'box-none' },
  withControls: { minHeight: CONTROLS_CORNER.height },
  controls: { position: 'absolute', right: OVERLAY_MARGIN, bottom: OVERLAY_MARGIN },
  hiddenCount: { position: 'absolute', left: OVERLAY_MARGIN, pointerEvents: 'none' },
});
