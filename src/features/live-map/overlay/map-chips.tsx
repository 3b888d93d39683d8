import BellOff from 'lucide-react-native/icons/bell-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { getTargetName } from '../../../core/descriptions/target-identity';
import { MapChip } from '../../../map/map-chip';
import { useSettings, useTraffic } from '../../../providers/use-runtime-state';
import { AirspaceNotice } from '../../airspace/status/airspace-notice';
import { useSourceProblems } from '../../traffic/use-source-status';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { openAlertSettings } from './map-notices';

/** With `isSpaceLimited`, the chips give way to the banner of three failed sources. */
export function MapChips({ isSpaceLimited }: { isSpaceLimited: boolean }) {
  if (useSourceProblems().length > 2 && isSpaceLimited) return null;
  return (
    <View style={styles.chips}>
      <DisabledKindChip />
      <FollowChip />
      <AirspaceNotice />
    </View>
  );
}

/** With both kinds disabled, a notice shows instead. */
function DisabledKindChip() {
  const { aircraftEnabled, dronesEnabled } = useSettings((settings) => settings.alerts);
  if (aircraftEnabled === dronesEnabled) return null;

  const label = aircraftEnabled ? 'Drone alerts off' : 'Aircraft alerts off';
  return (
    <MapChip
      icon={BellOff}
      color="caution"
      label={label}
      accessibilityLabel={`${label}. Change`}
      onPress={openAlertSettings}
    />
  );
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
  // A chip's touch target is taller than the chip, and supplies the gap above it.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -8,
    pointerEvents: 'box-none',
  },
});
