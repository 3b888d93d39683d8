import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { hasBannerTarget } from '../../core/alerts/banner-target';
import { OPTIONAL_PERMISSIONS, type OptionalPermission } from '../../core/settings/settings';
import { useRuntime } from '../../providers/app-context';
import {
  useDeviceState,
  useReceiverStatus,
  useSettings,
  useTraffic,
} from '../../providers/use-runtime-state';
import { Button, FloatingCard, IconButton, ListRow, useHasShortLines } from '../../ui';
import { PERMISSION_DESCRIPTIONS } from './permission-row';

/** Returns the first optional permission that is useful now and that the user has not answered. */
function useNeededPermission(): OptionalPermission | undefined {
  const statuses = useDeviceState((state) => state.permissions);
  const dismissedNames = useSettings((settings) => settings.dismissedPermissionPrompts);
  const isBackgroundEnabled = useSettings((settings) => settings.backgroundMonitoringEnabled);
  const isReceiverConnected = useReceiverStatus((status) => status.linkState === 'connected');
  const isNeeded: Record<OptionalPermission, boolean> = {
    motion: isReceiverConnected,
    notifications: isBackgroundEnabled,
  };
  // Both permissions serve alerts, which need the location first.
  if (statuses.location !== 'granted') return undefined;
  return OPTIONAL_PERMISSIONS.find(
    (name) => isNeeded[name] && statuses[name] === 'undetermined' && !dismissedNames.includes(name),
  );
}

/** A card over the Map that offers an optional permission once. It hides during an alert banner. */
export function PermissionPrompt() {
  const { device, settings } = useRuntime();
  const name = useNeededPermission();
  const hasShortLines = useHasShortLines();
  const isAlerting = useTraffic(({ targets }) => hasBannerTarget(targets));
  if (name === undefined || isAlerting) return null;
  const { icon, title, reason } = PERMISSION_DESCRIPTIONS[name];

  const dismissPrompt = () =>
    settings.updateSettings(({ dismissedPermissionPrompts }) => ({
      dismissedPermissionPrompts: [...dismissedPermissionPrompts, name],
    }));

  const requestPermission = async () => {
    // A grant is not stored, so that the prompt returns if the system resets the permission.
    if ((await device.requestPermission(name)) !== 'granted') await dismissPrompt();
  };

  const actions = (
    <View style={styles.actions}>
      <Button
        label="Allow"
        accessibilityLabel={`Allow ${title}`}
        variant="link"
        onPress={() => void requestPermission()}
      />
      <IconButton
        icon={X}
        color="textSecondary"
        accessibilityLabel="Not now"
        onPress={() => void dismissPrompt()}
      />
    </View>
  );
  return (
    <FloatingCard style={styles.card}>
      <ListRow
        icon={hasShortLines ? undefined : icon}
        title={title}
        subtitle={reason}
        trailing={actions}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, boxShadow: [] },
  actions: { flexDirection: 'row', marginRight: -12 },
});
