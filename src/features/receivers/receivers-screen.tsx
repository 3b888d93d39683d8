import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { MAX_TARGET_COUNT } from '../../core/traffic/target-table';
import { formatInteger } from '../../core/units/format-quantity';
import { useTraffic } from '../../providers/use-runtime-state';
import {
  BackHeader,
  Card,
  InlineMessage,
  ListCard,
  ListRow,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
} from '../../ui';
import { AdsbReceiverCard } from './adsb-receiver-card';
import { RemoteIdCard } from './remote-id-card';
import { useAlertDevice, useAlertDevicePolling } from './use-alert-device';

function TargetLimitNotice() {
  if (!useTraffic((snapshot) => snapshot.isTargetLimitReached)) return null;
  return (
    <Card>
      <InlineMessage
        kind="caution"
        message={`More than ${formatInteger(MAX_TARGET_COUNT)} targets are in range. Those without a position are left out first, then the farthest that aren’t alerting.`}
      />
    </Card>
  );
}

function AlertDeviceRow() {
  const { connection, status, syncTime } = useAlertDevice();
  const hasBeenConnected = syncTime !== null;
  useAlertDevicePolling(hasBeenConnected);
  return (
    <ListRow
      icon={BellRing}
      iconColor={connection === 'connected' ? 'success' : 'accent'}
      title="Alert device"
      subtitle={
        hasBeenConnected ? `${status.label} · synced ${syncTime}` : 'Set up a uAvionix skyAlert'
      }
      onPress={() => router.navigate('/settings/alert-device')}
    />
  );
}

export function ReceiversScreen() {
  return (
    <Screen maxContentWidth={MAX_TWO_COLUMN_WIDTH} header={<BackHeader title="Receivers" />}>
      <ScreenScrollView>
        <TargetLimitNotice />
        <ScreenColumns
          first={<AdsbReceiverCard />}
          second={
            <>
              <RemoteIdCard />
              <ListCard>
                <AlertDeviceRow />
              </ListCard>
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
