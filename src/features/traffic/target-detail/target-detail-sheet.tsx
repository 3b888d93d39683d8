import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';

import { joinPhrases } from '../../../core/descriptions/join-text';
import { listLastKnownFields, listLiveFields } from '../../../core/descriptions/target-fields';
import {
  getCategoryLabel,
  getSourceLabel,
  getTargetTitle,
} from '../../../core/descriptions/target-identity';
import type { Target } from '../../../core/traffic/target';
import { formatAge } from '../../../core/units/format-time';
import { useRuntime } from '../../../providers/app-context';
import { useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { IconTile, InlineMessage, Sheet, Text } from '../../../ui';
import {
  TargetSightings,
  useEntryId,
  type LoggedTargetProps,
} from '../../sightings/target-sightings';
import { TargetTile, ThreatBadge } from '../target-tile';
import { useMuteCountdown } from '../use-target-mute';
import { isOwnDroneCandidate } from './own-drone-candidate';
import { OwnershipControl } from './ownership-control';
import { SourceFailure } from './source-failure';
import { RemovedTargetActions, TargetActions, type FollowProps } from './target-actions';
import { TargetFields } from './target-fields';
import {
  EmergencyHighlight,
  OperatorHighlight,
  OwnDroneHighlight,
  PredictionHighlight,
} from './target-highlights';
import { TargetMetrics } from './target-metrics';

export function TargetDetailSheet({
  targetKey,
  ...followProps
}: FollowProps & { targetKey: string }) {
  const target = useTraffic(({ targets }) => targets.find(({ key }) => key === targetKey));
  const [lastKnownTarget, setLastKnownTarget] = useState(target);
  if (target && target !== lastKnownTarget) setLastKnownTarget(target);
  const entryId = useEntryId(targetKey);
  const age = useTraffic(({ nowMs }) =>
    formatAge(nowMs - (lastKnownTarget?.lastSeenAtMs ?? nowMs)),
  );

  if (target) {
    return (
      <Sheet
        title={getTargetTitle(target)}
        subtitle={joinPhrases(getCategoryLabel(target), getSourceLabel(target), `seen ${age}`)}
        leading={<TargetTile target={target} size={48} />}
        badge={<ThreatBadge target={target} />}
      >
        <LiveContent target={target} entryId={entryId} {...followProps} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="No longer detected"
      subtitle={lastKnownTarget && joinPhrases(getTargetTitle(lastKnownTarget), `seen ${age}`)}
      leading={<IconTile icon={Radar} color="stale" size={48} />}
    >
      <RemovedContent lastKnownTarget={lastKnownTarget} entryId={entryId} />
    </Sheet>
  );
}

function LiveContent({ target, entryId, ...followProps }: FollowProps & LoggedTargetProps) {
  const units = useUnits();
  const { snapshot } = useRuntime().traffic;
  // Evaluated once, so that the control does not move while the sheet is open.
  const [isOwnershipFirst] = useState(() =>
    isOwnDroneCandidate(target, snapshot.getState().ownship),
  );
  const muteCountdown = useMuteCountdown(target);
  return (
    <>
      <EmergencyHighlight target={target} />
      <TargetActions target={target} entryId={entryId} {...followProps} />
      {muteCountdown !== null && <InlineMessage message={`Muted for another ${muteCountdown}`} />}
      {target.isStale && (
        <>
          <SourceFailure source={target.source} />
          <InlineMessage kind="caution" message="Signal lost. These are its last known values." />
        </>
      )}
      {isOwnershipFirst && <OwnershipControl target={target} />}
      <TargetMetrics target={target} />
      <OwnDroneHighlight target={target} />
      <OperatorHighlight target={target} />
      <PredictionHighlight target={target} />
      <TargetSightings target={target} entryId={entryId} />
      <TargetFields
        fields={[...listLastKnownFields(target), ...listLiveFields(target, units)]}
        lastSeenAtMs={target.lastSeenAtMs}
      />
      {!isOwnershipFirst && <OwnershipControl target={target} />}
    </>
  );
}

interface RemovedContentProps {
  lastKnownTarget: Target | undefined;
  entryId: string | null;
}

function RemovedContent({ lastKnownTarget, entryId }: RemovedContentProps) {
  return (
    <>
      {lastKnownTarget && <SourceFailure source={lastKnownTarget.source} />}
      <Text color="textSecondary">
        It may have landed, moved out of range or stopped broadcasting. It could still be nearby.
      </Text>
      <RemovedTargetActions target={lastKnownTarget} entryId={entryId} />
      {lastKnownTarget && (
        <>
          <TargetSightings target={lastKnownTarget} entryId={entryId} />
          <TargetFields
            fields={listLastKnownFields(lastKnownTarget)}
            lastSeenAtMs={lastKnownTarget.lastSeenAtMs}
          />
        </>
      )}
    </>
  );
}
