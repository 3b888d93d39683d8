import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { formatDayAndTime } from '../../core/history/describe-entry';
import { summarizeSighting, type Sighting } from '../../core/sightings/sighting';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { ListRow } from '../../ui';
import { RowSection } from '../records/row-section';
import { openSighting } from './sighting-routes';

interface RelatedSightingsProps {
  sightings: readonly Sighting[];
  isOnSheet: boolean;
}

/** The sightings of one target. */
export function RelatedSightings({ sightings, isOnSheet }: RelatedSightingsProps) {
  const nowEpochMs = useEpochMs();
  if (sightings.length === 0) return null;
  return (
    <RowSection title={`Sightings · ${sightings.length}`} isOnSheet={isOnSheet}>
      {sightings.map((sighting) => (
        <ListRow
          key={sighting.id}
          icon={NotebookPen}
          title={formatDayAndTime(sighting.observation.observedAtEpochMs, nowEpochMs)}
          subtitle={summarizeSighting(sighting)}
          subtitleLineCount={2}
          onPress={() => openSighting(sighting.id)}
        />
      ))}
    </RowSection>
  );
}
