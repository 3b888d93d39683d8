import Drone from 'lucide-react-native/icons/drone';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import { capitalizeText, joinText } from '../../../core/descriptions/join-text';
import { describeRelativePosition } from '../../../core/descriptions/relative-position';
import { formatRelativeAltitude } from '../../../core/descriptions/target-altitude';
import { OPERATOR_POSITION_TYPES } from '../../../core/descriptions/target-fields';
import { EMERGENCY_LABELS } from '../../../core/descriptions/target-identity';
import {
  describeClosestApproach,
  describeTimeToWarning,
} from '../../../core/descriptions/target-status';
import { computeDistanceNm } from '../../../core/geo/geodesy';
import type { Target } from '../../../core/traffic/target';
import { formatDistance } from '../../../core/units/format-quantity';
import { getTargetColor } from '../../../map/target-appearance';
import { useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { IconButton, ListRow, RaisedCard, useIsNarrowWindow, type ListRowProps } from '../../../ui';
import { useOpenDirections } from '../../records/use-open-directions';

function Highlight(props: ListRowProps) {
  return (
    <RaisedCard>
      <ListRow {...props} />
    </RaisedCard>
  );
}

export function EmergencyHighlight({ target: { emergency, kind } }: { target: Target }) {
  if (emergency === null) return null;
  return (
    <Highlight
      icon={Siren}
      iconColor="warning"
      title={EMERGENCY_LABELS[emergency]}
      subtitle={`Broadcast by this ${kind}`}
    />
  );
}

export function OwnDroneHighlight({ target }: { target: Target }) {
  const units = useUnits();
  const separation = target.ownDroneSeparation;
  if (separation === null) return null;
  const distance = formatDistance(separation.distanceNm, units);
  return (
    <Highlight
      icon={Drone}
      iconColor={getTargetColor(target)}
      title="Near your drone"
      subtitle={`${distance} from it · ${formatRelativeAltitude(separation, target.kind, units)}`}
    />
  );
}

export function PredictionHighlight({ target }: { target: Target }) {
  const units = useUnits();
  const countdown = describeTimeToWarning(target);
  const approach = target.closestApproach && describeClosestApproach(target.closestApproach, units);
  const title = countdown ?? approach;
  if (title === null) return null;
  const subtitle = countdown && approach ? approach : 'If it holds its track and speed';
  return (
    <Highlight icon={Timer} iconColor={getTargetColor(target)} title={title} subtitle={subtitle} />
  );
}

export function OperatorHighlight({ target: { operator, position } }: { target: Target }) {
  const units = useUnits();
  const userPosition = useTraffic((snapshot) => snapshot.ownship?.position ?? null);
  const isNarrow = useIsNarrowWindow();
  const openDirections = useOpenDirections();
  if (operator === null) return null;

  const relativePosition =
    userPosition &&
    describeRelativePosition(userPosition, operator.position, units, 'abbreviation');
  const droneDistance =
    position &&
    `${formatDistance(computeDistanceNm(position, operator.position), units)} from the drone`;
  return (
    <Highlight
      icon={isNarrow ? undefined : User}
      iconColor="drone"
      title={joinText(['Operator', relativePosition], ' ')}
      subtitle={capitalizeText(
        joinText([droneDistance, OPERATOR_POSITION_TYPES[operator.positionType]]),
      )}
      trailing={
        <IconButton
          icon={Route}
          accessibilityLabel="Directions to the operator"
          onPress={() => openDirections(operator.position)}
          style={styles.directionsButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  directionsButton: { margin: -10 },
});
