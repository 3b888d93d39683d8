import { format } from 'date-fns/format';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { View } from 'react-native';

import { summarizeSighting, type Sighting } from '../../core/sightings/sighting';
import { useRuntime } from '../../providers/app-context';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { EmptyState, IconTile, useTextScale } from '../../ui';
import { RecordList } from '../records/record-list';
import { RecordRow } from '../records/record-row';
import { ExportButtons } from '../records/share-buttons';
import { openSighting, openSightingForm } from './sighting-routes';

/** The buttons share a line with the search field where both fit. */
const EXPORT_BUTTONS_WIDTH = 288;

function getObservedAtEpochMs({ observation }: Sighting): number {
  return observation.observedAtEpochMs;
}

const SightingRow = memo(function SightingRow({ item }: { item: Sighting }) {
  return (
    <RecordRow
      identity={item.observation.identity}
      epochMs={getObservedAtEpochMs(item)}
      summary={summarizeSighting(item)}
      onPress={() => openSighting(item.id)}
    />
  );
});

function LogExportButtons() {
  const { getAllSightings } = useRuntime().history.sightings;
  const flexBasis = EXPORT_BUTTONS_WIDTH * useTextScale();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      <ExportButtons
        name={`sightings-${format(useEpochMs(), 'yyyy-MM-dd')}`}
        getContent={async () => ({ sightings: await getAllSightings(), track: null })}
      />
    </View>
  );
}

export function SightingList() {
  return (
    <RecordList
      subject="sightings"
      searchPlaceholder="Notes or ID"
      getPage={useRuntime().history.sightings.getSightingPage}
      getEpochMs={getObservedAtEpochMs}
      Row={SightingRow}
      actions={<LogExportButtons />}
      emptyState={
        <EmptyState
          illustration={<IconTile icon={NotebookPen} size={72} />}
          title="No sightings yet"
          message="Tap Log on any drone to get a report with its track and operator."
          action={{ label: 'Log a visual sighting', onPress: () => openSightingForm(null) }}
        />
      }
    />
  );
}
