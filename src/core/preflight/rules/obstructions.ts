import type { ObstructionFeature } from '@drone-airspace/contract';

import type { Nearby } from '../../airspace/airspace-queries';
import { formatObstructionType } from '../../airspace/format-names';
import { capitalizeText, joinText } from '../../descriptions/join-text';
import { formatDistance, formatLength } from '../../units/format-quantity';
import type { Finding, PreflightInput } from '../finding';
import {
  FLIGHT_RADIUS_NM,
  formatSiteOffset,
  hasCurrentDataset,
  OBSTRUCTION_RADIUS_NM,
} from '../site-report';

const MIN_CLEARANCE_FT = 50;
const INVENTORY_NOTE = 'The FAA’s list omits most wires, trees and low structures.';

type NearbyObstruction = Nearby<ObstructionFeature>;

function getHeightFt({ feature }: NearbyObstruction): number {
  return feature.properties.heightAglFt;
}

function isConflict(nearby: NearbyObstruction, { plan }: PreflightInput): boolean {
  return (
    nearby.distanceNm <= FLIGHT_RADIUS_NM &&
    getHeightFt(nearby) + MIN_CLEARANCE_FT > plan.heightAglFt
  );
}

function describeObstruction(nearby: NearbyObstruction, input: PreflightInput): Finding {
  const { units } = input;
  const { type, heightAglFt, lit } = nearby.feature.properties;
  const lighting = lit ? 'lit' : 'not lit';
  const hasConflict = isConflict(nearby, input);
  return {
    id: `obstruction:${nearby.feature.id}`,
    topic: 'obstruction',
    status: hasConflict ? 'caution' : 'info',
    title: `${formatObstructionType(type)}, ${formatLength(heightAglFt, units)} AGL`,
    subtitle: capitalizeText(
      joinText([formatSiteOffset(nearby, units), lit === null ? null : lighting]),
    ),
    explanation: hasConflict
      ? 'It is close, and your planned height does not clear it safely. Check your return-to-home height, and look for wires.'
      : `This is the tallest charted obstruction within ${formatDistance(OBSTRUCTION_RADIUS_NM, units)}.`,
    note: INVENTORY_NOTE,
    source: { type: 'obstruction', obstruction: nearby.feature },
  };
}

/** Reports the tallest obstruction, and the tallest one that the flight can hit. */
export function checkObstructions(input: PreflightInput): Finding[] {
  const { site, units } = input;
  if (site.obstructions.length === 0 && hasCurrentDataset(site, 'obstacles')) {
    return [
      {
        id: 'obstructions',
        topic: 'obstruction',
        status: 'clear',
        title: 'No charted obstructions',
        subtitle: `Within ${formatDistance(OBSTRUCTION_RADIUS_NM, units)}`,
        explanation: `${INVENTORY_NOTE} Look around before takeoff.`,
      },
    ];
  }
  const byHeight = [...site.obstructions].sort(
    (first, second) => getHeightFt(second) - getHeightFt(first),
  );
  const tallestConflict = byHeight.find((nearby) => isConflict(nearby, input));
  return byHeight
    .filter((nearby, index) => index === 0 || nearby === tallestConflict)
    .map((nearby) => describeObstruction(nearby, input));
}
