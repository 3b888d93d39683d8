import Wifi from 'lucide-react-native/icons/wifi';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../providers/app-context';
import { Button, Text, Tile, useTextScale } from '../../ui';

const NUMBER_TILE_SIZE = 24;

/** Numbered instructions for joining a device's Wi-Fi network. */
export function ConnectionSteps({ steps }: { steps: readonly string[] }) {
  const { permissions } = useServices();
  const firstLineHeight = NUMBER_TILE_SIZE * useTextScale();
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { height: firstLineHeight }]}>
            <Tile color="accent" size={NUMBER_TILE_SIZE}>
              <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.2}>
                {index + 1}
              </Text>
            </Tile>
          </View>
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
  number: { justifyContent: 'center' },
  text: { flex: 1, paddingTop: 2 },
});
