import type { AltitudeLimit } from '@drone-airspace/contract';

import { formatChartLimit } from '../../../core/airspace/format-limits';
import { toLengthQuantity } from '../../../core/units/format-quantity';
import { useUnits } from '../../../providers/use-runtime-state';
import { Metric, MetricRow, useIsLargeText } from '../../../ui';

function LimitMetric({ label, limit }: { label: string; limit: AltitudeLimit }) {
  const units = useUnits();
  const caption = 'isExclusive' in limit && limit.isExclusive ? 'Not included' : undefined;
  switch (limit.reference) {
    case 'surface':
      return <Metric label={label} value="Surface" />;
    case 'unlimited':
      return <Metric label={label} value="Unlimited" />;
    case 'overlyingAirspace':
      return <Metric label={label} value="Varies" caption="Up to the airspace above" />;
    case 'flightLevel':
      return <Metric label={label} value={formatChartLimit(limit)} caption={caption} />;
    case 'unknown':
      return limit.valueFt === undefined ? (
        <Metric label={label} value={null} />
      ) : (
        <Metric
          label={label}
          {...toLengthQuantity(limit.valueFt, units)}
          caption="MSL or AGL not stated"
        />
      );
    default: {
      const { value, unit } = toLengthQuantity(limit.valueFt, units);
      return (
        <Metric
          label={label}
          value={value}
          unit={`${unit} ${limit.reference.toUpperCase()}`}
          caption={caption}
        />
      );
    }
  }
}

export function LimitMetrics({ floor, ceiling }: { floor: AltitudeLimit; ceiling: AltitudeLimit }) {
  const floorMetric = <LimitMetric label="Floor" limit={floor} />;
  const ceilingMetric = <LimitMetric label="Ceiling" limit={ceiling} />;
  return useIsLargeText() ? (
    <>
      <MetricRow>{floorMetric}</MetricRow>
      <MetricRow>{ceilingMetric}</MetricRow>
    </>
  ) : (
    <MetricRow>
      {floorMetric}
      {ceilingMetric}
    </MetricRow>
  );
}
