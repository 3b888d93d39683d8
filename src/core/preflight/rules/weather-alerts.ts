import { isWeatherStale, listUnexpiredAlerts } from '../../weather/current-weather';
import { formatAlertPeriod } from '../../weather/format-weather';
import type { Finding, PreflightInput } from '../finding';
import { overlapsFlight } from '../flight-plan';
import type { FlightWeather } from '../flight-weather';
import { formatSourceAge } from '../source-ages';

export function checkWeatherAlerts(
  { snapshot }: FlightWeather,
  { plan, nowEpochMs }: PreflightInput,
): Finding[] {
  const findings = listUnexpiredAlerts(snapshot, nowEpochMs).map((alert): Finding => {
    const isDuringFlight = overlapsFlight(plan, alert.onset, alert.expires);
    return {
      id: `weatherAlert:${alert.id}`,
      topic: 'weatherAlert',
      status: isDuringFlight ? 'caution' : 'info',
      title: alert.title,
      subtitle: formatAlertPeriod(alert, nowEpochMs),
      explanation: `This alert is ${isDuringFlight ? '' : 'not '}in effect during your flight.`,
      source: { type: 'weatherAlert', alert },
    };
  });

  const identity = { id: 'weatherAlerts', topic: 'weatherAlert' } as const;
  if (snapshot.alertsStatus !== 'ok') {
    findings.push({
      ...identity,
      status: 'unknown',
      title: 'Weather alerts unavailable',
      subtitle:
        snapshot.alertsStatus === 'notCovered'
          ? 'The alert service does not cover this spot'
          : 'The alert service did not answer',
      explanation: 'A warning may be in effect. Check another source before you fly.',
    });
  } else if (findings.length === 0 && !isWeatherStale(snapshot, nowEpochMs)) {
    findings.push({
      ...identity,
      status: 'clear',
      title: 'No weather alerts',
      subtitle: `Checked ${formatSourceAge(snapshot.fetchedAt, nowEpochMs)}`,
      explanation: 'No warning, watch or advisory has been issued for this spot.',
    });
  }
  return findings;
}
