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
  Text,
  useHasTwoColumns,
  useScreenContentStyle,
  useTextScale,
} from '../../ui';

const MAX_WIDTH = 840;
const MAX_RADAR_SIZE = 320;
const MIN_RADAR_SIZE = 96;
/** The height of everything but the illustration, which takes the rest of the window. */
const ONE_COLUMN_CONTENT_HEIGHT = 632;
const TWO_COLUMN_CONTENT_HEIGHT = 212;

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
        subtitle="Detects nearby drones. Those with Wi-Fi Remote ID, such as DJI’s, won’t appear."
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

function ContinueControls() {
  const { device, settings } = useRuntime();
  const [isRequesting, startRequests] = useTransition();

  async function completeOnboarding(): Promise<void> {
    // In sequence, because the system shows one prompt at a time.
    await device.requestPermission('location');
    await device.requestPermission('bluetooth');
    await settings.updateSettings({ hasCompletedOnboarding: true });
  }

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        Advisory only. Keep watching the sky.
      </Text>
      <Button
        label="Continue"
        isBusy={isRequesting}
        onPress={() => startRequests(completeOnboarding)}
      />
    </>
  );
}

function Introduction({ radarSize, align }: { radarSize: number; align: 'left' | 'center' }) {
  return (
    <View style={styles.introduction}>
      {radarSize >= MIN_RADAR_SIZE && (
        <View style={styles.illustration}>
          <RadarSweep size={Math.min(radarSize, MAX_RADAR_SIZE)} hasTraffic />
        </View>
      )}
      <Text role="heading" variant="title" align={align} maxFontSizeMultiplier={1.3}>
        {'See the traffic\naround you'}
      </Text>
      <Text color="textSecondary" align={align}>
        Drones, aircraft and airspace on one map. No account, and it works without internet.
      </Text>
    </View>
  );
}

function OneColumnContent() {
  const radarSize = useWindowDimensions().height - ONE_COLUMN_CONTENT_HEIGHT * useTextScale();
  return (
    <ScrollView contentContainerStyle={[useScreenContentStyle(), styles.content]}>
      <Introduction radarSize={radarSize} align="left" />
      <SourceList />
    </ScrollView>
  );
}

function TwoColumnContent() {
  const radarSize = useWindowDimensions().height - TWO_COLUMN_CONTENT_HEIGHT * useTextScale();
  return (
    <ScrollView contentContainerStyle={[useScreenContentStyle(), styles.content, styles.columns]}>
      <View style={styles.column}>
        <Introduction radarSize={radarSize} align="center" />
      </View>
      <View style={styles.column}>
        <SourceList />
        <ContinueControls />
      </View>
    </ScrollView>
  );
}

export function OnboardingScreen() {
  return useHasTwoColumns() ? (
    <Screen hasBottomInset header={null} maxContentWidth={MAX_WIDTH}>
      <TwoColumnContent />
    </Screen>
  ) : (
    <Screen hasBottomInset header={null} footer={<ContinueControls />}>
      <OneColumnContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingTop: 16, paddingBottom: 8 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 32 },
  column: { flex: 1, gap: 12 },
  illustration: { alignItems: 'center', paddingBottom: 16 },
  introduction: { gap: 8 },
});
