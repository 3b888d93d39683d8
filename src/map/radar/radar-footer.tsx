import RadarIcon from 'lucide-react-native/icons/radar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computePointsPerNm } from '../../core/geo/projection';
import { useUnits } from '../../providers/use-runtime-state';
import { FloatingCard, Icon, Text, useTheme } from '../../ui';
import { useMapState } from '../map-context';
import { selectRoundDistance } from './scope-range';

const MAX_SCALE_BAR_WIDTH = 72;
/** The footer fits below the caution ring, and to the left of the map's controls. */
const MARGINS = { left: 12, right: 72, bottom: 3 };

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
      <Text weight="medium" color="textSecondary" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function FallbackNotice() {
  return (
    <FloatingCard style={styles.notice}>
      <Icon icon={RadarIcon} color="accent" size={14} />
      <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3} style={styles.message}>
        Radar until the map loads
      </Text>
    </FloatingCard>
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
      {isFallback ? <FallbackNotice /> : <ScaleBar />}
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
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 8 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  label: { fontSize: 12, lineHeight: 14 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 1,
  },
  message: { flexShrink: 1 },
});
