import { memo } from 'react';

import type { Coordinate } from '../../core/geo/coordinate';
import type { TrackPoint } from '../../core/history/track';
import { getObservationTitle, type Observation } from '../../core/sightings/sighting';
import type { AlertLevel } from '../../core/traffic/target';
import { useMapComponents } from '../../map/map-context';
import { OperatorLink } from '../../map/operator-link';
import { OwnshipMarker } from '../../map/ownship-marker';
import { getTargetShape } from '../../map/target-appearance';
import { TargetSymbol } from '../../map/target-symbol';
import { LINE_Z_INDEX } from '../../map/z-index';
import { applyOpacity, useTheme, type ColorName } from '../../ui';

interface TrackLinesProps {
  segments: readonly (readonly Pick<TrackPoint, 'position'>[])[];
  color: ColorName;
  opacity: number;
}

export const TrackLines = memo(function TrackLines({ segments, color, opacity }: TrackLinesProps) {
  const { Polyline } = useMapComponents();
  const lineColor = applyOpacity(useTheme().colors[color], opacity);
  return segments.map(
    (segment, index) =>
      segment.length > 1 && (
        <Polyline
          key={index}
          coordinates={segment.map(({ position }) => position)}
          color={lineColor}
          width={3}
          zIndex={LINE_Z_INDEX.trail}
        />
      ),
  );
});

interface RecordedTargetProps extends Pick<
  Observation,
  'identity' | 'trackDeg' | 'operator' | 'alertCenter'
> {
  position: Coordinate;
  color: ColorName;
  alertLevel: AlertLevel;
}

/** A target at one recorded time, with its operator and the user. */
export function RecordedTarget(props: RecordedTargetProps) {
  const { identity, position, trackDeg, operator, alertCenter, color, alertLevel } = props;
  const shape = identity ? getTargetShape({ ...identity, trackDeg }) : 'drone';
  return (
    <>
      {alertCenter && <OwnshipMarker position={alertCenter} />}
      {operator && <OperatorLink dronePosition={position} operatorPosition={operator.position} />}
      <TargetSymbol
        coordinate={position}
        appearance={{ shape, color, alertLevel, hasEmergency: false }}
        trackDeg={trackDeg}
        accessibilityLabel={`${getObservationTitle({ identity })}, recorded position`}
      />
    </>
  );
}
