import type { AirportFeature, AirportProperties } from '@drone-airspace/contract';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';

import { getFeaturePosition } from '../../../core/airspace/cell-index';
import { formatFaaName } from '../../../core/airspace/format-names';
import { formatCoordinate } from '../../../core/units/format-direction';
import { toLengthQuantity } from '../../../core/units/format-quantity';
import { useUnits } from '../../../providers/use-runtime-state';
import { ListRow, Metric, MetricRow, RaisedCard } from '../../../ui';
import { DetailList } from './detail-list';

function formatUse({ isMilitary, isPrivate }: AirportProperties): string | null {
  if (isMilitary) return 'Military';
  if (isPrivate === null) return null;
  return isPrivate ? 'Private' : 'Public';
}

export function AirportDetails({ airport }: { airport: AirportFeature }) {
  const { type, faaId, icaoId, elevationMslFt, city } = airport.properties;
  const units = useUnits();
  const elevation = elevationMslFt === null ? null : toLengthQuantity(elevationMslFt, units).value;
  return (
    <>
      <MetricRow>
        <Metric label="Identifier" value={icaoId ?? faaId} />
        <Metric label="Elevation" value={elevation} unit={`${units.length} MSL`} />
        <Metric label="Use" value={formatUse(airport.properties)} />
      </MetricRow>
      <RaisedCard>
        <ListRow
          icon={PlaneLanding}
          iconColor="aircraft"
          title={type === 'heliport' ? 'Expect low helicopters' : 'Expect low aircraft'}
          subtitle="Drones must give way and stay out of the traffic pattern"
        />
      </RaisedCard>
      <DetailList
        values={{
          City: city && formatFaaName(city),
          Position: formatCoordinate(getFeaturePosition(airport)),
        }}
      />
    </>
  );
}
