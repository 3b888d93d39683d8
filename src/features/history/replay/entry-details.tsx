import { listIdentityFields } from '../../../core/descriptions/target-fields';
import { createVisitsField, listTrackFields } from '../../../core/sightings/record-fields';
import { createTrackObservation } from '../../../core/sightings/sighting';
import { useUnits } from '../../../providers/use-runtime-state';
import { FieldRows } from '../../records/field-rows';
import { OperatorRows } from '../../records/operator-rows';
import { RowSection } from '../../records/row-section';
import { RelatedSightings } from '../../sightings/related-sightings';
import { SecondaryActions, type EntryProps } from './entry-actions';

interface SectionProps extends EntryProps {
  isOnSheet: boolean;
}

export function TargetSections({ track, sightings, isOnSheet }: SectionProps) {
  const { identity, durationMs, operator } = track.entry;
  return (
    <>
      <RelatedSightings sightings={sightings} isOnSheet={isOnSheet} />
      <RowSection title="Identity, as broadcast" isOnSheet={isOnSheet}>
        <FieldRows fields={listIdentityFields(identity)} />
      </RowSection>
      {identity.kind === 'drone' && (
        <RowSection title="Operator, last seen" isOnSheet={isOnSheet}>
          <OperatorRows observation={{ ...createTrackObservation(track, durationMs), operator }} />
        </RowSection>
      )}
    </>
  );
}

export function FlightSections({ isOnSheet, ...entryProps }: SectionProps) {
  const { track } = entryProps;
  return (
    <>
      <RowSection title="Flight" isOnSheet={isOnSheet}>
        <FieldRows fields={[...listTrackFields(track, useUnits()), createVisitsField(track)]} />
      </RowSection>
      <SecondaryActions {...entryProps} />
    </>
  );
}
