import type { MinutePrecip } from '@drone-airspace/contract';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatClockTime, formatDuration } from '../../units/format-time';
import { listForecastHours } from '../../weather/current-weather';
import { describePrecip, hasPrecip } from '../../weather/precip-summary';
import type { Finding, PreflightInput } from '../finding';
import type { FlightPlan } from '../flight-plan';
import { findExtreme, isComplete, type FlightWeather } from '../flight-weather';

const MIN_LIKELY_CHANCE = 0.5;

/** Lists the known minutes of the flight, then the forecast hours for the rest of it. */
function listPrecipPoints({ snapshot }: FlightWeather, plan: FlightPlan): MinutePrecip[] {
  const minutes = snapshot.minutePrecip.filter(({ time, intensityMmH }) => {
    const epochMs = Date.parse(time);
    const isInFlight =
      epochMs + millisecondsInMinute > plan.startEpochMs && epochMs < plan.endEpochMs;
    return isInFlight && intensityMmH !== null;
  });
  const lastMinute = minutes.at(-1);
  const remainderStartEpochMs = lastMinute
    ? Date.parse(lastMinute.time) + millisecondsInMinute
    : plan.startEpochMs;
  if (remainderStartEpochMs >= plan.endEpochMs) return minutes;
  const hours = listForecastHours(snapshot, remainderStartEpochMs, plan.endEpochMs).map((hour) => ({
    time: hour.time,
    intensityMmH: hour.precipMmH,
    chance: hour.precipChance,
    type: hour.precipType,
  }));
  return [...minutes, ...hours];
}

function formatOnset(time: string, { plan, nowEpochMs }: PreflightInput): string {
  const epochMs = Date.parse(time);
  const startsNow = plan.startEpochMs <= nowEpochMs;
  if (epochMs <= plan.startEpochMs) return startsNow ? 'now' : 'at takeoff';
  return startsNow && epochMs - nowEpochMs < millisecondsInHour
    ? `in ${formatDuration(epochMs - nowEpochMs)}`
    : `from ${formatClockTime(epochMs, plan.startEpochMs)}`;
}

function assessPrecip(
  points: MinutePrecip[],
  weather: FlightWeather,
  input: PreflightInput,
): Pick<Finding, 'status' | 'title'> {
  const stormHour = weather.hours.find(({ hasThunderstorm }) => hasThunderstorm === true);
  if (stormHour) {
    return { status: 'caution', title: `Thunderstorms ${formatOnset(stormHour.time, input)}` };
  }
  const firstPoint = points.find(hasPrecip);
  if (firstPoint) {
    const intensityMmH = findExtreme(
      Math.max,
      points.map((point) => point.intensityMmH),
    );
    const name = describePrecip({ intensityMmH, type: firstPoint.type });
    return { status: 'caution', title: `${name} ${formatOnset(firstPoint.time, input)}` };
  }
  if (points.some(({ chance }) => chance !== null && chance >= MIN_LIKELY_CHANCE)) {
    return { status: 'caution', title: 'Precipitation likely' };
  }
  return isComplete(
    weather,
    points.map(({ intensityMmH }) => intensityMmH),
  )
    ? { status: 'clear', title: 'No precipitation expected' }
    : { status: 'unknown', title: 'Precipitation unknown' };
}

export function checkPrecipitation(weather: FlightWeather, input: PreflightInput): Finding[] {
  const points = listPrecipPoints(weather, input.plan);
  const chance = findExtreme(
    Math.max,
    points.map((point) => point.chance),
  );
  return [
    {
      id: 'precipitation',
      topic: 'precipitation',
      ...assessPrecip(points, weather, input),
      subtitle:
        chance === null
          ? 'During your flight'
          : `${Math.round(chance * 100)}% chance during your flight`,
      explanation:
        'Most drones are not sealed against water, and precipitation near freezing can ice the propellers.',
    },
  ];
}
