import type { AirportFeature } from '@drone-airspace/contract';

import type { Nearby } from '../../airspace/airspace-queries';
import { AIRPORT_TYPE_NAMES, formatFaaName } from '../../airspace/format-names';
import { joinText } from '../../descriptions/join-text';
import type { Finding, PreflightInput } from '../finding';
import { FLIGHT_RADIUS_NM, formatSiteOffset, SEARCH_RADIUS_NM } from '../site-report';

const RADII_NM = {
  // On a 3° approach an airplane is below 500 ft within 1.5 NM of the runway's end.
  airport: { listed: SEARCH_RADIUS_NM, caution: 2 },
  heliport: { listed: 2, caution: FLIGHT_RADIUS_NM },
};

function getTopic({ feature }: Nearby<AirportFeature>): keyof typeof RADII_NM {
  return feature.properties.type === 'heliport' ? 'heliport' : 'airport';
}

/** Reports the nearest airport and the nearest heliport, each with the others as facts. */
export function checkAirports({ site, units }: PreflightInput): Finding[] {
  return (['airport', 'heliport'] as const).flatMap((topic) => {
    const [nearest, ...others] = site.airports.filter(
      (nearby) => getTopic(nearby) === topic && nearby.distanceNm <= RADII_NM[topic].listed,
    );
    if (nearest === undefined) return [];
    const { name, type } = nearest.feature.properties;
    const isClose = nearest.distanceNm <= RADII_NM[topic].caution;
    return {
      id: topic,
      topic,
      status: isClose ? 'caution' : 'info',
      title: formatFaaName(name),
      subtitle: joinText([
        AIRPORT_TYPE_NAMES[type],
        formatSiteOffset(nearest, units),
        others.length > 0 ? `${others.length} more` : null,
      ]),
      explanation: isClose
        ? 'Arriving and departing aircraft can be at your height here.'
        : 'Watch and listen for aircraft on their way in and out.',
      facts: Object.fromEntries(
        others.map((other) => [
          formatFaaName(other.feature.properties.name),
          formatSiteOffset(other, units),
        ]),
      ),
      source: { type: 'airport', airport: nearest.feature },
    };
  });
}
