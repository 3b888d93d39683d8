import { Asset } from 'expo-asset';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icons/app.png';
import { Button, DARK_COLORS, SegmentedControl, Text } from '../../../src/ui';
import { ControlPanel } from '../../simulator/panel/control-panel';
import type { Simulator } from '../../simulator/simulator';
import { DEVICES, type Device } from '../devices';
import { usePreviewFonts } from '../use-preview-fonts';
import { DeviceStage } from './device-stage';
import { RecordingPicker } from './recording-picker';

const DEVICE_OPTIONS = Object.values(DEVICES).map((value) => ({ value, label: value.label }));

/** Each deletion completes when the running app unloads, before the next one opens its database. */
async function deleteAppData(): Promise<void> {
  for (const { name } of await indexedDB.databases()) {
    if (name !== undefined) indexedDB.deleteDatabase(name);
  }
  localStorage.clear();
  window.simulatorConfig = undefined;
}

function SidebarHeader() {
  return (
    <View style={styles.header}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <View>
        <Text role="heading" variant="heading">
          Drone Airspace Awareness
        </Text>
        <Text variant="caption" color="textSecondary">
          The phone app, with simulated radios and data
        </Text>
      </View>
    </View>
  );
}

/** The desktop page: the app in a device frame, beside the simulator's control panel. */
export function PreviewHost() {
  const areFontsReady = usePreviewFonts();
  const [device, setDevice] = useState<Device>(DEVICES.phone);
  const [simulator, setSimulator] = useState<Simulator>();
  const [resetCount, setResetCount] = useState(0);

  async function resetApp(): Promise<void> {
    if (!window.confirm('Delete the preview’s settings, history and offline areas?')) return;
    await deleteAppData();
    setResetCount(resetCount + 1);
  }

  if (!areFontsReady) return null;
  return (
    <View style={styles.host}>
      <link rel="icon" href={Asset.fromModule(appIcon).uri} />
      <DeviceStage key={resetCount} device={device} onLaunch={setSimulator} />
      <View role="complementary" aria-label="Simulator" style={styles.sidebar}>
        <ScrollView id="control-panel" contentContainerStyle={styles.sidebarContent}>
          <SidebarHeader />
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
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            Click the app once to allow sound.
          </Text>
          <Button variant="link" label="Reset app" onPress={() => void resetApp()} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: 452,
    borderLeftWidth: 1,
    borderColor: DARK_COLORS.border,
    backgroundColor: DARK_COLORS.background,
  },
  sidebarContent: { gap: 12, paddingHorizontal: 20, paddingVertical: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  icon: { width: 44, height: 44, borderRadius: 10 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderColor: DARK_COLORS.border,
  },
});
