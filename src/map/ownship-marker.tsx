import { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../core/geo/coordinate';
import { useRuntime } from '../providers/app-context';
import { useLiveStore } from '../providers/screen-visibility';
import { useTraffic } from '../providers/use-runtime-state';
import { CenteredSvg, OwnshipGlyph, useTheme } from '../ui';
import { useMapComponents } from './map-context';
import { selectOwnshipHeadingDeg } from './ownship-heading';
import { MARKER_Z_INDEX } from './z-index';

const OWNSHIP_SIZE = 22;
const CONE_MARKER_SIZE = 96;
const CONE_PATH = 'M0 0 L-19.4 -41.7 A46 46 0 0 1 19.4 -41.7 Z';

/** Rounds to 2°, so that compass noise does not cause renders. */
export function useOwnshipHeadingDeg(): number | null {
  const ownship = useTraffic((snapshot) => snapshot.ownship);
  return useLiveStore(useRuntime().traffic.compassHeadingDeg, (compassHeadingDeg) => {
    const headingDeg = selectOwnshipHeadingDeg(ownship, compassHeadingDeg);
    return headingDeg === null ? null : Math.round(headingDeg / 2) * 2;
  });
}

export function OwnshipMarker({
  position,
  isLost = false,
}: {
  position: Coordinate;
  isLost?: boolean;
}) {
  const { Marker } = useMapComponents();
  const { name: themeName, colors } = useTheme();
  return (
    <Marker
      coordinate={position}
      width={OWNSHIP_SIZE}
      height={OWNSHIP_SIZE}
      contentKey={isLost ? `lost-${themeName}` : 'available'}
      zIndex={MARKER_Z_INDEX.ownship}
      accessibilityLabel={isLost ? 'Your last known position' : 'Your position'}
    >
      <CenteredSvg size={OWNSHIP_SIZE}>
        <OwnshipGlyph />
        {isLost && <Circle r={7} fill={colors.stale} />}
      </CenteredSvg>
    </Marker>
  );
}

function HeadingCone({ position }: { position: Coordinate }) {
  const { Marker } = useMapComponents();
  const { name: themeName, colors } = useTheme();
  const headingDeg = useOwnshipHeadingDeg();
  if (headingDeg === null) return null;
  return (
    <Marker
      coordinate={position}
      width={CONE_MARKER_SIZE}
      height={CONE_MARKER_SIZE}
      headingDeg={headingDeg}
      contentKey={themeName}
      zIndex={MARKER_Z_INDEX.headingCone}
    >
      <CenteredSvg size={CONE_MARKER_SIZE}>
        <Path d={CONE_PATH} fill={colors.accent} fillOpacity={0.22} />
      </CenteredSvg>
    </Marker>
  );
}

/** The user's live position and heading. */
export function OwnshipLayer() {
  const position = useTraffic((snapshot) => snapshot.ownship?.position);
  const isLost = useTraffic((snapshot) => snapshot.gpsState === 'lost');
  if (!position) return null;
  return (
    <>
      <HeadingCone position={position} />
      <OwnshipMarker position={position} isLost={isLost} />
    </>
  );
}
