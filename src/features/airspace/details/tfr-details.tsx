import {
  getTfrPageUrl,
  isTfrActive,
  type TfrFeature,
  type TfrProperties,
} from '@drone-airspace/contract';
import { format } from 'date-fns/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Timer from 'lucide-react-native/icons/timer';

import { formatTfrWindow } from '../../../core/airspace/format-tfr-window';
import { capitalizeText } from '../../../core/descriptions/join-text';
import { useServices } from '../../../providers/app-context';
import { useOpenUrl } from '../../../providers/use-open-url';
import { Button, InlineMessage, ListRow, RaisedCard, Text } from '../../../ui';
import { useTfrAge } from '../status/use-data-issues';
import { DetailList } from './detail-list';
import { LimitMetrics } from './limit-metrics';

const DETAIL_WARNINGS: Record<TfrProperties['detailStatus'], string | null> = {
  current: null,
  outdated: 'The FAA has changed this notice since these details were read. Open the full notice.',
  unavailable:
    'The area, altitudes and times of this notice could not be read. Open the full notice.',
};

function formatDateTime(isoTime: string | null): string | null {
  return isoTime && format(isoTime, 'MMM d, yyyy, h:mm a');
}

export function TfrDetails({ tfr: { properties, geometry } }: { tfr: TfrFeature }) {
  const openUrl = useOpenUrl();
  const tfrAge = useTfrAge();
  const nowEpochMs = useServices().clock.getEpochMs();
  const warning = DETAIL_WARNINGS[properties.detailStatus];
  const { floor, ceiling } = properties;
  const hasLimit = [floor, ceiling].some(
    (limit) => limit.reference !== 'unknown' || limit.valueFt !== undefined,
  );
  return (
    <>
      {warning !== null && <InlineMessage kind="caution" message={warning} />}
      {(geometry !== null || hasLimit) && <LimitMetrics floor={floor} ceiling={ceiling} />}
      <RaisedCard>
        <ListRow
          icon={Timer}
          iconColor={isTfrActive(properties.schedules, nowEpochMs) ? 'restriction' : 'caution'}
          title={formatTfrWindow(properties, nowEpochMs)}
          subtitle={properties.title}
        />
      </RaisedCard>
      {properties.purpose !== null && <Text selectable>{properties.purpose}</Text>}
      {properties.text !== null && <Text selectable>{properties.text}</Text>}
      <Button
        variant="tonal"
        icon={ExternalLink}
        label="Open the full notice"
        onPress={() => openUrl(getTfrPageUrl(properties.notamId))}
      />
      <DetailList
        values={{
          NOTAM: `FDC ${properties.notamId}`,
          Area: properties.areaName,
          Regulation: properties.regulation,
          'Notice starts': formatDateTime(properties.effectiveFrom),
          'Notice ends': formatDateTime(properties.effectiveTo),
          Checked: tfrAge && capitalizeText(tfrAge),
        }}
      />
    </>
  );
}
