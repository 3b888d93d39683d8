import type { WeatherConditions } from '@drone-airspace/contract';
import { StyleSheet, View } from 'react-native';

import { METERS_PER_FOOT } from '../../core/units/conversions';
import { formatBearing, getCompassPoint } from '../../core/units/format-direction';
import { toSpeedQuantity } from '../../core/units/format-quantity';
import { getLengthUnit, type Units } from '../../core/units/units';
import { exceedsWindLimit, getPeakGustKt } from '../../core/weather/wind-limit';
import { useSettings, useUnits } from '../../providers/use-runtime-state';
import { Card, Metric, MetricRow, useColumnWidth, useTextScale } from '../../ui';
import { useCompassSize, WindCompass } from './wind-compass';

/** The width that two columns of metrics and the card's padding need beside the compass. */
const MIN_METRICS_WIDTH = 212;

/** Rounds to tens, because the forecast's levels are approximate: 80 m reads as 260 ft. */
function formatHeightLabel(heightM: number, units: Units): string {
  const { symbol, factor } = getLengthUnit(units);
  return `At ${Math.round(((heightM / METERS_PER_FOOT) * factor) / 10) * 10} ${symbol}`;
}

function useIsOverWindLimit(speedKt: number | null): boolean {
  return useSettings(({ windLimitKt, units }) => exceedsWindLimit(speedKt, windLimitKt, units));
}

interface WindCardProps {
  conditions: WeatherConditions;
  isCurrent: boolean;
}

export function WindCard({ conditions, isCurrent }: WindCardProps) {
  const { windKt, windDirDeg, wind80mKt, wind120mKt } = conditions;
  const units = useUnits();
  const textScale = useTextScale();
  const compassSize = useCompassSize();
  const isWide = useColumnWidth() >= compassSize + MIN_METRICS_WIDTH * textScale;
  const currentColor = useIsOverWindLimit(windKt) ? 'warning' : 'accent';
  const isCalm = windKt !== null && Math.round(windKt) === 0;
  const directionDeg = isCalm ? null : windDirDeg;

  const windsAloft = (
    <MetricRow>
      <SpeedMetric label={formatHeightLabel(80, units)} speedKt={wind80mKt} />
      <SpeedMetric label={formatHeightLabel(120, units)} speedKt={wind120mKt} />
    </MetricRow>
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.row, isWide && styles.wideRow]}>
        <View style={!isWide && [styles.compassColumn, { minWidth: compassSize }]}>
          <WindCompass
            speed={windKt === null ? null : toSpeedQuantity(windKt, units)}
            directionDeg={directionDeg}
            color={isCurrent ? currentColor : 'stale'}
          />
        </View>
        <View style={styles.metrics}>
          <MetricRow>
            {directionDeg === null ? (
              <Metric label="Direction" value={isCalm ? 'Calm' : null} />
            ) : (
              <Metric
                label="From"
                value={formatBearing(directionDeg)}
                unit={getCompassPoint(directionDeg).abbreviation}
              />
            )}
            <SpeedMetric label="Gusts" speedKt={getPeakGustKt(conditions)} />
          </MetricRow>
          {isWide && windsAloft}
        </View>
      </View>
      {!isWide && windsAloft}
    </Card>
  );
}

function SpeedMetric({ label, speedKt }: { label: string; speedKt: number | null }) {
  const units = useUnits();
  const isOverLimit = useIsOverWindLimit(speedKt);
  if (speedKt === null) return <Metric label={label} value={null} />;
  return (
    <Metric
      label={label}
      {...toSpeedQuantity(speedKt, units)}
      color={isOverLimit ? 'warning' : 'text'}
      caption={isOverLimit ? 'Over limit' : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  metrics: { flex: 1, gap: 16 },
  compassColumn: { flex: 1, alignItems: 'flex-start' },
  wideRow: { gap: 16 },
});
