import { StyleSheet, View } from 'react-native';

import { NoticeRow } from '../../../map/map-notice';
import {
  EmptyState,
  InlineMessage,
  ListCard,
  RadarSweep,
  ScreenScrollView,
  useLayoutClass,
} from '../../../ui';
import {
  useAdsbStatus,
  useBluetoothStatus,
  useLocationStatus,
  type SourceStatus,
} from '../use-source-status';

function isWorking(status: SourceStatus): boolean {
  return status.color === 'success';
}

function SourceRow({ status }: { status: SourceStatus }) {
  return <NoticeRow {...status} action={isWorking(status) ? undefined : status.action} />;
}

export function NoTraffic() {
  const bluetoothStatus = useBluetoothStatus();
  const adsbStatus = useAdsbStatus();
  const locationStatus = useLocationStatus();
  const illustrationSize = useLayoutClass() === 'landscape' ? 72 : 188;
  const isReceiving = isWorking(bluetoothStatus) || isWorking(adsbStatus);

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<RadarSweep size={illustrationSize} isSweeping={isReceiving} />}
        title="No drones or aircraft detected"
        message={'Not everything that flies broadcasts.\nKeep watching the sky.'}
      />
      <ListCard>
        <SourceRow status={bluetoothStatus} />
        <SourceRow status={adsbStatus} />
        {!isWorking(locationStatus) && <SourceRow status={locationStatus} />}
      </ListCard>
      <View style={styles.coverage}>
        <InlineMessage message="Drones that send Remote ID over Wi-Fi, including DJI and Parrot models, and aircraft without ADS-B won't appear." />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  coverage: { paddingHorizontal: 16 },
});
