import { memo, useMemo } from 'react';

import { getTargetName } from '../../../core/descriptions/target-identity';
import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination, computeDistanceNm } from '../../../core/geo/geodesy';
import { computePointsPerNm } from '../../../core/geo/projection';
import { listKnownHeights } from '../../../core/history/target-state';
import {
  computeReplayFrame,
  listDrawnSegments,
  type TrackPoint,
} from '../../../core/history/track';
import {
  formatLength,
  formatQuantity,
  toRadiusQuantity,
} from '../../../core/units/format-quantity';
import { useMapState } from '../../../map/map-context';
import { MapLabel } from '../../../map/map-label';
import { RingShape } from '../../../map/ring-shape';
import { MARKER_Z_INDEX } from '../../../map/z-index';
import { useUnits } from '../../../providers/use-runtime-state';
import type { ColorName } from '../../../ui';
import { RecordedTarget, TrackLines } from '../../records/track-layers';
import { useElapsedMs, type ReplayProps } from './use-playback';

const LABEL_OFFSET_Y = 34;
/** In points. A nearer target, or its label, would overlap the label of the ring. */
const RING_LABEL_CLEARANCE = 92;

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
      <TrackLines segments={segments} color={color} opacity={0.45} />
      <TrackLines segments={flownSegments} color={color} opacity={1} />
    </>
  );
});

interface WarningRingProps {
  center: Coordinate;
  radiusNm: number;
  targetPosition: Coordinate;
}

function WarningRing({ center, radiusNm, targetPosition }: WarningRingProps) {
  const units = useUnits();
  const zoom = useMapState((state) => state.viewport.camera.zoom);
  const labelPosition = computeDestination(center, radiusNm, 0);
  const targetDistance =
    computeDistanceNm(labelPosition, targetPosition) * computePointsPerNm(center.lat, zoom);
  return (
    <>
      <RingShape kind="warning" {...center} radiusNm={radiusNm} />
      {targetDistance >= RING_LABEL_CLEARANCE && (
        <MapLabel
          coordinate={labelPosition}
          zIndex={MARKER_Z_INDEX.ringLabel}
          name={null}
          value={formatQuantity(toRadiusQuantity(radiusNm, units))}
          trend={null}
          color="warning"
        />
      )}
    </>
  );
}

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
      {alertCenter && (
        <WarningRing
          center={alertCenter}
          targetPosition={position}
          radiusNm={entry.warningRangeNm}
        />
      )}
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
