import { joinText } from '../../descriptions/join-text';
import { describeVolume, type Finding, type PreflightInput } from '../finding';
import { formatSiteOffset } from '../site-report';

/** Individual events are not in the FAA's TFR list, so a stadium is never `restricted`. */
export function checkStadiums({ site, units }: PreflightInput): Finding[] {
  const overhead = site.overheadAirspace.map((feature) => ({ feature, offset: null }));
  const adjacent = site.adjacentAirspace.map((nearby) => ({
    feature: nearby.feature,
    offset: formatSiteOffset(nearby, units),
  }));
  return [...overhead, ...adjacent]
    .filter(({ feature }) => feature.properties.type === 'stadium')
    .map(({ feature, offset }) => ({
      ...describeVolume(feature),
      topic: 'stadium',
      status: offset === null ? 'caution' : 'info',
      subtitle: joinText([
        offset === null ? 'Inside its ring' : `Ring ${offset}`,
        'event times unknown',
      ]),
      explanation:
        'The ring closes to drones for MLB, NFL and NCAA Division I football games and major races. Check the venue’s schedule.',
    }));
}
