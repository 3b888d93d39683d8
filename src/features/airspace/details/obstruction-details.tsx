import type {
  ObstructionFeature,
  ObstructionLighting,
  ObstructionProperties,
} from '@drone-airspace/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import type { ReactNode } from 'react';

import { getFeaturePosition } from '../../../core/airspace/cell-index';
import { formatCoordinate } from '../../../core/units/format-direction';
import { formatLength, toLengthQuantity } from '../../../core/units/format-quantity';
import { useUnits } from '../../../providers/use-runtime-state';
import { ListRow, Metric, MetricRow, RaisedCard } from '../../../ui';
import { DetailList } from './detail-list';

const LIGHTING_NAMES: Record<ObstructionLighting, string> = {
  red: 'Red lights',
  synchronizedRed: 'Synchronized red lights',
  mediumWhiteStrobe: 'White strobe',
  highWhiteStrobe: 'High-intensity white strobe',
  mediumWhiteStrobeAndRed: 'Red and white strobe',
  highWhiteStrobeAndRed: 'Red and high-intensity strobe',
  catenary: 'Catenary lights',
  flood: 'Floodlights',
};

function formatLighting({ lit, lighting }: ObstructionProperties): string {
  if (lighting !== null) return LIGHTING_NAMES[lighting];
  if (lit === null) return 'Lighting unknown';
  return lit ? 'Lit' : 'Not lit';
}

interface ObstructionDetailsProps {
  obstruction: ObstructionFeature;
  /** The actions, which precede the long list of details. */
  children?: ReactNode;
}

export function ObstructionDetails({ obstruction, children }: ObstructionDetailsProps) {
  const { properties } = obstruction;
  const units = useUnits();
  const height = toLengthQuantity(properties.heightAglFt, units);
  const elevation = toLengthQuantity(properties.heightMslFt, units);
  const formatAccuracy = (accuracyFt: number | null) =>
    accuracyFt === null ? 'Unknown' : `±${formatLength(accuracyFt, units)}`;
  return (
    <>
      <MetricRow>
        <Metric label="Height" value={height.value} unit={`${height.unit} AGL`} />
        <Metric label="Top" value={elevation.value} unit={`${elevation.unit} MSL`} />
      </MetricRow>
      <RaisedCard>
        <ListRow
          icon={properties.lit === false ? LightbulbOff : Lightbulb}
          iconColor={properties.lit ? 'accent' : 'caution'}
          title={formatLighting(properties)}
        />
      </RaisedCard>
      {children}
      <DetailList
        values={{
          Structures: properties.quantity > 1 ? String(properties.quantity) : null,
          Position: formatCoordinate(getFeaturePosition(obstruction)),
          'Position accuracy': formatAccuracy(properties.horizontalAccuracyFt),
          'Height accuracy': formatAccuracy(properties.verticalAccuracyFt),
          Record: `${obstruction.id} · ${properties.isVerified ? 'verified' : 'not verified'}`,
          'Last changed':
            properties.actionDate && format(parseISO(properties.actionDate), 'MMM d, yyyy'),
        }}
      />
    </>
  );
}
