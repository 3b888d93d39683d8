import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasBannerTarget } from '../../../core/alerts/banner-target';
import { useTraffic } from '../../../providers/use-runtime-state';
import { useLayoutClass, useSheetCoverage, useSidePanelWidth } from '../../../ui';
import { useMapExposure } from '../../shell/use-map-exposure';
import { AlertBanner } from '../../traffic/alert-banner/alert-banner';
import { openTarget } from '../../traffic/open-target';
import { useCameraController } from '../camera/use-camera-controller';
import { EdgePointers } from './edge-pointers';
import { FreeArea, OVERLAY_MARGIN } from './free-area';
import { MapNotices } from './map-notices';
import { MapStatusBar } from './map-status-bar';
import { NearestThreatCard } from './nearest-threat-card';
import { StatusBarScrim } from './status-bar-scrim';
import { ATTRIBUTION_SIZE } from './visible-area';

/** In a smaller window, the full alert banner would leave too little of the map. */
const MIN_REGULAR_WINDOW = { width: 360, height: 700 };

/** How many notices get a full row, without and with an alert banner. */
const NOTICE_ROW_LIMITS = {
  small: { withoutBanner: 2, withBanner: 0 },
  regular: { withoutBanner: 3, withBanner: 0 },
  tablet: { withoutBanner: 3, withBanner: 1 },
};

const LAYOUTS = { portrait: PortraitLayout, landscape: LandscapeLayout, tablet: TabletLayout };

/** Everything over the Map except the sheets. */
export const MapOverlay = memo(function MapOverlay() {
  useCameraController();
  const isUnderSheet = useMapExposure() === 'underSheet';
  const Layout = LAYOUTS[useLayoutClass()];
  return (
    <>
      <StatusBarScrim />
      <EdgePointers />
      {isUnderSheet ? <SheetLayout /> : <Layout />}
    </>
  );
});

function PortraitLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isSmall =
    width / fontScale < MIN_REGULAR_WINDOW.width || height < MIN_REGULAR_WINDOW.height;
  return (
    <>
      <BannerStack size={isSmall ? 'small' : 'regular'} />
      <FreeArea hasControls />
      <NearestThreatCard isSpaceLimited={isSmall} />
    </>
  );
}

function LandscapeLayout() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.columns}>
      <View style={[styles.sideColumn, { width: useSidePanelWidth(), paddingLeft: insets.left }]}>
        <BannerStack size="small" />
        <NearestThreatCard isSpaceLimited />
      </View>
      <FreeArea hasControls style={{ marginTop: insets.top, marginRight: insets.right }} />
    </View>
  );
}

function TabletLayout() {
  return (
    <>
      <BannerStack size="tablet" />
      <FreeArea hasControls />
    </>
  );
}

function SheetLayout() {
  const { top, right } = useSafeAreaInsets();
  const { left, bottom } = useSheetCoverage();
  const margins = { marginTop: top, marginRight: right, marginLeft: left, marginBottom: bottom };
  return <FreeArea hasControls={false} style={margins} />;
}

function BannerStack({ size }: { size: keyof typeof NOTICE_ROW_LIMITS }) {
  const isMapVisible = useMapExposure() === 'full';
  const hasBanner = useTraffic(({ targets }) => hasBannerTarget(targets));
  const { withBanner, withoutBanner } = NOTICE_ROW_LIMITS[size];
  return (
    <View style={[styles.bannerStack, { paddingTop: useSafeAreaInsets().top + 8 }]}>
      <MapStatusBar />
      {isMapVisible && (
        <AlertBanner
          isCompact={size !== 'regular'}
          onPressTarget={openTarget}
          style={styles.alertBanner}
        />
      )}
      <MapNotices maxRowCount={hasBanner ? withBanner : withoutBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  sideColumn: {
    paddingBottom: ATTRIBUTION_SIZE.height - OVERLAY_MARGIN,
    pointerEvents: 'box-none',
  },
  bannerStack: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 648,
    paddingHorizontal: OVERLAY_MARGIN,
    pointerEvents: 'box-none',
  },
  alertBanner: { marginTop: 8, borderRadius: 20, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)' },
});
