import type {
  AirspaceFeature,
  AirspaceProperties,
  ClassESubtype,
  TfrFeature,
} from '@drone-airspace/contract';

import { formatFaaName } from '../../../core/airspace/format-names';
import { isTfr } from '../../../core/airspace/volume';
import { formatClockTime } from '../../../core/units/format-time';
import { useServices } from '../../../providers/app-context';
import { ListRow, RaisedCard, Text } from '../../../ui';
import { DetailList } from './detail-list';
import { getDroneRule } from './drone-rules';
import { formatTimesOfUse } from './format-times-of-use';
import { LimitMetrics } from './limit-metrics';
import { TfrDetails } from './tfr-details';

const CLASS_E_KINDS: Record<ClassESubtype, string> = {
  E2: 'Airport surface area',
  E3: 'Surface extension',
  E4: 'Surface extension',
  E5: 'Transition area',
  E6: 'En route area',
  E7: 'Offshore area',
};

function formatHours({ type, isContinuous, timesOfUse }: AirspaceProperties): string {
  if (timesOfUse !== null) return formatTimesOfUse(timesOfUse);
  if (isContinuous) return 'Continuous';
  if (type === 'stadium') return 'Check the venue’s schedule';
  return type.startsWith('class') ? 'See the Chart Supplement' : 'See NOTAMs';
}

function AirspaceDetails({ properties }: { properties: AirspaceProperties }) {
  const { floor, ceiling, classESubtype, sector, activeFrom, activeTo, agency, remarks } =
    properties;
  const nowEpochMs = useServices().clock.getEpochMs();
  return (
    <>
      <LimitMetrics floor={floor} ceiling={ceiling} />
      <RaisedCard>
        <ListRow {...getDroneRule(properties)} />
      </RaisedCard>
      <DetailList
        values={{
          Kind: classESubtype && CLASS_E_KINDS[classESubtype],
          Sector: sector && formatFaaName(sector),
          [properties.timesOfUse === null ? 'Hours' : 'Local hours']: formatHours(properties),
          'Active from': activeFrom && formatClockTime(Date.parse(activeFrom), nowEpochMs),
          'Active until': activeTo && formatClockTime(Date.parse(activeTo), nowEpochMs),
          Agency: agency,
        }}
      />
      {remarks !== null && (
        <Text selectable variant="caption" color="textSecondary">
          {remarks}
        </Text>
      )}
    </>
  );
}

/** The body of a sheet or a card whose title is `formatVolumeName(feature)`. */
export function VolumeDetails({ feature }: { feature: AirspaceFeature | TfrFeature }) {
  return isTfr(feature) ? (
    <TfrDetails tfr={feature} />
  ) : (
    <AirspaceDetails properties={feature.properties} />
  );
}
