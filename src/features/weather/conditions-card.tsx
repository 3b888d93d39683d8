import type { Metar, WeatherSnapshot } from '@drone-airspace/contract';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '../../core/units/format-quantity';
import type { Units } from '../../core/units/units';
import {
  formatCeiling,
  isBelowMinVisibility,
  toTemperatureQuantity,
  toVisibilityQuantity,
} from '../../core/weather/format-weather';
import { useUnits } from '../../providers/use-runtime-state';
import { Card, DetailRow, Divider, InlineMessage, Metric, MetricRow } from '../../ui';

const UNKNOWN_QUANTITY = { value: null };

/** A forecast model can miss fog that the station observes. */
function describeLowVisibility({ stationId, visibilityM }: Metar, units: Units): string | null {
  if (visibilityM === null || !isBelowMinVisibility(visibilityM)) return null;
  const visibility = formatQuantity(toVisibilityQuantity(visibilityM, units));
  return `${stationId} reports visibility of only ${visibility}.`;
}

export function ConditionsCard({ snapshot }: { snapshot: WeatherSnapshot }) {
  const { tempC, visibilityM, cloudCoverPercent, conditionsSource, metar } = snapshot;
  const units = useUnits();
  const isVisibilityLow = isBelowMinVisibility(visibilityM);
  const lowVisibilityMessage = metar && describeLowVisibility(metar, units);
  return (
    <Card>
      <MetricRow>
        <Metric
          label="Temp"
          {...(tempC === null ? UNKNOWN_QUANTITY : toTemperatureQuantity(tempC, units))}
        />
        <Metric
          label="Visibility"
          {...(visibilityM === null ? UNKNOWN_QUANTITY : toVisibilityQuantity(visibilityM, units))}
          color={isVisibilityLow ? 'caution' : 'text'}
          caption={isVisibilityLow ? 'Too low' : undefined}
        />
        <Metric label="Clouds" value={cloudCoverPercent?.toFixed(0) ?? null} unit="%" />
      </MetricRow>
      {lowVisibilityMessage !== null && (
        <InlineMessage kind="caution" message={lowVisibilityMessage} />
      )}
      {conditionsSource === 'metar' && metar !== null && (
        <InlineMessage message={`Wind and conditions are from the ${metar.stationId} METAR.`} />
      )}
      <View style={styles.ceiling}>
        <Divider />
        <DetailRow
          label={metar === null ? 'Ceiling' : `Ceiling at ${metar.stationId}`}
          value={formatCeiling(metar, units)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row has its own vertical padding.
  ceiling: { marginBottom: -12 },
});
