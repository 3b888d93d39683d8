import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import {
  createSightingContent,
  getExportName,
  type ReportContent,
} from '../../core/sightings/export-content';
import type { Sighting } from '../../core/sightings/sighting';
import { useRuntime } from '../../providers/app-context';
import type { History } from '../../runtime/history/start-history';
import {
  BackHeader,
  Button,
  MAX_TWO_COLUMN_WIDTH,
  navigateBack,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  useHasTwoColumns,
} from '../../ui';
import { DeleteButton } from '../records/delete-button';
import { UnloadedScreen } from '../records/query-states';
import { BUTTON_ROW_STYLES, ExportButtons, ReportButton } from '../records/share-buttons';
import { useRecordQuery } from '../records/use-record-query';
import { ObservationHeading } from './observation-heading';
import { SightingMap } from './sighting-map';
import { openSightingForm } from './sighting-routes';
import { FactSections, ReplayCard, TextsCard } from './sighting-sections';

async function readContent({ getTrack }: History, sighting: Sighting): Promise<ReportContent> {
  const track = sighting.entryId === null ? null : await getTrack(sighting.entryId);
  return createSightingContent(sighting, track);
}

export function SightingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { history } = useRuntime();
  const query = useRecordQuery(
    useCallback(async () => {
      const sighting = await history.sightings.getSighting(id);
      return sighting && { sighting, content: await readContent(history, sighting) };
    }, [history, id]),
  );
  if (query.value === null) {
    return <UnloadedScreen title="Sighting" subject="this sighting" query={query} />;
  }
  return <SightingDetail {...query.value} />;
}

function SightingDetail({ sighting, content }: { sighting: Sighting; content: ReportContent }) {
  const { history } = useRuntime();
  const hasTwoColumns = useHasTwoColumns();
  const { observation, track } = content;
  const exportProps = {
    name: getExportName(observation.identity, observation.observedAtEpochMs),
    getContent: () => readContent(history, sighting),
  };
  const editSighting = () => openSightingForm({ sighting, isNew: false });
  const editButton = <Button variant="link" label="Edit" onPress={editSighting} />;
  const primaryAction = (
    <View style={BUTTON_ROW_STYLES.row}>
      <ReportButton {...exportProps} />
    </View>
  );
  const secondaryActions = (
    <>
      <ExportButtons {...exportProps} />
      <DeleteButton
        label="Delete sighting"
        message="The sighting and your notes will be deleted from this device."
        onDelete={() => history.sightings.deleteSighting(sighting.id).then(navigateBack)}
      />
    </>
  );
  const overview = (
    <>
      <ObservationHeading observation={observation} />
      <SightingMap observation={observation} track={track} />
      {hasTwoColumns && primaryAction}
      {track && <ReplayCard track={track} />}
      <TextsCard sighting={sighting} />
      {hasTwoColumns && secondaryActions}
    </>
  );
  return (
    <Screen
      hasBottomInset
      header={<BackHeader title="Sighting" trailing={editButton} />}
      footer={!hasTwoColumns && primaryAction}
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
    >
      <ScreenScrollView>
        <ScreenColumns first={overview} second={<FactSections content={content} />} />
        {!hasTwoColumns && secondaryActions}
      </ScreenScrollView>
    </Screen>
  );
}
