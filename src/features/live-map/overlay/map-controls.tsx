import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Layers from 'lucide-react-native/icons/layers';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { useMapState } from '../../../map/map-context';
import { useRuntime } from '../../../providers/app-context';
import { useSettings, useTraffic } from '../../../providers/use-runtime-state';
import {
  CenteredSvg,
  DividedRows,
  FloatingCard,
  IconButton,
  openSheet,
  Touchable,
  useTheme,
} from '../../../ui';
import { findMapCenter } from '../camera/compute-camera';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { isCameraCentered } from '../live-map-store';

const BUTTON_SIZE = 46;
const BUTTON_COUNT = 4;

/** Includes the borders and the dividers. */
export const CONTROLS_SIZE = {
  width: BUTTON_SIZE + 2,
  height: BUTTON_COUNT * (BUTTON_SIZE + 1) + 1,
};

export function MapControls() {
  const { setAllMuted } = useRuntime().traffic;
  const isAllMuted = useTraffic((snapshot) => snapshot.allMutedUntilMs !== null);
  return (
    <FloatingCard>
      <DividedRows>
        <IconButton
          icon={isAllMuted ? BellOff : Bell}
          color={isAllMuted ? 'caution' : 'text'}
          accessibilityLabel={isAllMuted ? 'Unmute all alerts' : 'Mute all'}
          onPress={() => setAllMuted(!isAllMuted)}
          style={styles.button}
        />
        <IconButton
          icon={Layers}
          color="text"
          accessibilityLabel="Map layers"
          onPress={() => openSheet('/layers')}
          style={styles.button}
        />
        <OrientationButton />
        <RecenterButton />
      </DividedRows>
    </FloatingCard>
  );
}

/** A compass whose red needle points north on the map. */
function OrientationButton() {
  const { colors } = useTheme();
  const { updateSettings } = useRuntime().settings;
  const liveMap = useLiveMap();
  const isTrackUp = useSettings((settings) => settings.mapOrientation === 'trackUp');
  const headingDeg = useMapState((state) => Math.round(state.liveViewport.camera.headingDeg));

  function toggleOrientation(): void {
    // Only a camera that follows a position turns with the track.
    if (!isTrackUp) liveMap.resumeFollowing();
    void updateSettings({ mapOrientation: isTrackUp ? 'northUp' : 'trackUp' });
  }

  const color = isTrackUp ? colors.accent : colors.text;
  return (
    <Touchable
      aria-label={isTrackUp ? 'Switch to north-up' : 'Switch to track-up'}
      onPress={toggleOrientation}
      style={styles.button}
    >
      <CenteredSvg size={26}>
        <Circle r={11} fill="none" stroke={color} strokeWidth={1.8} />
        <G transform={`rotate(${-headingDeg})`}>
          <Path d="M0 -8 L3.2 0 H-3.2 Z" fill={colors.warning} />
          <Path d="M0 8 L3.2 0 H-3.2 Z" fill={color} />
        </G>
      </CenteredSvg>
    </Touchable>
  );
}

function RecenterButton() {
  const { accent } = useTheme().colors;
  const { recenterCamera } = useLiveMap();
  const hasCenter = useTraffic((snapshot) => findMapCenter(snapshot) !== null);
  const isCentered = useLiveMapState(isCameraCentered) && hasCenter;
  return (
    <Touchable
      aria-label="Recenter"
      disabled={!hasCenter}
      onPress={recenterCamera}
      style={styles.button}
    >
      <Navigation size={21} color={accent} fill={isCentered ? accent : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, alignItems: 'center' },
});
