import type { MinutePrecip, WeatherSnapshot } from '@drone-airspace/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { listForecastHours, listNextHourPrecip } from '../../core/weather/current-weather';
import { summarizePrecip } from '../../core/weather/precip-summary';
import { Card, InlineMessage, Text } from '../../ui';
import { PrecipChart } from './precip-chart';

function describeForecast(knownPoints: MinutePrecip[], resolutionMin: number | null): string {
  if (knownPoints.length === 0 || resolutionMin === null) return 'Precipitation is unknown';
  const resolution = resolutionMin === 60 ? 'Hourly' : `${resolutionMin}-minute`;
  const chancePercent = Math.round(Math.max(...knownPoints.map(({ chance }) => chance ?? 0)) * 100);
  return `${resolution} forecast${chancePercent > 0 ? ` · up to ${chancePercent}% chance` : ''}`;
}

interface PrecipCardProps {
  snapshot: WeatherSnapshot;
  nowEpochMs: number;
}

export function PrecipCard({ snapshot, nowEpochMs }: PrecipCardProps) {
  const points = listNextHourPrecip(snapshot, nowEpochMs);
  const knownPoints = points.filter(({ intensityMmH }) => intensityMmH !== null);
  const hasThunderstorm = listForecastHours(
    snapshot,
    nowEpochMs,
    nowEpochMs + millisecondsInHour,
  ).some((hour) => hour.hasThunderstorm);
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="rowTitle">
          {summarizePrecip(points)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeForecast(knownPoints, snapshot.precipResolutionMin)}
        </Text>
      </View>
      {knownPoints.length > 0 && <PrecipChart points={points} />}
      {hasThunderstorm && <InlineMessage kind="caution" message="Thunderstorms are forecast." />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12, gap: 8 },
});
