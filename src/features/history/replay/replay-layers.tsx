import { useMemo } from 'react';

import { getTargetName } from '../../../core/descriptions/target-identity';
import { listKnownHeights } from '../../../core/history/target-state';
import { computeReplayFrame, listDrawnSegments } from '../../../core/history/track';
import { formatLength } from '../../../core/units/format-quantity';
import { MapLabel } from '../../../map/map-label';
import { RingShape } from '../../../map/ring-shape';
import { useUnits } from '../../../providers/use-runtime-state';
import { RecordedTarget, TrackLines } from '../../records/track-layers';
import { useElapsedMs, type ReplayProps } from './use-playback';

const LABEL_OFFSET_Y = 34;

/** The whole track, the part that has been flown, and the target at the current time. */
export function ReplayLayers({ track: { entry, points }, playback }: ReplayProps) {
  const units = useUnits();
  const frame = computeReplayFrame(points, useElapsedMs(playback));
  const pointElapsedMs = frame?.point.elapsedMs ?? 0;
  const segments = useMemo(() => listDrawnSegments(points), [points]);
  const flownSegments = useMemo(
    () => segments.map((segment) => segment.filter(({ elapsedMs }) => elapsedMs <= pointElapsedMs)),
    [segments, pointElapsedMs],
  );
  if (frame === null) return null;

  const { identity } = entry;
  const { point, position, isSignalLost } = frame;
  const levelColor = point.alertLevel === 'none' ? identity.kind : point.alertLevel;
  const color = isSignalLost ? 'stale' : levelColor;
  const [height] = listKnownHeights(point.heightsFt);
  const heightText = height ? formatLength(height.valueFt, units) : null;
  return (
    <>
      {point.alertCenter && (
        <RingShape kind="warning" {...point.alertCenter} radiusNm={entry.warningRangeNm} />
      )}
      <TrackLines segments={segments} color={identity.kind} opacity={0.3} />
      <TrackLines segments={flownSegments} color={identity.kind} opacity={0.9} />
      <RecordedTarget {...point} identity={identity} position={position} color={color} />
      <MapLabel
        coordinate={position}
        offsetY={LABEL_OFFSET_Y}
        name={getTargetName(identity)}
        value={isSignalLost ? 'no signal' : heightText}
        trend={null}
        color={color}
      />
    </>
  );
}
