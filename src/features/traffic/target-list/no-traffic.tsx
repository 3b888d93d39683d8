import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoticeRow } from '../../../map/map-notice';
import { EmptyState, InlineMessage, ListCard, RadarSweep, ScreenScrollView } from '../../../ui';
import {
  isSourceWorking,
  useAdsbStatus,
  useBluetoothStatus,
  useHasTrafficSource,
  useLocationStatus,
  type SourceStatus,
} from '../use-source-status';

/** In a shorter window, a large illustration would push the sources out of view. */
const MIN_TALL_WINDOW_HEIGHT = 700;

function SourceRow({ status }: { status: SourceStatus }) {
  return <NoticeRow {...status} action={isSourceWorking(status) ? undefined : status.action} />;
}

export function NoTraffic() {
  const bluetoothStatus = useBluetoothStatus();
  const adsbStatus = useAdsbStatus();
  const locationStatus = useLocationStatus();
  const illustrationSize = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 64 : 188;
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
