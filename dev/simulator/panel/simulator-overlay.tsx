import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useSettings } from '../../../src/providers/use-runtime-state';
import { Button, FloatingCard, IconButton, Screen, ScreenScrollView, Text } from '../../../src/ui';
import { ControlPanel, type ControlPanelProps } from './control-panel';

/** A tab at the left edge of every screen after onboarding, which opens the control panel. */
export function SimulatorOverlay(props: ControlPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const hasCompletedOnboarding = useSettings((settings) => settings.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) return null;

  const closePanel = () => setIsOpen(false);
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        Simulator
      </Text>
      <Button label="Done" variant="link" onPress={closePanel} />
    </View>
  );
  return (
    <>
      <FloatingCard style={styles.tab}>
        <IconButton
          icon={FlaskConical}
          accessibilityLabel="Simulator"
          onPress={() => setIsOpen(true)}
        />
      </FloatingCard>
      <Modal
        visible={isOpen}
        animationType="slide"
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={closePanel}
      >
        <SafeAreaProvider>
          <Screen header={header} hasBottomInset>
            <ScreenScrollView>
              <ControlPanel {...props} />
            </ScreenScrollView>
          </Screen>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', top: '55%', left: -16, paddingLeft: 14 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
  },
});
