import { isCycleExpired, isTfrDocumentStale } from '@drone-airspace/contract';

import { formatDatasetNames } from '../../airspace/format-names';
import { formatClockTime } from '../../units/format-time';
import { isWeatherStale } from '../../weather/current-weather';
import type { Finding, PreflightInput } from '../finding';
import { selectFlightWeather } from '../flight-weather';
import { formatSourceAge } from '../source-ages';

type Gap = Pick<Finding, 'title' | 'subtitle'>;

function findPositionGap({ site }: PreflightInput): Gap | null {
  return site.isPositionUncertain
    ? { title: 'Your position is uncertain', subtitle: 'The GPS signal is lost or weak' }
    : null;
}

function findAirspaceGap({ site, plan, nowEpochMs }: PreflightInput): Gap | null {
  const { status, cycle, missingDatasets, hasGaps } = site.coverage;
  if (status === 'none') {
    return { title: 'No airspace data here', subtitle: 'Not downloaded or not covered' };
  }
  if (cycle === null) return { title: 'Sample airspace', subtitle: 'Not for flight planning' };
  const cycleEnd = formatClockTime(Date.parse(cycle.effectiveTo), nowEpochMs);
  if (isCycleExpired(cycle, nowEpochMs)) {
    return { title: 'Airspace out of date', subtitle: `Cycle ${cycle.id} ended ${cycleEnd}` };
  }
  if (missingDatasets.length > 0) {
    const subtitle = `No data for ${formatDatasetNames(missingDatasets)}`;
    return { title: 'Partial airspace data', subtitle };
  }
  if (isCycleExpired(cycle, plan.endEpochMs)) {
    const subtitle = `Cycle ${cycle.id} ends ${cycleEnd}`;
    return { title: 'Airspace data expires before you land', subtitle };
  }
  return hasGaps
    ? { title: 'Partial airspace data', subtitle: 'The data ends close to this spot' }
    : null;
}

function findTfrGap({ tfrDocument, nowEpochMs }: PreflightInput): Gap | null {
  if (tfrDocument === null) return { title: 'TFRs unavailable', subtitle: 'Not downloaded yet' };
  if (!isTfrDocumentStale(tfrDocument, nowEpochMs)) return null;
  const age = formatSourceAge(tfrDocument.fetchedAt, nowEpochMs);
  return { title: 'TFRs out of date', subtitle: `Last checked ${age}` };
}

function findWeatherGap({ weather, plan, nowEpochMs }: PreflightInput): Gap | null {
  if (weather === null) {
    return { title: 'Weather unavailable', subtitle: 'No report for this spot' };
  }
  const subtitle = `Last updated ${formatSourceAge(weather.fetchedAt, nowEpochMs)}`;
  const { coversFlight, hours } = selectFlightWeather(weather, plan);
  if (hours.length === 0) return { title: 'No forecast for this flight', subtitle };
  if (!coversFlight) return { title: 'The forecast ends before you land', subtitle };
  return isWeatherStale(weather, nowEpochMs) ? { title: 'Weather out of date', subtitle } : null;
}

const GAP_CHECKS = [
  {
    topic: 'position',
    findGap: findPositionGap,
    explanation:
      'This check uses your last known position. Move under open sky, or choose the spot on the map.',
  },
  {
    topic: 'airspace',
    findGap: findAirspaceGap,
    explanation:
      'There may be restrictions here that the app does not know. It covers the United States, and downloads current airspace while you are online.',
  },
  {
    topic: 'tfr',
    findGap: findTfrGap,
    explanation:
      'A temporary flight restriction may be in effect that the app does not know. Reconnect, or check tfr.faa.gov or Flight Service.',
  },
  {
    topic: 'weather',
    findGap: findWeatherGap,
    explanation:
      'Conditions and alerts may differ from anything shown here. Reconnect, or check another source before you fly.',
  },
] as const;

/** Reports each source that is missing, partial, out of date or a sample. */
export function checkDataGaps(input: PreflightInput): Finding[] {
  return GAP_CHECKS.flatMap(({ topic, findGap, explanation }) => {
    const gap = findGap(input);
    return gap ? { ...gap, id: `gap:${topic}`, topic, status: 'unknown', explanation } : [];
  });
}
