import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computePointsPerNm } from '../../core/geo/projection';
import { useUnits } from '../../providers/use-runtime-state';
import { Text, useTheme } from '../../ui';
import { useMapState } from '../map-context';
import { selectRoundDistance } from './scope-range';

const MAX_SCALE_BAR_WIDTH = 72;
/** The footer fits below the caution ring, and to the left of the map's controls. */
const MARGINS = { left: 16, right: 72, bottom: 3 };

function FooterText({ text }: { text: string }) {
  return (
    <Text weight="medium" color="textSecondary" allowFontScaling={false} style={styles.text}>
      {text}
    </Text>
  );
}

function ScaleBar() {
  const { colors } = useTheme();
  // Rounded, because a pan changes the scale slightly on each frame.
  const pointsPerNm = useMapState(({ liveViewport: { camera } }) =>
    Number(computePointsPerNm(camera.center.lat, camera.zoom).toPrecision(3)),
  );
  const { distanceNm, label } = selectRoundDistance(MAX_SCALE_BAR_WIDTH / pointsPerNm, useUnits());
  const barStyle = { width: distanceNm * pointsPerNm, borderColor: colors.textSecondary };
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, barStyle]} />
      <FooterText text={label} />
    </View>
  );
}

interface RadarFooterProps {
  /** Height of the controls over the bottom edge. */
  bottomInset?: number;
  isFallback: boolean;
}

/** Occupies the corner in which a native map shows its legal notice. */
export function RadarFooter({ bottomInset = 0, isFallback }: RadarFooterProps) {
  const left = useSafeAreaInsets().left + MARGINS.left;
  return (
    <View style={[styles.footer, { left, bottom: bottomInset + MARGINS.bottom }]}>
      {isFallback ? <FooterText text="Radar until the map loads" /> : <ScaleBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: MARGINS.right,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  text: { fontSize: 12, lineHeight: 14 },
});
