import BellRing from 'lucide-react-native/icons/bell-ring';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../providers/app-context';
import { Button, Card, InlineMessage, Text, useTheme } from '../../ui';
import { ConnectionSteps } from './connection-steps';
import { SourceHeader } from './source-header';
import { useAlertDevice } from './use-alert-device';

const CONNECTION_STEPS = [
  'Turn on your uAvionix skyAlert.',
  'Join its Wi-Fi network.',
  'If asked, allow local network access. The app needs it to reach the device.',
];

function SearchProgress({ message }: { message: string }) {
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={useTheme().colors.textSecondary} />
      <Text color="textSecondary" style={styles.progressMessage}>
        {message}
      </Text>
    </View>
  );
}

function SetupInstructions() {
  const { permissions } = useServices();
  return (
    <>
      <ConnectionSteps steps={CONNECTION_STEPS} />
      {Platform.OS === 'ios' && (
        <Button
          label="Check local network access"
          variant="tonal"
          onPress={() => permissions.openSystemSettings('app')}
        />
      )}
      <SearchProgress message="Still looking. Its settings appear here once it answers." />
    </>
  );
}

export function AlertDeviceStatusCard() {
  const { connection, status, syncTime } = useAlertDevice();
  const hasBeenConnected = syncTime !== null;
  return (
    <Card>
      <SourceHeader
        icon={BellRing}
        title="uAvionix skyAlert"
        subtitle={hasBeenConnected ? `Last synced ${syncTime}` : 'Traffic alert receiver'}
        status={status}
      />
      {connection === 'searching' && (
        <SearchProgress message="Reading its settings. This needs local network access." />
      )}
      {connection === 'disconnected' && !hasBeenConnected && <SetupInstructions />}
      {connection === 'disconnected' && hasBeenConnected && (
        <InlineMessage message="Rejoin its Wi-Fi to change these settings." />
      )}
      {connection === 'unsupportedDevice' && (
        <InlineMessage
          kind="error"
          message="The device on this Wi-Fi isn’t a skyAlert, so the app won’t change it. Join your skyAlert’s network."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingLeft: 8 },
  progressMessage: { flex: 1 },
});
