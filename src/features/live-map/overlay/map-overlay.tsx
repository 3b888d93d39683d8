import { StatusBar } from 'expo-status-bar';
import { memo } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatInteger } from '../../../core/units/format-quantity';
import { useHasImagery } from '../../../map/map-context';
import {
  FloatingCard,
  Text,
  useLayoutClass,
  useSheetCoverage,
  useSidePanelWidth,
} from '../../../ui';
import { useMapExposure } from '../../shell/use-map-exposure';
import { AlertBanner } from '../../traffic/alert-banner/alert-banner';
import { openTarget } from '../../traffic/open-target';
import { useCameraController } from '../camera/use-camera-controller';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { EdgePointers } from './edge-pointers';
import { MapChips } from './map-chips';
import { CONTROLS_SIZE, MapControls } from './map-controls';
import { MapNotices } from './map-notices';
import { MapStatusBar } from './map-status-bar';
import { NearestThreatCard } from './nearest-threat-card';

const MARGIN = 12;
const CONTROLS_CORNER = {
  width: CONTROLS_SIZE.width + MARGIN,
  height: CONTROLS_SIZE.height + MARGIN,
};
/** In a smaller window, the full alert banner would leave too little of the map. */
const MIN_FULL_BANNER_WINDOW = { width: 360, height: 700 };

const LAYOUTS = { portrait: PortraitLayout, landscape: LandscapeLayout, tablet: TabletLayout };

/** Everything over the Map except the sheets. */
export const MapOverlay = memo(function MapOverlay() {
  useCameraController();
  const exposure = useMapExposure();
  const layoutClass = useLayoutClass();
  const hasImagery = useHasImagery();
  const isUnderSheet = exposure === 'underSheet';
  const isUnderStatusBar = exposure !== 'hidden' && layoutClass === 'portrait';
  const Layout = LAYOUTS[layoutClass];
  return (
    <>
      {isUnderStatusBar && hasImagery && <StatusBar style="light" />}
      <EdgePointers />
      {isUnderSheet ? <SheetLayout /> : <Layout />}
    </>
  );
});

function PortraitLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isSmall =
    width / fontScale < MIN_FULL_BANNER_WINDOW.width || height < MIN_FULL_BANNER_WINDOW.height;
  return (
    <>
      <BannerStack isCompact={isSmall} />
      <FreeArea style={styles.withControls} hasControls />
      <View style={styles.card}>
        <NearestThreatCard isSpaceLimited={isSmall} />
      </View>
    </>
  );
}

function LandscapeLayout() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.columns}>
      <View style={[styles.sideColumn, { width: useSidePanelWidth(), paddingLeft: insets.left }]}>
        <BannerStack isCompact />
        <View style={styles.card}>
          <NearestThreatCard isSpaceLimited />
        </View>
      </View>
      <FreeArea style={{ marginTop: insets.top, marginRight: insets.right }} hasControls />
    </View>
  );
}

function TabletLayout() {
  return (
    <>
      <BannerStack isCompact />
      <FreeArea style={styles.withControls} hasControls />
    </>
  );
}

function SheetLayout() {
  const insets = useSafeAreaInsets();
  const { left, bottom } = useSheetCoverage();
  return (
    <FreeArea
      style={{
        marginTop: insets.top,
        marginRight: insets.right,
        marginLeft: left,
        marginBottom: bottom,
      }}
    />
  );
}

function BannerStack({ isCompact }: { isCompact: boolean }) {
  const isPortrait = useLayoutClass() === 'portrait';
  const isMapVisible = useMapExposure() === 'full';
  return (
    <View style={[styles.bannerStack, { paddingTop: useSafeAreaInsets().top + 8 }]}>
      <MapStatusBar />
      {isMapVisible && (
        <AlertBanner isCompact={isCompact} onPressTarget={openTarget} style={styles.alertBanner} />
      )}
      <MapNotices />
      <MapChips isSpaceLimited={isCompact && isPortrait} />
    </View>
  );
}

/** Takes the space that its siblings leave, and reports it for the camera and the edge pointers. */
function FreeArea({ style, hasControls = false }: { style: ViewStyle; hasControls?: boolean }) {
  const liveMap = useLiveMap();

  function reportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { x, y, width, height } = nativeEvent.layout;
    // A hidden screen can report a size of zero.
    if (width === 0) return;
    const freeArea = { left: x, top: y, right: x + width, bottom: y + height };
    const controlsArea = {
      ...freeArea,
      left: freeArea.right - CONTROLS_CORNER.width,
      top: freeArea.bottom - CONTROLS_CORNER.height,
    };
    liveMap.state.setState({ freeArea, controlsArea: hasControls ? controlsArea : null });
  }

  return (
    <View style={[styles.freeArea, style]} onLayout={reportLayout}>
      {hasControls && <FreeAreaControls />}
    </View>
  );
}

function FreeAreaControls() {
  const hiddenTargetCount = useLiveMapState((state) => state.hiddenTargetCount);
  return (
    <>
      {hiddenTargetCount > 0 && (
        <FloatingCard style={styles.hiddenCount}>
          <Text variant="caption" weight="medium" isNumeric maxFontSizeMultiplier={1.3}>
            {`${formatInteger(hiddenTargetCount)} more not shown · zoom in`}
          </Text>
        </FloatingCard>
      )}
      <View style={styles.controls}>
        <MapControls />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  // The column fills from the top, which leaves the map's legal notice visible below it.
  sideColumn: { gap: 6, pointerEvents: 'box-none' },
  bannerStack: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 648,
    paddingHorizontal: MARGIN,
    pointerEvents: 'box-none',
  },
  alertBanner: { borderRadius: 20, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)' },
  freeArea: { flexGrow: 1, pointerEvents: 'box-none' },
  withControls: { minHeight: CONTROLS_CORNER.height + 8 },
  controls: { position: 'absolute', right: MARGIN, bottom: MARGIN },
  hiddenCount: {
    position: 'absolute',
    alignSelf: 'center',
    top: 4,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  card: { paddingHorizontal: MARGIN, paddingBottom: MARGIN, pointerEvents: 'box-none' },
});
