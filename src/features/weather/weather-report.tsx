import type { WeatherSnapshot } from '@drone-airspace/contract';

import { listUnexpiredAlerts } from '../../core/weather/current-weather';
import { ScreenColumns, useHasTwoColumns } from '../../ui';
import { isSevereAlert } from './alert-severity';
import { AlertsCard } from './alerts-card';
import { ConditionsCard } from './conditions-card';
import { GustsCard } from './gusts-card';
import { MetarCard } from './metar-card';
import { PrecipCard } from './precip-card';
import { WeatherAttribution } from './weather-attribution';
import { WindCard } from './wind-card';

interface WeatherReportProps {
  snapshot: WeatherSnapshot;
  /** False when `snapshot` is stale, or may be for another position. */
  isCurrent: boolean;
  nowEpochMs: number;
}

export function WeatherReport({ snapshot, isCurrent, nowEpochMs }: WeatherReportProps) {
  const alerts = listUnexpiredAlerts(snapshot, nowEpochMs);
  // With two columns the alerts are at the top already.
  const areAlertsFirst = !useHasTwoColumns() && alerts.some(isSevereAlert);
  const alertsCard = (
    <AlertsCard
      alerts={alerts}
      alertsStatus={snapshot.alertsStatus}
      isCurrent={isCurrent}
      nowEpochMs={nowEpochMs}
    />
  );

  return (
    <>
      <ScreenColumns
        first={
          <>
            {areAlertsFirst && alertsCard}
            <WindCard conditions={snapshot} isCurrent={isCurrent} />
            <ConditionsCard snapshot={snapshot} />
            <PrecipCard snapshot={snapshot} nowEpochMs={nowEpochMs} />
          </>
        }
        second={
          <>
            {!areAlertsFirst && alertsCard}
            <GustsCard snapshot={snapshot} nowEpochMs={nowEpochMs} />
            <MetarCard snapshot={snapshot} nowEpochMs={nowEpochMs} />
          </>
        }
      />
      <WeatherAttribution attributions={snapshot.attributions} />
    </>
  );
}
