import { StyleSheet } from 'react-native';
import { G, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { describeTarget, getThreat } from '../../../core/descriptions/target-status';
import { useMapState } from '../../../map/map-context';
import { getTargetColor } from '../../../map/target-appearance';
import { useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { CenteredSvg, Touchable, useTheme, type ColorName } from '../../../ui';
import { openTarget } from '../../traffic/open-target';
import { useVisibleArea } from '../live-map-context';
import { useReferencePositions } from '../use-reference-positions';
import { layOutEdgePointers, type EdgePointerLayout } from './edge-pointer-layout';

const POINTER_SIZE = 48;
/** A disk with a tip at the top. Being solid, it cannot be mistaken for a target's symbol. */
const POINTER_PATH = 'M0 -22 L10.8 -8.9 A14 14 0 1 1 -10.8 -8.9 Z';

/** An SVG group that is centered on the origin. */
export function EdgePointerGlyph({ color, angleDeg }: { color: ColorName; angleDeg: number }) {
  const { colors } = useTheme();
  return (
    <G stroke={colors.background} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={POINTER_PATH}
        transform={`rotate(${angleDeg})`}
        fill={colors[color]}
        strokeWidth={2}
      />
      <Path d="M0 -6.5 V1 M0 6.4 V6.5" strokeWidth={3.2} />
    </G>
  );
}

function EdgePointer({ target, point, angleDeg }: EdgePointerLayout) {
  const position = { left: point.x - POINTER_SIZE / 2, top: point.y - POINTER_SIZE / 2 };
  return (
    <Touchable
      aria-label={`${describeTarget(target, useUnits())}, outside the view`}
      onPress={() => openTarget(target.key)}
      style={[styles.pointer, position]}
    >
      <CenteredSvg size={POINTER_SIZE}>
        <EdgePointerGlyph color={getTargetColor(target)} angleDeg={angleDeg} />
      </CenteredSvg>
    </Touchable>
  );
}

export function EdgePointers() {
  const threats = useTraffic(
    useShallow(({ targets }) => targets.filter((target) => getThreat(target) !== null)),
  );
  const pointers = layOutEdgePointers(threats, {
    viewport: useMapState((state) => state.liveViewport),
    visibleArea: useVisibleArea(),
    referencePositions: useReferencePositions(),
  });
  return pointers.map((pointer) => <EdgePointer key={pointer.target.key} {...pointer} />);
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute' },
});
