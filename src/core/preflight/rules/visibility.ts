import { formatQuantity } from '../../units/format-quantity';
import {
  isBelowMinVisibility,
  MIN_DRONE_VISIBILITY_M,
  toVisibilityQuantity,
} from '../../weather/format-weather';
import type { Finding, PreflightInput } from '../finding';
import { findExtreme, getWeatherStatus, isComplete, type FlightWeather } from '../flight-weather';

/** 14 CFR 107.51(c). The lower of the forecast and a local observation counts. */
export function checkVisibility(weather: FlightWeather, { units }: PreflightInput): Finding[] {
  const forecastsM = weather.conditions.map(({ visibilityM }) => visibilityM);
  const forecastM = findExtreme(Math.min, forecastsM);
  const observedM = weather.localMetar?.visibilityM ?? null;
  const lowestM = findExtreme(Math.min, [forecastM, observedM]);
  const isBelowMinimum = isBelowMinVisibility(lowestM);

  const formatVisibility = (valueM: number) => formatQuantity(toVisibilityQuantity(valueM, units));
  const minimum = formatVisibility(MIN_DRONE_VISIBILITY_M);
  return [
    {
      id: 'visibility',
      topic: 'visibility',
      status: getWeatherStatus(isBelowMinimum, isComplete(weather, forecastsM)),
      title: `Visibility ${lowestM === null ? 'unknown' : formatVisibility(lowestM)}`,
      subtitle: isBelowMinimum ? `Below the ${minimum} minimum` : `The minimum is ${minimum}`,
      explanation: `Part 107 requires ${minimum} of visibility from where you stand. Confirm it on site.`,
      facts: {
        'Lowest expected': forecastM === null ? null : formatVisibility(forecastM),
        'Observed nearby': observedM === null ? null : formatVisibility(observedM),
      },
    },
  ];
}
