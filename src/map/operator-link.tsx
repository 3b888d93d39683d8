import { Circle, G, Path } from 'react-native-svg';

import type { Coordinate } from '../core/geo/coordinate';
import { CenteredSvg, useTheme, type ColorName } from '../ui';
import { useMapComponents } from './map-context';
import { LINE_Z_INDEX, MARKER_Z_INDEX } from './z-index';

const OPERATOR_SIZE = 24;
const OPERATOR_DASH_PATTERN = [4, 4] as const;

/** An SVG group that is centered on the origin. */
export function OperatorGlyph({ color = 'drone' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <G fill="none" stroke={colors.background} strokeWidth={1.7} strokeLinecap="round">
      <Circle r={10.5} fill={colors[color]} />
      <Circle cy={-2.6} r={2.3} />
      <Path d="M-4.2 5 A4.2 3.4 0 0 1 4.2 5" />
    </G>
  );
}

interface OperatorLinkProps {
  dronePosition: Coordinate;
  operatorPosition: Coordinate;
  color?: ColorName;
  onPress?: () => void;
}

/** A drone's operator, and the dashed line between them. */
export function OperatorLink({
  dronePosition,
  operatorPosition,
  color = 'drone',
  onPress,
}: OperatorLinkProps) {
  const { Marker, Polyline } = useMapComponents();
  const { colors } = useTheme();
  return (
    <>
      <Polyline
        coordinates={[operatorPosition, dronePosition]}
        color={colors[color]}
        width={1.5}
        dashPattern={OPERATOR_DASH_PATTERN}
        zIndex={LINE_Z_INDEX.operatorLine}
      />
      <Marker
        coordinate={operatorPosition}
        width={OPERATOR_SIZE}
        height={OPERATOR_SIZE}
        contentKey={colors[color]}
        zIndex={MARKER_Z_INDEX.operator}
        accessibilityLabel="Operator"
        onPress={onPress}
      >
        <CenteredSvg size={OPERATOR_SIZE}>
          <OperatorGlyph color={color} />
        </CenteredSvg>
      </Marker>
    </>
  );
}
