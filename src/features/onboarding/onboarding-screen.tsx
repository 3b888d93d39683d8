import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTransition } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRuntime } from '../../providers/app-context';
import {
  Button,
  ListCard,
  ListRow,
  RadarSweep,
  Screen,
  SCREEN_CONTENT_STYLE,
  Text,
  useLayoutClass,
} from '../../ui';

const MAX_RADAR_SIZE = 280;
const MIN_RADAR_SIZE = 96;
/** The height of everything but the illustration, which takes the rest of the window. */
const CONTENT_HEIGHT = 632;

function SourceList() {
  return (
    <ListCard>
      <ListRow
        icon={MapPin}
        title="Location"
        subtitle="Measures how far traffic is from you. Never linked to who you are."
      />
      <ListRow
        icon={Bluetooth}
        iconColor="drone"
        title="Bluetooth"
        subtitle="Detects nearby drones. Those with Wi-Fi Remote ID, such as DJI's, won't appear."
      />
      <ListRow
        icon={RadioTower}
        iconColor="aircraft"
        title="ADS-B receiver"
        subtitle="You need one to see aircraft. You can connect it later."
      />
    </ListCard>
  );
}

function ContinueButton() {
  const { device, settings } = useRuntime();
  const [isRequesting, startRequests] = useTransition();

  async function completeOnboarding(): Promise<void> {
    // In sequence, because the system shows one prompt at a time.
    await device.requestPermission('location');
    await device.requestPermission('bluetooth');
    await settings.updateSettings({ hasCompletedOnboarding: true });
  }

  return (
    <Button
      label="Continue"
      isBusy={isRequesting}
      onPress={() => startRequests(completeOnboarding)}
    />
  );
}

export function OnboardingScreen() {
  const isLandscape = useLayoutClass() === 'landscape';
  const { height, fontScale } = useWindowDimensions();
  const radarSize = Math.min(MAX_RADAR_SIZE, height - CONTENT_HEIGHT * fontScale);
  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        Advisory only. Keep watching the sky.
      </Text>
      <ContinueButton />
    </>
  );
  return (
    <Screen hasBottomInset header={null} footer={footer}>
      <ScrollView
        contentContainerStyle={[
          SCREEN_CONTENT_STYLE,
          styles.content,
          isLandscape && styles.columns,
        ]}
      >
        {radarSize >= MIN_RADAR_SIZE && (
          <View style={styles.illustration}>
            <RadarSweep size={radarSize} hasTraffic />
          </View>
        )}
        <View style={[styles.introduction, isLandscape && styles.narrowColumn]}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {'See the traffic\naround you'}
          </Text>
          <Text color="textSecondary">
            Drones, aircraft and airspace on one map. No account, and it works without internet.
          </Text>
        </View>
        <View style={isLandscape && styles.wideColumn}>
          <SourceList />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 16, paddingBottom: 8 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3 },
  illustration: { alignItems: 'center', paddingBottom: 8 },
  introduction: { gap: 8 },
});
