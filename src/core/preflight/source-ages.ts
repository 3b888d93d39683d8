import { isCycleExpired, isTfrDocumentStale } from '@drone-airspace/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import { formatAge } from '../units/format-time';
import { isMetarStale, isWeatherStale } from '../weather/current-weather';
import type { PreflightInput } from './finding';

export interface SourceAge {
  name: string;
  description: string;
  isCurrent: boolean;
}

const MISSING_SOURCE = { description: 'No data', isCurrent: false };

/** Formats the age of `time`, which is ISO 8601 or epoch milliseconds, in minutes or more. */
export function formatSourceAge(time: string | number, nowEpochMs: number): string {
  const ageMs = nowEpochMs - new Date(time).getTime();
  return formatAge(ageMs < millisecondsInMinute ? 0 : ageMs);
}

function describeAirspaceAge({ site, nowEpochMs }: PreflightInput): Omit<SourceAge, 'name'> {
  const { status, cycle } = site.coverage;
  if (status === 'sample') return { description: 'Sample data', isCurrent: false };
  if (cycle === null || site.checkedAtEpochMs === null) return MISSING_SOURCE;
  return {
    description: `Cycle ${cycle.id}, checked ${formatSourceAge(site.checkedAtEpochMs, nowEpochMs)}`,
    isCurrent: !isCycleExpired(cycle, nowEpochMs),
  };
}

export function listSourceAges(input: PreflightInput): SourceAge[] {
  const { tfrDocument, weather, nowEpochMs } = input;
  const metar = weather?.metar;
  const agesByName = {
    Airspace: describeAirspaceAge(input),
    TFRs: tfrDocument && {
      description: `Checked ${formatSourceAge(tfrDocument.fetchedAt, nowEpochMs)}`,
      isCurrent: !isTfrDocumentStale(tfrDocument, nowEpochMs),
    },
    Weather: weather && {
      description: `Updated ${formatSourceAge(weather.fetchedAt, nowEpochMs)}`,
      isCurrent: !isWeatherStale(weather, nowEpochMs),
    },
    METAR: metar && {
      description: `${metar.stationId}, observed ${formatSourceAge(metar.observedAt, nowEpochMs)}`,
      isCurrent: !isMetarStale(metar, nowEpochMs),
    },
  };
  return Object.entries(agesByName).map(([name, age]) => ({ name, ...(age ?? MISSING_SOURCE) }));
}
