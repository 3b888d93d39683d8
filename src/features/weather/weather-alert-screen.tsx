import type { WeatherAlert } from '@drone-airspace/contract';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { splitAlertText, type AlertParagraph } from '../../core/weather/alert-text';
import { listUnexpiredAlerts } from '../../core/weather/current-weather';
import { formatAlertPeriod } from '../../core/weather/format-weather';
import { useRuntime } from '../../providers/app-context';
import { useEpochMs } from '../../providers/use-epoch-ms';
import {
  BackHeader,
  Badge,
  Card,
  EmptyState,
  IconTile,
  navigateBack,
  Screen,
  ScreenScrollView,
  Text,
} from '../../ui';
import { SEVERITY_BADGES } from './alert-severity';

export function WeatherAlertScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const snapshot = useStore(useRuntime().weather.state, (state) => state.snapshot);
  const nowEpochMs = useEpochMs();
  const alerts = snapshot === null ? [] : listUnexpiredAlerts(snapshot, nowEpochMs);
  const alert = alerts.find((candidate) => candidate.id === id);

  return (
    <Screen header={<BackHeader title="Weather alert" />}>
      <ScreenScrollView>
        {alert ? (
          <AlertDetails alert={alert} nowEpochMs={nowEpochMs} />
        ) : (
          <EmptyState
            illustration={<IconTile icon={Clock} color="stale" size={72} />}
            title="This alert has ended or changed"
            message="Weather lists the alerts that are in effect."
            action={{ label: 'Back to Weather', onPress: navigateBack }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function AlertDetails({ alert, nowEpochMs }: { alert: WeatherAlert; nowEpochMs: number }) {
  const badge = SEVERITY_BADGES[alert.severity];
  return (
    <>
      <Card>
        <View style={styles.symbols}>
          <IconTile icon={TriangleAlert} color={badge.color} size={44} />
          <Badge {...badge} />
        </View>
        <View style={styles.paragraph}>
          <Text role="heading" variant="heading">
            {alert.title}
          </Text>
          <Text color="textSecondary">{formatAlertPeriod(alert, nowEpochMs)}</Text>
        </View>
      </Card>
      <AlertText alert={alert} />
    </>
  );
}

export function AlertText({ alert }: { alert: WeatherAlert }) {
  return (
    <>
      <ParagraphCard paragraphs={splitAlertText(alert.description ?? '')} />
      <ParagraphCard paragraphs={[{ label: 'What to do', text: alert.instruction ?? '' }]} />
      <ParagraphCard
        paragraphs={[
          { label: 'Area', text: alert.area ?? '' },
          { label: 'Issued by', text: alert.sender ?? '' },
        ]}
      />
    </>
  );
}

/** Omits empty paragraphs, and renders nothing when all are empty. */
function ParagraphCard({ paragraphs }: { paragraphs: AlertParagraph[] }) {
  const visibleParagraphs = paragraphs.filter(({ text }) => text !== '');
  if (visibleParagraphs.length === 0) return null;
  return (
    <Card style={styles.paragraphCard}>
      {visibleParagraphs.map(({ label, text }, index) => (
        <View key={index} style={styles.paragraph}>
          {label !== null && (
            <Text variant="overline" color="textSecondary">
              {label}
            </Text>
          )}
          <Text selectable>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  paragraphCard: { gap: 16 },
  paragraph: { gap: 4 },
});
