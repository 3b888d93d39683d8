import Wifi from 'lucide-react-native/icons/wifi';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../providers/app-context';
import { Button, Text, Tile } from '../../ui';

/** Numbered instructions for joining a device's Wi-Fi network. */
export function ConnectionSteps({ steps }: { steps: readonly string[] }) {
  const { permissions } = useServices();
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Tile color="accent" size={24}>
            <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </Tile>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
      {/* iOS does not let an app open the Wi-Fi settings. */}
      {Platform.OS === 'android' && (
        <Button
          label="Open Wi-Fi settings"
          variant="tonal"
          icon={Wifi}
          onPress={() => permissions.openSystemSettings('wifi')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12, paddingVertical: 4 },
  step: { flexDirection: 'row', gap: 18, paddingLeft: 6 },
  text: { flex: 1, paddingTop: 2 },
});
