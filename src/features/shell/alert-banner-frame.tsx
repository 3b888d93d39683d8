import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasBannerTarget } from '../../core/alerts/banner-target';
import { useServices } from '../../providers/app-context';
import { useHasWarning, useTraffic } from '../../providers/use-runtime-state';
import { MAX_TWO_COLUMN_WIDTH, SCREEN_MARGIN } from '../../ui';
import { AlertBanner } from '../traffic/alert-banner/alert-banner';
import { useAlertAnnouncements } from '../traffic/alert-banner/use-alert-announcements';
import { useMapExposure } from './use-map-exposure';

interface AlertBannerFrameProps {
  /** Set when `children` do not show the current route. */
  isAlwaysDocked?: boolean;
  children: ReactNode;
}

/**
 * Docks the alert banner at the top of every screen but the Map, which has its own. The banner
 * counts as part of the top safe area, so headers and sheets move below it and stay usable.
 */
export function AlertBannerFrame({ isAlwaysDocked = false, children }: AlertBannerFrameProps) {
  useAlertAnnouncements();
  const { StatusBar } = useServices();
  const isMapBannerVisible = useMapExposure() === 'full' && !isAlwaysDocked;
  const isDocked = useTraffic(({ targets }) => hasBannerTarget(targets)) && !isMapBannerVisible;
  const hasWarning = useHasWarning();

  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const screenInsets = useMemo(
    () => (isDocked ? { ...insets, top: Math.max(insets.top, bannerHeight) } : insets),
    [isDocked, insets, bannerHeight],
  );
  const contentMargin = (useWindowDimensions().width - MAX_TWO_COLUMN_WIDTH) / 2;
  const padding = {
    paddingTop: insets.top + 8,
    paddingHorizontal: Math.max(contentMargin, insets.left, insets.right) + SCREEN_MARGIN,
  };

  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isDocked && (
        <View
          style={styles.dock}
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <StatusBar style={hasWarning ? 'light' : 'dark'} />
          <AlertBanner isCompact style={padding} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', top: 0, left: 0, right: 0 },
});
