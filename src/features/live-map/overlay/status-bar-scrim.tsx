import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useHasImagery } from '../../../map/map-context';
import { useServices } from '../../../providers/app-context';
import { THEMES, useLayoutClass, useTheme } from '../../../ui';
import { useMapExposure } from '../../shell/use-map-exposure';

/** How far the scrim extends below the safe area. */
const FADE_HEIGHT = 20;

/** Fades the map out under the system's status bar, which stays legible over any map. */
export function StatusBarScrim() {
  const { StatusBar } = useServices();
  const themeName = useTheme().name;
  const isPortrait = useLayoutClass() === 'portrait';
  const isMapVisible = useMapExposure() === 'full';
  // Imagery is dark in either theme. A side panel or a docked banner needs the theme's status bar.
  const isOverImagery = useHasImagery() && isPortrait && isMapVisible;
  const { background } = THEMES[isOverImagery ? 'dark' : themeName].colors;
  const { top } = useSafeAreaInsets();
  if (top === 0) return null;
  return (
    <View aria-hidden style={[styles.scrim, { height: top + FADE_HEIGHT }]}>
      {isOverImagery && <StatusBar style="light" />}
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0.96} />
            <Stop offset={0.5} stopColor={background} stopOpacity={0.86} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
