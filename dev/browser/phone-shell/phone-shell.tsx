import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text, useTheme } from '../../../src/ui';
import { DEVICES, type Device } from '../devices';
import { SystemOverlays } from './system-overlays';

const NO_INSETS: Device['insets'] = { top: 0, right: 0, bottom: 0, left: 0 };
const MIN_NOTCH_HEIGHT = 40;

function StatusBar({ height }: { height: number }) {
  const hasNotch = height >= MIN_NOTCH_HEIGHT;
  return (
    <View
      id="system-status-bar"
      style={[styles.statusBar, { height }, hasNotch && styles.notchedStatusBar]}
    >
      <Text
        variant={hasNotch ? 'rowTitle' : 'caption'}
        weight="semibold"
        allowFontScaling={false}
        style={styles.fill}
      >
        9:41
      </Text>
      <Icon icon={Wifi} size={hasNotch ? 18 : 14} />
      <Icon icon={BatteryFull} size={hasNotch ? 24 : 18} />
    </View>
  );
}

/** Draws what the operating system would, for the device that has the size of the window. */
export function PhoneShell({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const device = Object.values(DEVICES).find(
    // Browser zoom can round the size of a frame by one point.
    (candidate) =>
      Math.abs(candidate.width - width) <= 1 && Math.abs(candidate.height - height) <= 1,
  );
  const { top, right, bottom, left } = device?.insets ?? NO_INSETS;

  useLayoutEffect(() => {
    const padding = `${top}px ${right}px ${bottom}px ${left}px`;
    document.body.style.setProperty('--safe-area-padding', padding);
  }, [top, right, bottom, left]);

  return (
    <View style={styles.fill}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.systemBars]}>
        {top > 0 && <StatusBar height={top} />}
        {bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor: colors.text }]} />}
      </View>
      <SystemOverlays bottomInset={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  systemBars: { pointerEvents: 'none' },
  statusBar: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 18 },
  notchedStatusBar: { paddingTop: 8, paddingLeft: 46, paddingRight: 32 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
  },
});
