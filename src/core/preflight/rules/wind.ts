import type { WeatherConditions } from '@drone-airspace/contract';

import { METERS_PER_FOOT } from '../../units/conversions';
import { formatLength, formatSpeed } from '../../units/format-quantity';
import { exceedsWindLimit, getPeakGustKt } from '../../weather/wind-limit';
import type { Finding, PreflightInput } from '../finding';
import { findExtreme, getWeatherStatus, isComplete, type FlightWeather } from '../flight-weather';

/** The model's highest level, 120 m, stands for heights up to this one. */
const MAX_FORECAST_HEIGHT_FT = 400;

function interpolateSpeed(lowerKt: number | null, upperKt: number | null, fraction: number) {
  return lowerKt === null || upperKt === null ? null : lowerKt + (upperKt - lowerKt) * fraction;
}

/** The model has winds at 10, 80 and 120 m. */
function computeWindAtHeightKt(conditions: WeatherConditions, heightAglFt: number): number | null {
  const { windKt, wind80mKt, wind120mKt } = conditions;
  const heightM = heightAglFt * METERS_PER_FOOT;
  if (heightM <= 10) return windKt;
  if (heightM <= 80) return interpolateSpeed(windKt, wind80mKt, (heightM - 10) / (80 - 10));
  return interpolateSpeed(wind80mKt, wind120mKt, Math.min(1, (heightM - 80) / (120 - 80)));
}

/** Compares the strongest wind and gust of the flight, and of its climb, with the user's limit. */
export function checkWind(weather: FlightWeather, input: PreflightInput): Finding[] {
  const { plan, windLimitKt, units } = input;
  const { conditions, hours, localMetar } = weather;
  const speedsKt = conditions.map((entry) => computeWindAtHeightKt(entry, plan.heightAglFt));
  const gustsKt = hours.map(getPeakGustKt);
  const currentGustKt = conditions.includes(weather.snapshot) ? weather.snapshot.gustKt : null;

  const speedKt = findExtreme(Math.max, speedsKt);
  const gustKt = findExtreme(Math.max, [...gustsKt, currentGustKt, localMetar?.gustKt]);
  const surfaceKt = findExtreme(Math.max, [
    ...conditions.map(({ windKt }) => windKt),
    localMetar?.windKt,
  ]);
  const isOverLimit = [speedKt, gustKt, surfaceKt].some((valueKt) =>
    exceedsWindLimit(valueKt, windLimitKt, units),
  );
  const status = getWeatherStatus(
    isOverLimit,
    isComplete(weather, [speedKt, ...speedsKt, ...gustsKt]),
  );

  const formatWind = (valueKt: number | null) =>
    valueKt === null ? 'unknown' : formatSpeed(valueKt, units);
  const isAboveForecast = plan.heightAglFt > MAX_FORECAST_HEIGHT_FT;
  const height = formatLength(Math.min(plan.heightAglFt, MAX_FORECAST_HEIGHT_FT), units);
  const limit = formatSpeed(windLimitKt, units);
  const peakKt = gustKt === null ? null : Math.max(gustKt, surfaceKt ?? 0);
  return [
    {
      id: 'wind',
      topic: 'wind',
      status: isAboveForecast && status === 'clear' ? 'caution' : status,
      title: `Wind ${formatWind(speedKt)} at ${height}${isAboveForecast ? ', unknown above' : ''}`,
      subtitle: `Gusts ${formatWind(peakKt)} · ${isOverLimit ? `over your ${limit} limit` : `your limit is ${limit}`}`,
      explanation:
        'These are the strongest winds expected during your flight. Gusts are for the surface, and can be stronger aloft and near buildings or ridges.',
      note: isAboveForecast
        ? `The forecast ends at ${height}. Expect more wind at your height.`
        : undefined,
      facts: {
        [`Wind at ${height}`]: formatWind(speedKt),
        'Surface wind': formatWind(surfaceKt),
        Gusts: formatWind(peakKt),
        'Your limit': limit,
      },
    },
  ];
}
