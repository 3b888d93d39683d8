import BellOff from 'lucide-react-native/icons/bell-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { getTargetName } from '../../../core/descriptions/target-identity';
import { MapChip } from '../../../map/map-chip';
import { useSettings, useTraffic } from '../../../providers/use-runtime-state';
import { useLayoutClass } from '../../../ui';
import { AirspaceNotice } from '../../airspace/status/airspace-notice';
import { TopoNotice } from '../../offline/topo-notice';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { ALERT_SETTINGS_ACTION, type LiveMapNotice } from './use-map-notices';

export function MapChips({ notices }: { notices: readonly LiveMapNotice[] }) {
  const isTablet = useLayoutClass() === 'tablet';
  return (
    <View style={[styles.chips, isTablet && styles.centered]}>
      {notices.map((notice) => (
        <NoticeChip key={notice.title} {...notice} />
      ))}
      <DisabledKindChip />
      <FollowChip />
      <AirspaceNotice />
      <TopoNotice />
    </View>
  );
}

function NoticeChip({
  icon,
  color,
  title,
  chipLabel = title,
  action,
}: Omit<LiveMapNotice, 'message'>) {
  return (
    <MapChip
      icon={icon}
      color={color}
      label={chipLabel}
      accessibilityLabel={action && `${chipLabel}. ${action.label}`}
      onPress={action?.onPress}
    />
  );
}

/** With both kinds disabled, a notice shows instead. */
function DisabledKindChip() {
  const { aircraftEnabled, dronesEnabled } = useSettings((settings) => settings.alerts);
  if (aircraftEnabled === dronesEnabled) return null;

  const title = aircraftEnabled ? 'Drone alerts off' : 'Aircraft alerts off';
  return <NoticeChip icon={BellOff} color="caution" title={title} action={ALERT_SETTINGS_ACTION} />;
}

function FollowChip() {
  const { unfollowTarget } = useLiveMap();
  const followedKey = useLiveMapState((state) => state.followedKey);
  const name = useTraffic(({ targets }) => {
    const target = targets.find(({ key }) => key === followedKey);
    return target ? getTargetName(target) : null;
  });
  if (name === null) return null;

  return (
    <MapChip
      icon={Crosshair}
      color="accent"
      label={`Following ${name}`}
      accessibilityLabel={`Stop following ${name}`}
      trailingIcon={X}
      onPress={unfollowTarget}
    />
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip, and supplies the gaps above and below it.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    minHeight: 8,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
});
