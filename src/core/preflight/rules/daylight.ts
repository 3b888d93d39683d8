import { getTimes, type SunTimes } from 'suncalc';

import { formatQuantity } from '../../units/format-quantity';
import { formatClockTime } from '../../units/format-time';
import { MIN_DRONE_VISIBILITY_M, toVisibilityQuantity } from '../../weather/format-weather';
import type { Finding, PreflightInput } from '../finding';

type LightPhase = 'day' | 'twilight' | 'night';

/** At high latitudes a day can have only one of the two events, or neither. */
function isBetween(epochMs: number, morningEvent: Date | null, eveningEvent: Date | null): boolean {
  return (
    (morningEvent !== null || eveningEvent !== null) &&
    epochMs >= (morningEvent?.getTime() ?? -Infinity) &&
    epochMs <= (eveningEvent?.getTime() ?? Infinity)
  );
}

function getLightPhase(epochMs: number, times: SunTimes): LightPhase {
  const { alwaysUp, alwaysDown, sunrise, sunset, dawn, dusk } = times;
  if (alwaysUp === true || isBetween(epochMs, sunrise, sunset)) return 'day';
  const isTwilightAllNight = alwaysDown !== true && dawn === null && dusk === null;
  return isTwilightAllNight || isBetween(epochMs, dawn, dusk) ? 'twilight' : 'night';
}

/** Describes the morning's events for a flight that starts before sunrise, else the evening's. */
function describeEvents(times: SunTimes, startEpochMs: number) {
  const formatEvent = (event: Date | null) =>
    event && formatClockTime(event.getTime(), startEpochMs);
  const facts = {
    'Civil twilight begins': formatEvent(times.dawn),
    Sunrise: formatEvent(times.sunrise),
    Sunset: formatEvent(times.sunset),
    'Civil twilight ends': formatEvent(times.dusk),
  };
  const isMorning = startEpochMs < (times.sunrise ?? times.solarNoon).getTime();
  const sunLabel = isMorning ? 'Sunrise' : 'Sunset';
  const twilightLabel = isMorning ? 'Civil twilight begins' : 'Civil twilight ends';
  const sunTime = facts[sunLabel];
  const twilightTime = facts[twilightLabel];
  const polarText = `The sun does not ${times.alwaysDown ? 'rise' : 'set'}`;
  return {
    facts,
    sunText: sunTime === null ? polarText : `${sunLabel} at ${sunTime}`,
    twilightText: twilightTime && `${twilightLabel} ${twilightTime}`,
  };
}

/** 14 CFR 107.29. The darkest moment of the flight counts. */
export function checkDaylight({ site, plan, units }: PreflightInput): Finding[] {
  const { startEpochMs, endEpochMs } = plan;
  const getSunTimes = (epochMs: number) =>
    getTimes(new Date(epochMs), site.position.lat, site.position.lon);
  // The sun is lowest at an end of the flight, or at a solar midnight within it.
  const nadirEpochMs = getSunTimes(endEpochMs).nadir.getTime();
  const phases = [startEpochMs, endEpochMs, nadirEpochMs]
    .filter((epochMs) => epochMs >= startEpochMs && epochMs <= endEpochMs)
    .map((epochMs) => getLightPhase(epochMs, getSunTimes(epochMs)));

  const { facts, sunText, twilightText } = describeEvents(getSunTimes(startEpochMs), startEpochMs);
  const lightRange = formatQuantity(toVisibilityQuantity(MIN_DRONE_VISIBILITY_M, units));
  const description = {
    id: 'daylight',
    topic: 'daylight',
    explanation: `Between sunset and sunrise your drone needs anti-collision lights that are visible for ${lightRange}. At night you also need current night training.`,
    facts,
  } as const;
  if (phases.every((phase) => phase === 'day')) {
    const subtitle = twilightText ?? 'Daylight for the whole flight';
    return [{ ...description, status: 'clear', title: sunText, subtitle }];
  }
  const title = phases.includes('night') ? 'Night flight' : 'Flight in civil twilight';
  return [{ ...description, status: 'caution', title, subtitle: `${sunText} · lights required` }];
}
