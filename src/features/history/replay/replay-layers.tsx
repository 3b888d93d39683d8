import { memo, useMemo } from 'react';

import { getTargetName } from '../../../core/descriptions/target-identity';
import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination } from '../../../core/geo/geodesy';
import { listKnownHeights } from '../../../core/history/target-state';
import {
  computeReplayFrame,
  listDrawnSegments,
  type TrackPoint,
} from '../../../core/history/track';
import { formatDistance, formatLength } from '../../../core/units/format-quantity';
import { MapLabel } from '../../../map/map-label';
import { RingShape } from '../../../map/ring-shape';
import { MARKER_Z_INDEX } from '../../../map/z-index';
import { useUnits } from '../../../providers/use-runtime-state';
import type { ColorName } from '../../../ui';
import { RecordedTarget, TrackLines } from '../../records/track-layers';
import { useElapsedMs, type ReplayProps } from './use-playback';

const LABEL_OFFSET_Y = 34;

interface TrackProgressProps {
  points: readonly TrackPoint[];
  flownUntilMs: number;
  color: ColorName;
}

/** The whole track, with the part that has been flown drawn stronger. */
const TrackProgress = memo(function TrackProgress({
  points,
  flownUntilMs,
  color,
}: TrackProgressProps) {
  const segments = useMemo(() => listDrawnSegments(points), [points]);
  const flownSegments = segments.map((segment) =>
    segment.filter(({ elapsedMs }) => elapsedMs <= flownUntilMs),
  );
  return (
    <>
      <TrackLines segments={segments} color={color} opacity={0.3} />
      <TrackLines segments={flownSegments} color={color} opacity={0.9} />
    </>
  );
});

const WarningRing = memo(function WarningRing(props: Coordinate & { radiusNm: number }) {
  const { radiusNm, ...center } = props;
  return (
    <>
      <RingShape kind="warning" {...props} />
      <MapLabel
        coordinate={computeDestination(center, radiusNm, 0)}
        zIndex={MARKER_Z_INDEX.ringLabel}
        name={null}
        value={formatDistance(radiusNm, useUnits())}
        trend={null}
        color="warning"
      />
    </>
  );
});

export function ReplayLayers({ track: { entry, points }, playback }: ReplayProps) {
  const units = useUnits();
  const frame = computeReplayFrame(points, useElapsedMs(playback));
  if (frame === null) return null;

  const { identity } = entry;
  const { point, position, isSignalLost } = frame;
  const levelColor = point.alertLevel === 'none' ? identity.kind : point.alertLevel;
  const color = isSignalLost ? 'stale' : levelColor;
  const [height] = listKnownHeights(point.heightsFt);
  const heightText = height ? formatLength(height.valueFt, units) : null;
  const { alertCenter } = point;
  // The label takes the side away from the user's symbol.
  const isNorthOfCenter = alertCenter !== null && position.lat > alertCenter.lat;
  return (
    <>
      {alertCenter && <WarningRing {...alertCenter} radiusNm={entry.warningRangeNm} />}
      <TrackProgress points={points} flownUntilMs={point.elapsedMs} color={identity.kind} />
      <RecordedTarget {...point} identity={identity} position={position} color={color} />
      <MapLabel
        coordinate={position}
        offsetY={isNorthOfCenter ? -LABEL_OFFSET_Y : LABEL_OFFSET_Y}
        name={getTargetName(identity)}
        value={isSignalLost ? 'no signal' : heightText}
        trend={null}
        color={color}
      />
    </>
  );
}
