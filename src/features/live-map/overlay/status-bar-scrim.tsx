import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../ui';

/** How far the scrim extends below the safe area. */
const FADE_HEIGHT = 20;

/** Fades the map out under the system's status bar, which stays legible over any map. */
export function StatusBarScrim() {
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  if (top === 0) return null;
  return (
    <View aria-hidden style={[styles.scrim, { height: top + FADE_HEIGHT }]}>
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
