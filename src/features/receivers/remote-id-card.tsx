import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { Platform, StyleSheet, View } from 'react-native';

import type { TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import { formatInteger } from '../../core/units/format-quantity';
import { useRuntime, useServices } from '../../providers/app-context';
import { useScanStatus, useSettings, useTraffic } from '../../providers/use-runtime-state';
import type { ScanStatus } from '../../runtime/traffic/traffic-monitor';
import {
  Button,
  Card,
  InlineMessage,
  Metric,
  MetricRow,
  SwitchRow,
  type ColorName,
} from '../../ui';
import { usePermissionAction } from '../onboarding/permission-row';
import { AgeMetric } from './age-metric';

const SCAN_STATES: Record<ScanStatus['state'], { subtitle: string; color: ColorName }> = {
  scanning: { subtitle: 'Scanning over Bluetooth', color: 'success' },
  starting: { subtitle: 'Starting Bluetooth', color: 'accent' },
  disabled: { subtitle: 'Off. Drones can’t be detected.', color: 'stale' },
  poweredOff: { subtitle: 'Bluetooth is off. Drones can’t be detected.', color: 'warning' },
  denied: { subtitle: 'Bluetooth isn’t allowed. Drones can’t be detected.', color: 'warning' },
  unsupported: { subtitle: 'This device can’t scan for drones.', color: 'warning' },
  failed: { subtitle: 'The scan stopped. Trying again.', color: 'warning' },
};

const WIFI_LIMITATION =
  'The app receives Bluetooth broadcasts only. Drones that use Wi-Fi Remote ID, such as DJI and Parrot, won’t appear.';

const COVERAGE_MESSAGE =
  Platform.OS === 'ios'
    ? `${WIFI_LIMITATION} Nor will those that use only Bluetooth long range.`
    : WIFI_LIMITATION;

function countReceivedDrones({ targets }: TrafficSnapshot): number {
  return targets.filter(({ source, isStale }) => source === 'remoteId' && !isStale).length;
}

function ScanMetrics() {
  const { messagesPerSecond, lastMessageAtMs, droppedFrameCount } = useScanStatus(
    (status) => status,
  );
  const droneCount = useTraffic(countReceivedDrones);
  return (
    <MetricRow>
      <Metric label="Drones" value={formatInteger(droneCount)} />
      <Metric
        label="Messages"
        value={formatInteger(messagesPerSecond)}
        unit="/s"
        caption={droppedFrameCount > 0 ? `${formatInteger(droppedFrameCount)} dropped` : undefined}
      />
      <AgeMetric label="Latest" eventAtMs={lastMessageAtMs} />
    </MetricRow>
  );
}

export function RemoteIdCard() {
  const { permissions } = useServices();
  const { updateSettings } = useRuntime().settings;
  const isEnabled = useSettings((settings) => settings.remoteIdScanEnabled);
  const scanState = useScanStatus((status) => status.state);
  const permissionAction = usePermissionAction('bluetooth');
  const { subtitle, color } = SCAN_STATES[scanState];
  const isRunning = scanState === 'scanning' || scanState === 'starting';

  return (
    <Card style={styles.card}>
      <SwitchRow
        icon={isRunning ? Bluetooth : BluetoothOff}
        iconColor={color}
        title="Remote ID scan"
        subtitle={subtitle}
        isOn={isEnabled}
        onChange={(remoteIdScanEnabled) => void updateSettings({ remoteIdScanEnabled })}
      />
      <View style={styles.details}>
        {isRunning && <ScanMetrics />}
        {scanState === 'denied' && (
          <Button label="Allow Bluetooth" variant="tonal" onPress={permissionAction.onPress} />
        )}
        {scanState === 'poweredOff' && (
          <Button
            label="Open Bluetooth settings"
            variant="tonal"
            onPress={() => permissions.openSystemSettings('bluetooth')}
          />
        )}
        <InlineMessage message={COVERAGE_MESSAGE} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 6 },
  details: { gap: 12 },
});
