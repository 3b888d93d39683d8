import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoticeRow } from '../../../map/map-notice';
import {
  EmptyState,
  InlineMessage,
  ListCard,
  ListRow,
  MAX_CONTENT_WIDTH,
  RadarSweep,
  ScreenScrollView,
  useHasShortLines,
  useIsLargeText,
  useTextScale,
} from '../../../ui';
import {
  isSourceWorking,
  useAdsbStatus,
  useBluetoothStatus,
  useHasTrafficSource,
  useLocationStatus,
  type SourceStatus,
} from '../use-source-status';
import type { KindFilter } from './group-targets';

/** In a shorter window, a large illustration would push the sources out of view. */
const MIN_TALL_WINDOW_HEIGHT = 700;

const TITLES: Record<KindFilter, string> = {
  all: 'No drones or aircraft detected',
  aircraft: 'No aircraft detected',
  drone: 'No drones detected',
};

/** A source that is not working opens its fix, from a chevron where a button has no room. */
function SourceRow({ status }: { status: SourceStatus }) {
  const hasShortLines = useHasShortLines();
  const action = isSourceWorking(status) ? undefined : status.action;
  if (!hasShortLines) return <NoticeRow {...status} action={action} />;
  return (
    <ListRow
      icon={status.icon}
      iconColor={status.color}
      title={status.title}
      subtitle={status.message}
      onPress={action?.onPress}
    />
  );
}

/** What is monitored, and what cannot be detected. */
function Coverage() {
  const bluetoothStatus = useBluetoothStatus();
  const adsbStatus = useAdsbStatus();
  const locationStatus = useLocationStatus();
  return (
    <View style={styles.coverage}>
      <ListCard>
        <SourceRow status={bluetoothStatus} />
        <SourceRow status={adsbStatus} />
        {!isSourceWorking(locationStatus) && <SourceRow status={locationStatus} />}
      </ListCard>
      <View style={styles.note}>
        <InlineMessage message="Drones with Wi-Fi Remote ID, including DJI and Parrot models, and aircraft without ADS-B won’t appear." />
      </View>
    </View>
  );
}

interface NoTrafficProps {
  missingKind: KindFilter;
  isWide: boolean;
  onRemoveFilter: () => void;
}

export function NoTraffic({ missingKind, isWide, onRemoveFilter }: NoTrafficProps) {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT * useTextScale();
  const hasTrafficSource = useHasTrafficSource();
  const sentenceSeparator = useIsLargeText() ? ' ' : '\n';
  const hasColumns = isWide && !isTall;
  const showAllAction = { label: 'Show all traffic', onPress: onRemoveFilter };
  return (
    <ScreenScrollView>
      <View style={hasColumns ? styles.columns : styles.singleColumn}>
        <View style={hasColumns && styles.column}>
          <EmptyState
            isCompact
            illustration={<RadarSweep size={isTall ? 188 : 64} isSweeping={hasTrafficSource} />}
            title={TITLES[missingKind]}
            message={`Some traffic can’t be detected.${sentenceSeparator}Keep watching the sky.`}
            action={missingKind === 'all' ? undefined : showAllAction}
          />
        </View>
        <View style={hasColumns && styles.column}>
          <Coverage />
        </View>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  singleColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flex: 1 },
  coverage: { gap: 12 },
  note: { paddingHorizontal: 16 },
});
