import type { AirspaceFeature } from '@drone-airspace/contract';

import { MAX_DRONE_HEIGHT_AGL_FT } from '../../airspace/drone-limits';
import { formatLimits } from '../../airspace/format-limits';
import { VOLUME_TYPE_NAMES } from '../../airspace/format-names';
import { sortByAltitude } from '../../airspace/vertical-extent';
import { getVolumeType, isClassAirspace, requiresAuthorization } from '../../airspace/volume';
import { joinText } from '../../descriptions/join-text';
import { formatLength } from '../../units/format-quantity';
import { describeVolume, type Finding, type PreflightInput } from '../finding';
import { compareWithFloor, describeIndeterminateFloor } from '../floor-comparison';
import { formatSiteOffset, hasCurrentDataset } from '../site-report';

const PART_TIME_NOTE =
  'This airspace may be part-time. The app does not know its hours, and counts it as active.';

function describeApproval({ site, plan, units }: PreflightInput) {
  if (site.facilityCell === null) {
    return { text: 'No facility map ceiling is known for this spot. Apply through FAADroneZone.' };
  }
  const { ceilingAglFt, isLaancEnabled } = site.facilityCell;
  const ceiling = `${formatLength(ceilingAglFt, units)} AGL`;
  const statement = `The facility map ceiling is ${ceiling} in this grid`;
  if (!isLaancEnabled) return { ceiling, text: `${statement}. Apply through FAADroneZone.` };
  if (plan.heightAglFt <= ceilingAglFt) {
    return { ceiling, text: `LAANC can approve up to ${ceiling} in this grid.` };
  }
  // FAA Order JO 7210.3, on the LAANC program.
  const advice =
    plan.heightAglFt <= MAX_DRONE_HEIGHT_AGL_FT
      ? 'Request further coordination in a LAANC app.'
      : 'Apply through FAADroneZone.';
  return {
    ceiling,
    text: `${statement}, so LAANC can’t approve your height automatically. ${advice}`,
  };
}

function checkOverheadVolume(volume: AirspaceFeature, input: PreflightInput): Finding[] {
  const { properties } = volume;
  const comparison = compareWithFloor(properties.floor, input);
  if (comparison === 'below') return [];
  const identity = describeVolume(volume);
  if (comparison === 'indeterminate') {
    return [{ ...identity, ...describeIndeterminateFloor(properties.floor, input) }];
  }
  const { text, ceiling } = describeApproval(input);
  return [
    {
      ...identity,
      topic: 'airspace',
      status: 'authorization',
      subtitle: formatLimits(properties, input.units),
      explanation: `This flight is inside ${identity.title}. ${text}`,
      emphasis: ceiling,
      note: properties.isContinuous ? undefined : PART_TIME_NOTE,
      facts: {
        'Facility map ceiling': ceiling ?? 'Unknown',
        'Planned height': `${formatLength(input.plan.heightAglFt, input.units)} AGL`,
        Facility: input.site.facilityCell?.airports.map(({ id }) => id).join(', ') ?? null,
      },
    },
  ];
}

/** Names the lowest class overhead, which is above the flight or needs no authorization. */
function describeNoAuthorization(input: PreflightInput): Finding {
  const [volume] = sortByAltitude(input.site.overheadAirspace.filter(isClassAirspace), null);
  const isInside = volume && compareWithFloor(volume.properties.floor, input) === 'inside';
  return {
    id: 'airspace',
    topic: 'airspace',
    status: 'clear',
    title: isInside ? 'Class E, no authorization' : 'Outside airport airspace',
    subtitle: volume
      ? joinText([
          VOLUME_TYPE_NAMES[getVolumeType(volume)],
          formatLimits(volume.properties, input.units),
        ])
      : 'No controlled airspace is charted over this spot',
    explanation:
      'Part 107 requires authorization in Class B, C and D, and in the Class E surface area of an airport. Class E extensions and transition areas need none.',
    source: volume && { type: 'volume', volume },
  };
}

/** 14 CFR 107.41. */
export function checkControlledAirspace(input: PreflightInput): Finding[] {
  const { site, units } = input;
  const overheadFindings = site.overheadAirspace
    .filter(({ properties }) => requiresAuthorization(properties))
    .flatMap((volume) => checkOverheadVolume(volume, input));
  // A flight that needs authorization anyway gains nothing from a second boundary's caution.
  const needsAuthorization = overheadFindings.some(({ status }) => status === 'authorization');
  const adjacentFindings = site.adjacentAirspace
    .filter(({ feature }) => requiresAuthorization(feature.properties))
    .map((nearby): Finding => ({
      ...describeVolume(nearby.feature),
      topic: 'adjacentAirspace',
      status: needsAuthorization ? 'info' : 'caution',
      subtitle: `Surface area begins ${formatSiteOffset(nearby, units)}`,
      explanation: 'This spot is outside it, but close. Crossing its edge needs authorization.',
    }));
  const isClear = overheadFindings.length === 0 && hasCurrentDataset(site, 'class-airspace');
  return [...(isClear ? [describeNoAuthorization(input)] : overheadFindings), ...adjacentFindings];
}
