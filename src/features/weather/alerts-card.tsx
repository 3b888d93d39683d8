import type { WeatherAlert, WeatherSnapshot } from '@drone-airspace/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { formatAlertPeriod } from '../../core/weather/format-weather';
import {
  Badge,
  Icon,
  ListCard,
  ListRow,
  useIsLargeText,
  useIsNarrowWindow,
  type ListRowProps,
} from '../../ui';
import { SEVERITY_BADGES } from './alert-severity';

const STATUS_ROWS = {
  ok: { icon: CircleCheck, iconColor: 'success', title: 'No weather alerts' },
  outdated: {
    icon: CircleAlert,
    iconColor: 'stale',
    title: 'New alerts are unknown',
    subtitle: 'Some may be in effect where you are now.',
  },
  unavailable: {
    icon: CircleAlert,
    iconColor: 'caution',
    title: 'Weather alerts unavailable',
    subtitle: 'Some may be in effect. Check another source before you fly.',
  },
  notCovered: {
    icon: Info,
    iconColor: 'stale',
    title: 'No alert coverage here',
    subtitle: 'Check the local weather service.',
  },
} satisfies Record<string, ListRowProps>;

interface AlertsCardProps {
  alerts: readonly WeatherAlert[];
  alertsStatus: WeatherSnapshot['alertsStatus'];
  isCurrent: boolean;
  nowEpochMs: number;
}

export function AlertsCard({ alerts, alertsStatus, isCurrent, nowEpochMs }: AlertsCardProps) {
  const status = isCurrent ? alertsStatus : 'outdated';
  return (
    <ListCard>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} nowEpochMs={nowEpochMs} />
      ))}
      {(status !== 'ok' || alerts.length === 0) && <ListRow {...STATUS_ROWS[status]} />}
    </ListCard>
  );
}

function AlertRow({ alert, nowEpochMs }: { alert: WeatherAlert; nowEpochMs: number }) {
  const badge = SEVERITY_BADGES[alert.severity];
  const isNarrow = useIsNarrowWindow();
  const hasBadge = !useIsLargeText() && !isNarrow;
  const period = formatAlertPeriod(alert, nowEpochMs);
  const badgeWithChevron = (
    <View style={styles.trailing}>
      <Badge {...badge} />
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </View>
  );
  return (
    <ListRow
      icon={TriangleAlert}
      iconColor={badge.color}
      title={alert.title}
      subtitle={hasBadge ? period : `${period} · ${badge.label.toLowerCase()}`}
      trailing={hasBadge ? badgeWithChevron : undefined}
      onPress={() => router.navigate({ pathname: '/weather/alert', params: { id: alert.id } })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
