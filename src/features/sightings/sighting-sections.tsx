import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { listIdentityFields } from '../../core/descriptions/target-fields';
import { formatEntryPeriod } from '../../core/history/describe-entry';
import type { RecordedTrack } from '../../core/history/track';
import type { ReportContent } from '../../core/sightings/export-content';
import {
  listObservationFields,
  listSurroundingsFields,
  listTextFields,
  listTimeFields,
} from '../../core/sightings/record-fields';
import type { Sighting } from '../../core/sightings/sighting';
import { useUnits } from '../../providers/use-runtime-state';
import { Card, ListCard, ListRow, Text } from '../../ui';
import { FieldRows } from '../records/field-rows';
import { OperatorRows } from '../records/operator-rows';
import { RowSection } from '../records/row-section';

export function TextsCard({ sighting }: { sighting: Sighting }) {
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

export function ReplayCard({ track: { entry, points } }: { track: RecordedTrack }) {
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

export function FactSections({ content }: { content: ReportContent }) {
  const units = useUnits();
  const { observation } = content;
  const { identity } = observation;
  return (
    <>
      <RowSection title="When and where">
        <FieldRows fields={listTimeFields(observation)} />
        <FieldRows fields={listObservationFields(observation, units)} />
      </RowSection>
      <RowSection title="Airspace and airport">
        <FieldRows fields={listSurroundingsFields(content, units)} />
      </RowSection>
      {identity?.kind === 'drone' && (
        <RowSection title="Operator">
          <OperatorRows observation={observation} />
        </RowSection>
      )}
      {identity && (
        <RowSection title="Identity, as broadcast">
          <FieldRows fields={listIdentityFields(identity)} />
        </RowSection>
      )}
    </>
  );
}
