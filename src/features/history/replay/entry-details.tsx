import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';

import { listIdentityFields } from '../../../core/descriptions/target-fields';
import { createTrackContent, getExportName } from '../../../core/sightings/export-content';
import { createVisitsField, listTrackFields } from '../../../core/sightings/record-fields';
import { createTrackObservation, type Sighting } from '../../../core/sightings/sighting';
import { useRuntime } from '../../../providers/app-context';
import { useUnits } from '../../../providers/use-runtime-state';
import { Button, InlineMessage, navigateBack, RaisedCard, SectionHeader } from '../../../ui';
import { DeleteButton } from '../../records/delete-button';
import { FieldRows } from '../../records/field-rows';
import { OperatorRows } from '../../records/operator-rows';
import { BUTTON_ROW_STYLES, ExportButtons, ReportButton } from '../../records/share-buttons';
import { RelatedSightings } from '../../sightings/related-sightings';
import { openSightingForm } from '../../sightings/sighting-routes';
import type { ReplayProps } from './use-playback';

interface EntryDetailsProps extends ReplayProps {
  sightings: Sighting[];
  /** Keeps the section after the actions from under the home bar of a collapsed sheet. */
  actionsMargin?: number;
}

/** The actions of an entry, then all of its facts. */
export function EntryDetails({ track, playback, sightings, actionsMargin = 0 }: EntryDetailsProps) {
  const { history } = useRuntime();
  const units = useUnits();
  const { entry } = track;
  const exportProps = {
    name: getExportName(entry.identity, entry.startedAtEpochMs),
    getContent: async () =>
      createTrackContent((await history.getTrack(entry.id)) ?? track, sightings),
  };

  function logSighting(): void {
    const observation = createTrackObservation(track, playback.state.getState().elapsedMs);
    openSightingForm({
      sighting: history.sightings.createDraft(observation, entry.id),
      isNew: true,
    });
  }

  return (
    <>
      <View style={[BUTTON_ROW_STYLES.row, { marginBottom: actionsMargin }]}>
        <Button
          variant="secondary"
          icon={NotebookPen}
          label="Log sighting"
          onPress={logSighting}
          style={BUTTON_ROW_STYLES.button}
        />
        <ReportButton {...exportProps} />
      </View>
      <RelatedSightings sightings={sightings} />
      <SectionHeader title="Identity, as broadcast" />
      <RaisedCard>
        <FieldRows fields={listIdentityFields(entry.identity)} />
      </RaisedCard>
      {entry.identity.kind === 'drone' && (
        <>
          <SectionHeader title="Operator, when last seen" />
          <RaisedCard>
            <OperatorRows
              observation={{
                ...createTrackObservation(track, entry.durationMs),
                operator: entry.operator,
              }}
            />
          </RaisedCard>
        </>
      )}
      <SectionHeader title="Flight" />
      <RaisedCard>
        <FieldRows fields={[...listTrackFields(track, units), createVisitsField(track)]} />
      </RaisedCard>
      <ExportButtons {...exportProps} />
      {sightings.length > 0 ? (
        <InlineMessage message="This flight is kept for as long as it has a sighting." />
      ) : (
        <DeleteButton
          label="Delete flight"
          message="This flight and its track will be deleted from this device."
          onDelete={() => history.deleteEntry(entry.id).then(navigateBack)}
        />
      )}
    </>
  );
}
