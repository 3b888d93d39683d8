import type { WeatherAlert } from '@drone-airspace/contract';
import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';

import { listUnexpiredAlerts } from '../../core/weather/current-weather';
import { formatAlertPeriod } from '../../core/weather/format-weather';
import { useRuntime } from '../../providers/app-context';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { BackHeader, EmptyState, IconTile, navigateBack, Screen, ScreenScrollView } from '../../ui';
import { SEVERITY_BADGES } from './alert-severity';
import { AlertText } from './alert-text';
import { SummaryCard } from './summary-card';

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
  return (
    <>
      <SummaryCard
        icon={TriangleAlert}
        badge={SEVERITY_BADGES[alert.severity]}
        title={alert.title}
        subtitle={formatAlertPeriod(alert, nowEpochMs)}
      />
      <AlertText alert={alert} />
    </>
  );
}
