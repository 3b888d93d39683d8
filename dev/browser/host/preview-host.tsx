import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DARK_COLORS, SegmentedControl, Text } from '../../../src/ui';
import { ControlPanel } from '../../simulator/panel/control-panel';
import type { Simulator } from '../../simulator/simulator';
import { DEVICES, type Device } from '../devices';
import { usePreviewFonts } from '../use-preview-fonts';
import { RecordingPicker } from './recording-picker';

const PANEL_WIDTH = 392;
const MARGIN = 24;
const BEZEL_WIDTH = 8;
const DEVICE_OPTIONS = Object.values(DEVICES).map((value) => ({ value, label: value.label }));

interface DeviceFrameProps {
  device: Device;
  onLaunch: (simulator: Simulator | undefined) => void;
}

/** An iframe gives the app a window of the device's size. It is scaled down to fit, not resized. */
function DeviceFrame({ device, onLaunch }: DeviceFrameProps) {
  const windowSize = useWindowDimensions();
  const width = device.width + 2 * BEZEL_WIDTH;
  const height = device.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(
    1,
    (windowSize.width - PANEL_WIDTH - 4 * MARGIN) / width,
    (windowSize.height - 2 * MARGIN) / height,
  );
  const bezelShape = { borderRadius: device.cornerRadius + BEZEL_WIDTH, transform: [{ scale }] };
  return (
    <View style={[styles.frameArea, { width: width * scale, height: height * scale }]}>
      <View style={[styles.bezel, bezelShape]}>
        <iframe
          title="App"
          // A browser refuses to frame the exact URL of the parent page.
          src={`${window.location.pathname}?framed`}
          width={device.width}
          height={device.height}
          style={{ border: 0, borderRadius: device.cornerRadius }}
          onLoad={({ currentTarget }) => onLaunch(currentTarget.contentWindow?.preview?.simulator)}
        />
      </View>
    </View>
  );
}

export function PreviewHost() {
  const areFontsReady = usePreviewFonts();
  const [device, setDevice] = useState<Device>(DEVICES.phone);
  const [simulator, setSimulator] = useState<Simulator>();
  if (!areFontsReady) return null;
  return (
    <View style={styles.host}>
      <DeviceFrame device={device} onLaunch={setSimulator} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <View>
          <Text role="heading" variant="heading">
            Simulator
          </Text>
          <Text variant="caption" color="textSecondary">
            Traffic starts after onboarding. Click the app for sound.
          </Text>
        </View>
        <SegmentedControl
          accessibilityLabel="Device"
          options={DEVICE_OPTIONS}
          selectedValue={device}
          onChange={setDevice}
        />
        {simulator && (
          <ControlPanel
            simulator={simulator}
            extraSources={<RecordingPicker simulator={simulator} />}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * MARGIN,
    backgroundColor: '#05070A',
  },
  frameArea: { alignItems: 'center', justifyContent: 'center' },
  bezel: { padding: BEZEL_WIDTH, backgroundColor: DARK_COLORS.border },
  panel: { flexGrow: 0, width: PANEL_WIDTH, height: '100%' },
  panelContent: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingVertical: MARGIN },
});
