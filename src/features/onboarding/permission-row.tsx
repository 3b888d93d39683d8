import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { useRuntime, useServices } from '../../providers/app-context';
import { useDeviceState } from '../../providers/use-runtime-state';
import type { PermissionName } from '../../services/system';
import { Button, Icon, ListRow } from '../../ui';

export const PERMISSION_DESCRIPTIONS: Record<
  PermissionName,
  { icon: LucideIcon; title: string; reason: string }
> = {
  location: { icon: MapPin, title: 'Precise location', reason: 'Your distance to traffic' },
  bluetooth: { icon: Bluetooth, title: 'Bluetooth', reason: 'Detects nearby drones' },
  motion: { icon: Gauge, title: 'Motion', reason: 'Altitude from the barometer' },
  notifications: { icon: Bell, title: 'Notifications', reason: 'Alerts on the lock screen' },
};

/** Returns the button that obtains a permission: its prompt, or the system settings after a denial. */
export function usePermissionAction(name: PermissionName) {
  const { permissions } = useServices();
  const { device } = useRuntime();
  const status = useDeviceState((state) => state.permissions[name]);
  const { title } = PERMISSION_DESCRIPTIONS[name];
  const settingsPage = name === 'location' || name === 'bluetooth' ? name : 'app';
  return status === 'undetermined'
    ? {
        label: 'Allow',
        accessibilityLabel: `Allow ${title}`,
        onPress: () => void device.requestPermission(name),
      }
    : {
        label: 'Settings',
        accessibilityLabel: `${title} settings`,
        onPress: () => permissions.openSystemSettings(settingsPage),
      };
}

export function PermissionRow({ name }: { name: PermissionName }) {
  const isGranted = useDeviceState((state) => state.permissions[name] === 'granted');
  const { onPress } = usePermissionAction(name);
  const { icon, title, reason } = PERMISSION_DESCRIPTIONS[name];
  const trailing = isGranted ? (
    <View accessible role="img" aria-label={`${title} allowed`}>
      <Icon icon={Check} color="success" />
    </View>
  ) : (
    <Button label="Allow" accessibilityLabel={`Allow ${title}`} variant="link" onPress={onPress} />
  );
  return (
    <ListRow
      icon={icon}
      iconColor={isGranted ? 'success' : 'caution'}
      title={title}
      subtitle={reason}
      trailing={trailing}
    />
  );
}
