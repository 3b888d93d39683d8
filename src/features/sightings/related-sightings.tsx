import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { formatDayAndTime } from '../../core/history/describe-entry';
import { summarizeSighting, type Sighting } from '../../core/sightings/sighting';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { ListRow, RaisedCard, SectionHeader } from '../../ui';
import { openSighting } from './sighting-routes';

/** The sightings of one target, for a sheet. */
export function RelatedSightings({ sightings }: { sightings: readonly Sighting[] }) {
  const nowEpochMs = useEpochMs();
  if (sightings.length === 0) return null;
  return (
    <>
      <SectionHeader title={`Sightings · ${sightings.length}`} />
      <RaisedCard>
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
      </RaisedCard>
    </>
  );
}
