import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Circle, Path } from 'react-native-svg';

import { describeRelativePosition, SAME_POSITION_NM } from '../core/descriptions/relative-position';
import type { Coordinate } from '../core/geo/coordinate';
import { computeDistanceNm } from '../core/geo/geodesy';
import { formatCoordinate } from '../core/units/format-direction';
import { useRuntime } from '../providers/app-context';
import { useTraffic, useUnits } from '../providers/use-runtime-state';
import {
  BackHeader,
  Button,
  CenteredSvg,
  FloatingCard,
  IconButton,
  Screen,
  SCREEN_MARGIN,
  Text,
  useTheme,
} from '../ui';
import { BaseMap } from './base-map';
import { createInitialCamera } from './initial-camera';
import { useMapControl, useMapState } from './map-context';
import { MAX_OVERLAY_TEXT_SCALE } from './overlay-text-scale';
import { OwnshipLayer } from './ownship-marker';

const PICKER_ZOOM = 13;
const RECENTER_DURATION_MS = 400;
/** The tip of the pin is at the origin. */
const PIN_PATH = 'M0 0 C-4 -10 -14 -17 -14 -28 A14 14 0 0 1 14 -28 C14 -17 4 -10 0 0 Z';

interface PointPickerProps {
  title: string;
  confirmLabel: string;
  /** Defaults to the user's position. */
  initialPosition?: Coordinate | null;
  onConfirm: (position: Coordinate) => void;
  /** Map layers under the pin. */
  children?: ReactNode;
}

/** A full screen on which the user pans the map under a fixed pin, then confirms. */
export function PointPicker({
  title,
  initialPosition,
  children,
  ...confirmProps
}: PointPickerProps) {
  const { snapshot } = useRuntime().traffic;
  const [initialCamera] = useState(() =>
    createInitialCamera(initialPosition ?? snapshot.getState().ownship?.position, PICKER_ZOOM),
  );
  const [footerHeight, setFooterHeight] = useState(0);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const marginBottom = insets.bottom + SCREEN_MARGIN;
  // The map extends over the side safe areas, which `Screen` pads.
  const mapStyle = { flex: 1, marginLeft: -insets.left, marginRight: -insets.right };

  const overlay = (
    <>
      <Pin />
      <View
        style={[styles.footer, { marginBottom }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ConfirmationCard {...confirmProps} />
      </View>
    </>
  );
  return (
    <Screen header={<BackHeader title={title} />} maxContentWidth={width}>
      <View style={mapStyle}>
        <BaseMap
          initialCamera={initialCamera}
          attributionInset={footerHeight + marginBottom}
          overlay={overlay}
        >
          {children}
          <OwnshipLayer />
        </BaseMap>
      </View>
    </Screen>
  );
}

function Pin() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pin]}>
      <CenteredSvg size={88}>
        <Circle r={4} fill={colors.text} stroke={colors.background} strokeWidth={2} />
        <Path d={PIN_PATH} fill={colors.accent} stroke={colors.background} strokeWidth={2} />
        <Circle cy={-28} r={5} fill={colors.onAccent} />
      </CenteredSvg>
    </View>
  );
}

function ConfirmationCard({
  confirmLabel,
  onConfirm,
}: Pick<PointPickerProps, 'confirmLabel' | 'onConfirm'>) {
  const { moveCamera } = useMapControl();
  const center = useMapState((state) => state.liveViewport.camera.center);
  const ownshipPosition = useTraffic((snapshot) => snapshot.ownship?.position);
  const units = useUnits();
  const caption =
    ownshipPosition && computeDistanceNm(ownshipPosition, center) >= SAME_POSITION_NM
      ? describeRelativePosition(ownshipPosition, center, units, 'name')
      : 'Move the map to place the pin';
  return (
    <FloatingCard style={styles.card}>
      <View style={styles.positionRow}>
        <View style={styles.position}>
          <Text variant="rowTitle" isNumeric maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {formatCoordinate(center)}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
          >
            {caption}
          </Text>
        </View>
        {ownshipPosition && (
          <IconButton
            icon={Navigation}
            accessibilityLabel="Move to my location"
            onPress={() =>
              moveCamera(createInitialCamera(ownshipPosition, PICKER_ZOOM), RECENTER_DURATION_MS)
            }
          />
        )}
      </View>
      <Button label={confirmLabel} onPress={() => onConfirm(center)} style={styles.confirmButton} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  footer: {
    marginTop: 'auto',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  // The button wraps below the position in portrait, and stays beside it in landscape.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    width: '100%',
    maxWidth: 560,
    padding: 16,
  },
  positionRow: { flexDirection: 'row', alignItems: 'center', flexGrow: 3, flexBasis: 250 },
  position: { flex: 1 },
  confirmButton: { flexGrow: 1, flexBasis: 160 },
});
