import { Platform, View } from 'react-native';

import { useRuntime } from '../../providers/app-context';
import { useDeviceState, useSettings } from '../../providers/use-runtime-state';
import { ListCard, RowMessage, SectionHeader, SwitchRow } from '../../ui';

function BackgroundLimitation({ isEnabled }: { isEnabled: boolean }) {
  const isLocationGranted = useDeviceState((state) => state.permissions.location === 'granted');
  if (!isEnabled) {
    return (
      <RowMessage kind="caution" message="Alerts stop when you leave the app or lock the screen." />
    );
  }
  if (!isLocationGranted) {
    return (
      <RowMessage
        kind="caution"
        message="Background monitoring needs your location. Allow it below."
      />
    );
  }
  if (Platform.OS === 'ios') {
    return (
      <RowMessage message="On iPhone and iPad, drones are not tracked in the background. Aircraft still are." />
    );
  }
  return null;
}

export function MonitoringSection() {
  const { updateSettings } = useRuntime().settings;
  const isScreenKeptAwake = useSettings((settings) => settings.keepScreenAwake);
  const isBackgroundEnabled = useSettings((settings) => settings.backgroundMonitoringEnabled);
  return (
    <>
      <SectionHeader title="Monitoring" />
      <ListCard>
        <SwitchRow
          title="Keep screen awake"
          isOn={isScreenKeptAwake}
          onChange={(keepScreenAwake) => void updateSettings({ keepScreenAwake })}
        />
        <View>
          <SwitchRow
            title="Background monitoring"
            subtitle="Alerts with the screen off"
            isOn={isBackgroundEnabled}
            onChange={(backgroundMonitoringEnabled) =>
              void updateSettings({ backgroundMonitoringEnabled })
            }
          />
          <BackgroundLimitation isEnabled={isBackgroundEnabled} />
        </View>
      </ListCard>
    </>
  );
}
