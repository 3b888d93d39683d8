import { router, useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useCallback } from 'react';
import { View } from 'react-native';

import { listIdentityFields } from '../../core/descriptions/target-fields';
import { formatEntryPeriod } from '../../core/history/describe-entry';
import type { RecordedTrack } from '../../core/history/track';
import {
  createSightingContent,
  getExportName,
  type ReportContent,
} from '../../core/sightings/export-content';
import {
  listObservationFields,
  listSurroundingsFields,
  listTextFields,
  listTimeFields,
} from '../../core/sightings/record-fields';
import type { Sighting } from '../../core/sightings/sighting';
import { useRuntime } from '../../providers/app-context';
import { useUnits } from '../../providers/use-runtime-state';
import type { History } from '../../runtime/history/start-history';
import {
  BackHeader,
  Button,
  Card,
  ListCard,
  ListRow,
  navigateBack,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '../../ui';
import { DeleteButton } from '../records/delete-button';
import { FieldRows } from '../records/field-rows';
import { OperatorRows } from '../records/operator-rows';
import { UnloadedScreen } from '../records/query-states';
import { ExportButtons, ReportButton } from '../records/share-buttons';
import { useRecordQuery } from '../records/use-record-query';
import { ObservationHeading } from './observation-heading';
import { SightingMap } from './sighting-map';
import { openSightingForm } from './sighting-routes';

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
  if (query.value === null)
    return <UnloadedScreen title="Sighting" subject="this sighting" query={query} />;

  const { sighting, content } = query.value;
  const { identity, observedAtEpochMs } = content.observation;
  const exportProps = {
    name: getExportName(identity, observedAtEpochMs),
    getContent: () => readContent(history, sighting),
  };
  const editButton = (
    <Button
      variant="link"
      label="Edit"
      onPress={() => openSightingForm({ sighting, isNew: false })}
    />
  );
  return (
    <Screen
      hasBottomInset
      header={<BackHeader title="Sighting" trailing={editButton} />}
      footer={<ReportButton {...exportProps} />}
    >
      <ScreenScrollView>
        <ObservationHeading observation={content.observation} />
        <SightingMap content={content} />
        <TextsCard sighting={sighting} />
        {content.track && <ReplayCard track={content.track} />}
        <FactSections content={content} />
        <ExportButtons {...exportProps} />
        <DeleteButton
          label="Delete sighting"
          message="The sighting and your notes will be deleted from this device."
          onDelete={() => history.sightings.deleteSighting(id).then(navigateBack)}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function TextsCard({ sighting }: { sighting: Sighting }) {
  const fields = listTextFields(sighting).filter(({ value }) => value !== null);
  if (fields.length === 0) return null;
  return (
    <Card>
      {fields.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

function ReplayCard({ track: { entry, points } }: { track: RecordedTrack }) {
  if (points.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon={Play}
        title="Replay the flight"
        subtitle={formatEntryPeriod(entry)}
        onPress={() => router.navigate({ pathname: '/history/[id]', params: { id: entry.id } })}
      />
    </ListCard>
  );
}

function FactSections({ content }: { content: ReportContent }) {
  const units = useUnits();
  const { observation } = content;
  const { identity } = observation;
  return (
    <>
      <SectionHeader title="When and where" />
      <ListCard>
        <FieldRows fields={listTimeFields(observation)} />
        <FieldRows fields={listObservationFields(observation, units)} />
        <FieldRows fields={listSurroundingsFields(content, units)} />
      </ListCard>
      {identity?.kind === 'drone' && (
        <>
          <SectionHeader title="Operator" />
          <ListCard>
            <OperatorRows observation={observation} />
          </ListCard>
        </>
      )}
      {identity && (
        <>
          <SectionHeader title="Identity, as broadcast" />
          <ListCard>
            <FieldRows fields={listIdentityFields(identity)} />
          </ListCard>
        </>
      )}
    </>
  );
}
