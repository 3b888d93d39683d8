import { View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { computeBearingDeg } from '../../../core/geo/geodesy';
import type { Target } from '../../../core/traffic/target';
import { useOwnshipHeadingDeg } from '../../../map/ownship-marker';
import { useTraffic } from '../../../providers/use-runtime-state';
import { CenteredSvg, useTheme, type ColorName } from '../../../ui';

const OWNSHIP_PATH = 'M0 -7 L5 6 L0 3.2 L-5 6 Z';
const NORTH_LETTER_PATH = 'M-3.5 5 V-5 L3.5 5 V-5';

interface DirectionDialProps {
  target: Target;
  color: ColorName;
  size: number;
}

/**
 * Shows where to look, as a dot, because an arrow would read as an instruction. The top of the dial
 * is the ownship's heading, or north when that is unknown. A bearingless target is a full ring.
 */
export function DirectionDial({ target, color, size }: DirectionDialProps) {
  const { colors } = useTheme();
  const headingDeg = useOwnshipHeadingDeg();
  const origin = useTraffic((snapshot) => snapshot.ownship?.position ?? snapshot.alertCenter);
  const bearingDeg = origin && target.position && computeBearingDeg(origin, target.position);
  const faceColor = colors.onWarningFill;
  const inkColor = colors.onCautionFill;

  return (
    <View aria-hidden>
      <CenteredSvg size={size} extent={60}>
        <Circle r={30} fill={faceColor} />
        {bearingDeg === null ? (
          <Circle r={20} fill="none" stroke={colors[color]} strokeWidth={5} />
        ) : (
          <G transform={`rotate(${bearingDeg - (headingDeg ?? 0)})`}>
            <Circle r={20} fill="none" stroke={colors[color]} strokeOpacity={0.4} strokeWidth={2} />
            <Circle cy={-20} r={7.5} fill={colors[color]} stroke={faceColor} strokeWidth={2} />
          </G>
        )}
        {headingDeg === null ? (
          <Path
            d={NORTH_LETTER_PATH}
            fill="none"
            stroke={inkColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ) : (
          <Path d={OWNSHIP_PATH} fill={inkColor} />
        )}
      </CenteredSvg>
    </View>
  );
}
