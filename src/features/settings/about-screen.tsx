import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../providers/use-open-url';
import {
  BackHeader,
  Icon,
  ListCard,
  ListRow,
  MAX_TWO_COLUMN_WIDTH,
  RadarSweep,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '../../ui';
import { DATA_SOURCES, type DataSource } from './data-sources';

function AppIdentity() {
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.identity}>
      <RadarSweep size={112} hasTraffic />
      <Text variant="heading" align="center" style={styles.name}>
        Drone Airspace Awareness
      </Text>
      <Text selectable variant="caption" color="textSecondary">
        {`Version ${version ?? 'unknown'}`}
      </Text>
    </View>
  );
}

function DataSourceRow({ title, attribution, url }: DataSource) {
  const openUrl = useOpenUrl();
  if (url === undefined) return <ListRow title={title} subtitle={attribution} />;
  return (
    <ListRow
      title={title}
      subtitle={attribution}
      trailing={<Icon icon={ExternalLink} color="accent" size={18} />}
      onPress={() => openUrl(url)}
    />
  );
}

function AdvisoryCard() {
  return (
    <ListCard>
      <ListRow
        icon={Eye}
        iconColor="caution"
        title="Advisory only"
        subtitle="Not everything that flies broadcasts, and data can be late or wrong. This app isn’t certified for navigation or collision avoidance, and doesn’t authorize a flight. Seeing and avoiding traffic is up to you."
      />
    </ListCard>
  );
}

function PrivacyCard() {
  return (
    <ListCard>
      <ListRow
        icon={UserX}
        title="No account, no tracking"
        subtitle="The app sends no identifier and collects no analytics."
      />
      <ListRow
        icon={MapPinOff}
        title="Your exact position stays with you"
        subtitle="Weather requests round it to 0.02°, and airspace comes in 1° squares. Our server logs neither. The map provider sees the area that you view."
      />
      <ListRow
        icon={Smartphone}
        title="Stored on this device"
        subtitle="Settings, history and sightings are never sent to our server or to a cloud backup. Export what you want to keep."
      />
    </ListCard>
  );
}

function DataSourcesSection() {
  return (
    <>
      <SectionHeader title="Data sources" />
      <ListCard>
        {DATA_SOURCES.map((source) => (
          <DataSourceRow key={source.title} {...source} />
        ))}
      </ListCard>
    </>
  );
}

export function AboutScreen() {
  return (
    <Screen maxContentWidth={MAX_TWO_COLUMN_WIDTH} header={<BackHeader title="About" />}>
      <ScreenScrollView>
        <ScreenColumns
          first={
            <>
              <AppIdentity />
              <AdvisoryCard />
              <SectionHeader title="Privacy" />
              <PrivacyCard />
            </>
          }
          second={<DataSourcesSection />}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: 8 },
  name: { marginTop: 12 },
});
