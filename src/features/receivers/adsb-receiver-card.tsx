import RadioTower from 'lucide-react-native/icons/radio-tower';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../core/units/format-quantity';
import { useDeviceState, useReceiverStatus, useSettings } from '../../providers/use-runtime-state';
import type { ReceiverStatus } from '../../runtime/traffic/traffic-monitor';
import { Card, DividedRows, Divider, InlineMessage, Metric, MetricRow } from '../../ui';
import { PermissionRow } from '../onboarding/permission-row';
import { AgeMetric } from './age-metric';
import { ConnectionSteps } from './connection-steps';
import { MessageRateChart } from './message-rate-chart';
import { AltitudeSourceRow, PositionSourceRow } from './ownship-source-rows';
import { PortRow } from './port-row';
import { SourceHeader, type SourceStatus } from './source-header';

const LINK_STATUSES: Record<ReceiverStatus['linkState'], SourceStatus> = {
  waiting: { label: 'Not connected', color: 'caution' },
  connected: { label: 'Connected', color: 'success' },
  lost: { label: 'Receiver lost', color: 'warning' },
};

const CONNECTION_STEPS = [
  'Turn on a GDL-90 receiver, such as a Stratux or SkyEcho.',
  'Join its Wi-Fi network. Stay on it, even though it has no internet.',
  'Come back here. It connects by itself.',
];

function describeLinkProblem({ socketState, linkState }: ReceiverStatus, port: number) {
  if (socketState === 'portInUse') {
    return `Another app is using port ${port}. Close other aviation apps, and this one connects by itself.`;
  }
  if (socketState === 'failed') {
    return `Can’t listen on port ${port}. Check that Wi-Fi is on. The app keeps trying.`;
  }
  if (linkState === 'lost') {
    return 'Aircraft are not updating. Check that the receiver is on and you are on its Wi-Fi.';
  }
  return null;
}

function LinkSummary() {
  const receiver = useReceiverStatus((status) => status);
  const port = useSettings((settings) => settings.gdl90Port);
  const { linkState, messageCounts, droppedFrameCount } = receiver;
  const problem = describeLinkProblem(receiver, port);
  const hasReceivedData = linkState !== 'waiting' || droppedFrameCount > 0;
  return (
    <>
      <SourceHeader
        icon={RadioTower}
        title={receiver.deviceName ?? 'ADS-B receiver'}
        subtitle={receiver.deviceName === null ? 'Aircraft · GDL-90' : 'ADS-B · GDL-90'}
        status={LINK_STATUSES[linkState]}
      />
      {problem !== null && <InlineMessage kind="error" message={problem} />}
      {linkState === 'waiting' && problem === null && <ConnectionSteps steps={CONNECTION_STEPS} />}
      {linkState !== 'waiting' && (
        <MessageRateChart
          messageCounts={messageCounts}
          color={linkState === 'lost' ? 'stale' : 'success'}
        />
      )}
      {hasReceivedData && (
        <MetricRow>
          <Metric label="Messages" value={formatInteger(messageCounts.at(-1) ?? 0)} unit="/s" />
          <AgeMetric label="Heartbeat" eventAtMs={receiver.lastHeartbeatAtMs} />
          <Metric label="Dropped" value={formatInteger(droppedFrameCount)} />
        </MetricRow>
      )}
    </>
  );
}

export function AdsbReceiverCard() {
  const permissions = useDeviceState((state) => state.permissions);
  return (
    <Card style={styles.card}>
      <LinkSummary />
      <InlineMessage message="Aircraft without ADS-B Out may not appear." />
      <View>
        <Divider />
        <DividedRows>
          <PortRow />
          <PositionSourceRow />
          <AltitudeSourceRow />
          {permissions.location !== 'granted' && <PermissionRow name="location" />}
          {permissions.motion !== 'granted' && <PermissionRow name="motion" />}
        </DividedRows>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
});
