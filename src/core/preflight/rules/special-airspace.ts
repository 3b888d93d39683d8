import type { AirspaceFeature, AirspaceType } from '@drone-airspace/contract';

import type { Nearby } from '../../airspace/airspace-queries';
import { formatLimits } from '../../airspace/format-limits';
import { formatVolumeName, VOLUME_TYPE_NAMES } from '../../airspace/format-names';
import { isClassAirspace } from '../../airspace/volume';
import { joinText } from '../../descriptions/join-text';
import { describeVolume, type Finding, type PreflightInput } from '../finding';
import { overlapsFlight } from '../flight-plan';
import { compareWithFloor, describeIndeterminateFloor } from '../floor-comparison';
import { formatSiteOffset } from '../site-report';

type Assessment = Pick<Finding, 'status' | 'explanation'>;

const CLOSED_TYPES: readonly AirspaceType[] = [
  'prohibited',
  'restricted',
  'flightRestrictedZone',
  'nationalSecurity',
];

function isSpecialAirspace(volume: AirspaceFeature): boolean {
  return !isClassAirspace(volume) && volume.properties.type !== 'stadium';
}

function assessSecurityArea(volume: AirspaceFeature, { plan }: PreflightInput): Assessment {
  const { isContinuous, activeFrom, activeTo } = volume.properties;
  const name = formatVolumeName(volume);
  const isAnnounced = activeFrom !== null || activeTo !== null;
  return isContinuous || (isAnnounced && overlapsFlight(plan, activeFrom, activeTo))
    ? {
        status: 'restricted',
        explanation: `${name} is a national security area. It is closed to drones.`,
      }
    : {
        status: 'caution',
        explanation: `${name} closes to drones at short notice. No closure is known for your flight, so check the NOTAMs.`,
      };
}

function assessEntry(volume: AirspaceFeature, input: PreflightInput): Assessment {
  const { type, isContinuous } = volume.properties;
  const assess = (status: Finding['status'], advice: string) => ({
    status,
    explanation: `This flight is inside ${formatVolumeName(volume)}. ${advice}`,
  });
  switch (type) {
    case 'nationalSecurity':
      return assessSecurityArea(volume, input);
    case 'flightRestrictedZone':
      return assess('restricted', 'It is closed to drones without an FAA and TSA waiver.');
    case 'prohibited':
      return assess('restricted', 'A prohibited area needs the using agency’s permission.');
    case 'restricted':
      return assess(
        'restricted',
        isContinuous
          ? 'A restricted area needs the controlling agency’s permission.'
          : 'The app can’t tell whether this restricted area is active. Ask the controlling agency for permission.',
      );
    case 'specialFlightRules':
      return assess('caution', 'Drones may fly only under the conditions of its NOTAMs.');
    default:
      return assess('caution', 'Drones are allowed, but expect low, fast or hazardous activity.');
  }
}

function checkOverheadVolume(volume: AirspaceFeature, input: PreflightInput): Finding {
  const { type, floor } = volume.properties;
  const limits =
    floor.reference === 'surface' ? null : formatLimits(volume.properties, input.units);
  const description = {
    ...describeVolume(volume),
    topic: 'specialAirspace',
    subtitle: joinText([VOLUME_TYPE_NAMES[type], limits]),
  } as const;
  switch (compareWithFloor(floor, input)) {
    case 'inside':
      return { ...description, ...assessEntry(volume, input) };
    case 'indeterminate':
      return { ...description, ...describeIndeterminateFloor(floor, input) };
    case 'below':
      return { ...description, status: 'info', explanation: 'This flight stays below its floor.' };
  }
}

function checkAdjacentVolume(nearby: Nearby<AirspaceFeature>, { units }: PreflightInput): Finding {
  const { type } = nearby.feature.properties;
  return {
    ...describeVolume(nearby.feature),
    topic: 'specialAirspace',
    status: CLOSED_TYPES.includes(type) ? 'caution' : 'info',
    subtitle: joinText([VOLUME_TYPE_NAMES[type], formatSiteOffset(nearby, units)]),
    explanation: 'This spot is outside it, but close enough to fly or drift in.',
  };
}

/** Special use airspace (14 CFR 107.45), national security areas and the Washington zones. */
export function checkSpecialAirspace(input: PreflightInput): Finding[] {
  const { overheadAirspace, adjacentAirspace } = input.site;
  return [
    ...overheadAirspace
      .filter(isSpecialAirspace)
      .map((volume) => checkOverheadVolume(volume, input)),
    ...adjacentAirspace
      .filter(({ feature }) => isSpecialAirspace(feature))
      .map((nearby) => checkAdjacentVolume(nearby, input)),
  ];
}
