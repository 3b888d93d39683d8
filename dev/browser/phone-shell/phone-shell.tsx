import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '../../../src/ui';
import { DEVICES, type Device } from '../devices';
import { overlayState } from '../stand-ins/dialogs';
import { ConfirmationDialog } from './confirmation-dialog';
import { SystemStatusBar } from './system-status-bar';
import { SystemToast } from './system-toast';

const NO_INSETS: Device['insets'] = { top: 0, right: 0, bottom: 0, left: 0 };

/** Draws what the operating system would, for the device that has the size of the window. */
export function PhoneShell({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { toast, confirmation } = useStore(overlayState);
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
        {top > 0 && <SystemStatusBar height={top} />}
        {bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor: colors.text }]} />}
      </View>
      {toast && <SystemToast toast={toast} topInset={top} />}
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  systemBars: { pointerEvents: 'none' },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
  },
});
