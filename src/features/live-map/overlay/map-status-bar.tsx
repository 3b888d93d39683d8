import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '../../../providers/app-context';
import { useDeviceState } from '../../../providers/use-runtime-state';
import { FloatingCard, Icon, Text, Touchable, useIsNarrowWindow } from '../../../ui';
import {
  useAdsbStatus,
  useBluetoothStatus,
  useLocationStatus,
  type SourceStatus,
} from '../../traffic/use-source-status';

type ItemStatus = Pick<SourceStatus, 'icon' | 'color' | 'shortLabel' | 'title' | 'action'>;

function useInternetStatus(): ItemStatus {
  const { openSystemSettings } = useServices().permissions;
  const action = { label: 'Settings', onPress: () => openSystemSettings('wifi') };
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  // TFRs are requested every few minutes, so their result is the most recent news of the server.
  const isServerUnreachable = useStore(
    useRuntime().airspace.tfrs,
    ({ failure }) => failure === 'unreachable',
  );

  if (!isOnline)
    return {
      icon: CloudOff,
      color: 'textSecondary',
      shortLabel: 'Offline',
      title: 'Offline',
      action,
    };
  if (isServerUnreachable) {
    return {
      icon: CloudOff,
      color: 'caution',
      shortLabel: 'No server',
      title: 'Server unreachable',
      action,
    };
  }
  return { icon: Globe, color: 'success', shortLabel: 'Online', title: 'Online', action };
}

export function MapStatusBar() {
  return (
    <FloatingCard role="toolbar" aria-label="Status" style={styles.bar}>
      <StatusItem name="Bluetooth" status={useBluetoothStatus()} />
      <StatusItem name="ADS-B" status={useAdsbStatus()} />
      <StatusItem name="GPS" status={useLocationStatus()} />
      <StatusItem name="Internet" status={useInternetStatus()} />
    </FloatingCard>
  );
}

function StatusItem({ name, status }: { name: string; status: ItemStatus }) {
  const { title, shortLabel } = status;
  const isNarrow = useIsNarrowWindow();
  // Voice control finds a button by its visible text, so the label has to contain that.
  const hasVisibleText = title.toLowerCase().includes(shortLabel.toLowerCase());
  return (
    <Touchable
      aria-label={hasVisibleText ? `${name}: ${title}` : `${name}: ${title}, ${shortLabel}`}
      onPress={status.action.onPress}
      style={styles.item}
    >
      <Icon icon={status.icon} color={status.color} size={isNarrow ? 14 : 16} />
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.15}
        style={isNarrow && styles.narrowLabel}
      >
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: 6,
    borderRadius: 23,
  },
  item: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  narrowLabel: { fontSize: 12 },
});
