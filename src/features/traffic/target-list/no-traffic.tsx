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
  isSourceWorking,
  useAdsbStatus,
  useBluetoothStatus,
  useHasTrafficSource,
  useLocationStatus,
  type SourceStatus,
} from '../use-source-status';

function SourceRow({ status }: { status: SourceStatus }) {
  return <NoticeRow {...status} action={isSourceWorking(status) ? undefined : status.action} />;
}

export function NoTraffic() {
  const bluetoothStatus = useBluetoothStatus();
  const adsbStatus = useAdsbStatus();
  const locationStatus = useLocationStatus();
  const illustrationSize = useLayoutClass() === 'landscape' ? 72 : 188;
  const hasTrafficSource = useHasTrafficSource();

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<RadarSweep size={illustrationSize} isSweeping={hasTrafficSource} />}
        title="No drones or aircraft detected"
        message={'Not everything that flies broadcasts.\nKeep watching the sky.'}
      />
      <ListCard>
        <SourceRow status={bluetoothStatus} />
        <SourceRow status={adsbStatus} />
        {!isSourceWorking(locationStatus) && <SourceRow status={locationStatus} />}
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
