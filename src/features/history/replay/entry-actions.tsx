import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';

import type { RecordedTrack } from '../../../core/history/track';
import { createTrackContent, getExportName } from '../../../core/sightings/export-content';
import { createTrackObservation, type Sighting } from '../../../core/sightings/sighting';
import { useRuntime } from '../../../providers/app-context';
import { Button, InlineMessage, navigateBack, useIsNarrowWindow } from '../../../ui';
import { DeleteButton } from '../../records/delete-button';
import { BUTTON_ROW_STYLES, ExportButtons, ReportButton } from '../../records/share-buttons';
import { openSightingForm } from '../../sightings/sighting-routes';

export interface EntryProps {
  track: RecordedTrack;
  sightings: Sighting[];
}

function useExportProps({ track, sightings }: EntryProps) {
  const { getTrack } = useRuntime().history;
  const { id, identity, startedAtEpochMs } = track.entry;
  return {
    name: getExportName(identity, startedAtEpochMs),
    getContent: async () => createTrackContent((await getTrack(id)) ?? track, sightings),
  };
}

/** `getElapsedMs` returns the time that a new sighting records. */
export function PrimaryActions(props: EntryProps & { getElapsedMs: () => number }) {
  const { track, getElapsedMs } = props;
  const { createDraft } = useRuntime().history.sightings;

  function logSighting(): void {
    const observation = createTrackObservation(track, getElapsedMs());
    openSightingForm({ sighting: createDraft(observation, track.entry.id), isNew: true });
  }

  return (
    <View style={BUTTON_ROW_STYLES.row}>
      <Button
        variant="secondary"
        icon={useIsNarrowWindow() ? undefined : NotebookPen}
        label="Log sighting"
        onPress={logSighting}
        style={BUTTON_ROW_STYLES.button}
      />
      <ReportButton {...useExportProps(props)} />
    </View>
  );
}

export function SecondaryActions(props: EntryProps) {
  const { deleteEntry } = useRuntime().history;
  return (
    <>
      <ExportButtons {...useExportProps(props)} />
      {props.sightings.length > 0 ? (
        <InlineMessage message="This flight is kept for as long as it has a sighting." />
      ) : (
        <DeleteButton
          label="Delete flight"
          message="This flight and its track will be deleted from this device."
          onDelete={() => deleteEntry(props.track.entry.id).then(navigateBack)}
        />
      )}
    </>
  );
}
