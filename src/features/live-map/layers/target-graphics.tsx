import { memo } from 'react';
import { Circle } from 'react-native-svg';

import { describeTarget } from '../../../core/descriptions/target-status';
import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination } from '../../../core/geo/geodesy';
import type { Target } from '../../../core/traffic/target';
import { useMapComponents } from '../../../map/map-context';
import { OperatorLink } from '../../../map/operator-link';
import { getTargetAppearance, getTargetColor } from '../../../map/target-appearance';
import { TargetSymbol } from '../../../map/target-symbol';
import { LINE_Z_INDEX, MARKER_Z_INDEX } from '../../../map/z-index';
import { useUnits } from '../../../providers/use-runtime-state';
import { applyOpacity, CenteredSvg, useTheme } from '../../../ui';
import { openTarget } from '../../traffic/open-target';

const VECTOR_DURATION_S = 60;
const APPROACH_MARKER_SIZE = 14;
const APPROACH_DASH_PATTERN = [2, 5] as const;
export const TRAIL_OPACITY = 0.3;

interface PositionedTargetProps {
  target: Target;
  position: Coordinate;
}

interface TargetGraphicsProps extends PositionedTargetProps {
  isSelected: boolean;
  isReduced: boolean;
  hasVector: boolean;
  hasTrail: boolean;
  hasOperator: boolean;
}

/** The symbol and the lines of one target. Its props change only when that target does. */
export const TargetGraphics = memo(function TargetGraphics(props: TargetGraphicsProps) {
  const { target, position, isSelected } = props;
  const units = useUnits();
  const handlePress = () => openTarget(target.key);
  return (
    <>
      {props.hasTrail && <Trail target={target} />}
      {props.hasVector && <VelocityVector target={target} position={position} />}
      {props.hasOperator && target.operator && (
        <OperatorLink
          dronePosition={position}
          operatorPosition={target.operator.position}
          color={target.isStale ? 'stale' : 'drone'}
          onPress={handlePress}
        />
      )}
      {isSelected && <ClosestApproachPoint target={target} position={position} />}
      <TargetSymbol
        coordinate={position}
        appearance={getTargetAppearance(target)}
        trackDeg={target.trackDeg}
        isSelected={isSelected}
        isReduced={props.isReduced}
        accessibilityLabel={`${describeTarget(target, units)}, on map`}
        onPress={handlePress}
      />
    </>
  );
});

function VelocityVector({ target, position }: PositionedTargetProps) {
  const { Polyline } = useMapComponents();
  const color = useTheme().colors[getTargetColor(target)];
  const { speedKt, trackDeg, isStale } = target;
  if (isStale || trackDeg === null || speedKt === null || speedKt === 0) return null;
  const end = computeDestination(position, (speedKt * VECTOR_DURATION_S) / 3600, trackDeg);
  return (
    <Polyline coordinates={[position, end]} color={color} width={2} zIndex={LINE_Z_INDEX.vector} />
  );
}

function Trail({ target }: { target: Target }) {
  const { Polyline } = useMapComponents();
  const color = applyOpacity(useTheme().colors[getTargetColor(target)], TRAIL_OPACITY);
  return target.trail.map(
    (segment, index) =>
      segment.length > 1 && (
        <Polyline
          key={index}
          coordinates={segment}
          color={color}
          width={2.5}
          zIndex={LINE_Z_INDEX.trail}
        />
      ),
  );
}

function ClosestApproachPoint({ target, position }: PositionedTargetProps) {
  const { Marker, Polyline } = useMapComponents();
  const { colors } = useTheme();
  const { closestApproach } = target;
  if (closestApproach === null) return null;
  const color = getTargetColor(target);
  const coordinate = closestApproach.position;
  return (
    <>
      <Polyline
        coordinates={[coordinate, position]}
        color={colors[color]}
        width={1.5}
        dashPattern={APPROACH_DASH_PATTERN}
        zIndex={LINE_Z_INDEX.trail}
      />
      <Marker
        coordinate={coordinate}
        width={APPROACH_MARKER_SIZE}
        height={APPROACH_MARKER_SIZE}
        contentKey={colors[color]}
        zIndex={MARKER_Z_INDEX.label}
        accessibilityLabel="Point of closest approach"
      >
        <CenteredSvg size={APPROACH_MARKER_SIZE}>
          <Circle r={5} fill={colors.background} stroke={colors[color]} strokeWidth={2.5} />
        </CenteredSvg>
      </Marker>
    </>
  );
}
