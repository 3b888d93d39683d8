import { StyleSheet, View } from 'react-native';

import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import {
  formatHeight,
  formatSignedRelativeAltitude,
  toAltitudeQuantity,
  toVerticalRateQuantity,
} from '../../../core/descriptions/target-altitude';
import type { Target } from '../../../core/traffic/target';
import { formatBearing, getCompassPoint } from '../../../core/units/format-direction';
import { toDistanceQuantity, toSpeedQuantity } from '../../../core/units/format-quantity';
import { getLengthUnit, type Units } from '../../../core/units/units';
import { useSettings, useUnits } from '../../../providers/use-runtime-state';
import { Metric, MetricRow, useIsLargeText, useIsNarrowWindow } from '../../../ui';

interface MetricText {
  value: string | null;
  unit?: string;
  caption?: string;
}

const UNKNOWN: MetricText = { value: null };
/** ADS-B reports the vertical rate in steps of 64 fpm, and one step is noise. */
const MAX_LEVEL_RATE_FPM = 64;

function describeDistance({ separation }: Target, units: Units, isNarrow: boolean): MetricText {
  if (separation === null) return UNKNOWN;
  const { distanceNm, bearingDeg } = separation;
  const distance = toDistanceQuantity(distanceNm, units);
  if (bearingDeg === null) return { ...distance, caption: 'Bearing unknown' };
  const compassPoint = isNarrow ? null : getCompassPoint(bearingDeg).abbreviation;
  return { ...distance, caption: joinText([formatBearing(bearingDeg), 'true', compassPoint], ' ') };
}

function describeAltitude(target: Target, units: Units): MetricText {
  const altitude = toAltitudeQuantity(target, units);
  const height = target.height && formatHeight(target.height, units);
  if (altitude === null) return { ...UNKNOWN, caption: height ?? undefined };
  const { value, unit, datum } = altitude;
  return datum === 'MSL'
    ? { value, unit: `${unit} MSL`, caption: height ?? undefined }
    : { value, unit, caption: joinText(['Pressure altitude', height], '\n') };
}

function describeRelativeAltitude(target: Target, units: Units): MetricText {
  const relativeAltFt = target.separation?.relativeAltFt ?? null;
  if (relativeAltFt === null) return UNKNOWN;
  return {
    value: formatSignedRelativeAltitude(target, units),
    unit: getLengthUnit(units).symbol,
    caption: target.separation?.isAltitudeApproximate ? 'Approximate' : undefined,
  };
}

function describeSpeed({ speedKt, isOnGround }: Target, units: Units): MetricText {
  const speed =
    speedKt === null ? UNKNOWN : { ...toSpeedQuantity(speedKt, units), caption: 'Over ground' };
  return isOnGround ? { ...speed, caption: 'Not airborne' } : speed;
}

function describeTrack({ trackDeg }: Target): MetricText {
  if (trackDeg === null) return UNKNOWN;
  const caption = capitalizeText(getCompassPoint(trackDeg).name);
  return { value: formatBearing(trackDeg), unit: 'true', caption };
}

function describeVerticalRate({ verticalRateFpm }: Target, units: Units): MetricText {
  if (verticalRateFpm === null) return UNKNOWN;
  const direction = verticalRateFpm > 0 ? 'Climbing' : 'Descending';
  const caption = Math.abs(verticalRateFpm) <= MAX_LEVEL_RATE_FPM ? 'Level' : direction;
  return { ...toVerticalRateQuantity(verticalRateFpm, units), caption };
}

export function TargetMetrics({ target }: { target: Target }) {
  const units = useUnits();
  const hasFixedSite = useSettings((settings) => settings.alerts.fixedSite !== null);
  const isNarrow = useIsNarrowWindow();
  const columnCount = useIsLargeText() ? 2 : 3;
  const metrics = [
    {
      label: hasFixedSite ? 'From site' : 'Distance',
      ...describeDistance(target, units, isNarrow),
    },
    { label: 'Altitude', ...describeAltitude(target, units), isWide: columnCount === 3 },
    { label: 'Relative', ...describeRelativeAltitude(target, units) },
    { label: 'Speed', ...describeSpeed(target, units) },
    { label: 'Track', ...describeTrack(target), isWide: columnCount === 3 },
    { label: 'Vertical', ...describeVerticalRate(target, units) },
  ].map((metric) => <Metric key={metric.label} {...metric} />);
  return (
    <View style={styles.metrics}>
      {Array.from({ length: metrics.length / columnCount }, (_, rowIndex) => (
        <MetricRow key={rowIndex}>
          {metrics.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </MetricRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { gap: 12, paddingVertical: 4 },
});
