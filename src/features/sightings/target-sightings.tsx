import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getTargetId } from '../../core/history/recorded-identity';
import { createTargetObservation } from '../../core/sightings/sighting';
import type { Target } from '../../core/traffic/target';
import { useRuntime, useServices } from '../../providers/app-context';
import { useTraffic } from '../../providers/use-runtime-state';
import { toEpochMs } from '../../runtime/to-epoch-ms';
import { Button, useIsNarrowWindow } from '../../ui';
import { useRecordQuery } from '../records/use-record-query';
import { RelatedSightings } from './related-sightings';
import { openSightingForm } from './sighting-routes';

export interface LoggedTargetProps {
  target: Target;
  entryId: string | null;
}

/** Returns the ID of the target's history entry, also after the target is gone. */
export function useEntryId(targetKey: string): string | null {
  const { findEntryId } = useRuntime().history;
  const entryId = useTraffic(() => findEntryId(targetKey));
  const [lastEntryId, setLastEntryId] = useState(entryId);
  if (entryId !== null && entryId !== lastEntryId) setLastEntryId(entryId);
  return lastEntryId;
}

export function LogButton({ target, entryId }: LoggedTargetProps) {
  const { clock } = useServices();
  const { history, traffic } = useRuntime();
  const isNarrow = useIsNarrowWindow();

  function logTarget(): void {
    const { alertCenter } = traffic.snapshot.getState();
    const observedAtEpochMs = toEpochMs(clock, target.lastSeenAtMs);
    // The user may have moved since a stale target's last report.
    const observation = createTargetObservation(
      target,
      target.isStale ? null : alertCenter,
      observedAtEpochMs,
    );
    openSightingForm({
      sighting: history.sightings.createDraft(observation, entryId),
      isNew: true,
    });
  }

  return (
    <Button
      variant="secondary"
      icon={isNarrow ? undefined : NotebookPen}
      label="Log"
      accessibilityLabel="Log sighting"
      onPress={logTarget}
      style={styles.button}
    />
  );
}

export function TargetSightings({ target, entryId }: LoggedTargetProps) {
  const { getRelatedSightings } = useRuntime().history.sightings;
  const targetId = getTargetId(target);
  const query = useRecordQuery(
    useCallback(
      () => getRelatedSightings(entryId, targetId),
      [getRelatedSightings, entryId, targetId],
    ),
  );
  return <RelatedSightings sightings={query.value ?? []} isOnSheet />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
