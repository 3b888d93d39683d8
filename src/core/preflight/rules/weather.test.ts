import {
  buildHourlyForecast,
  buildMetar,
  buildMinutePrecip,
  buildWeatherAlert,
} from '../../../../dev/fakes/weather/snapshot-builders';
import { DEFAULT_EPOCH_MS } from '../../../../dev/simulator/simulated-clock';
import {
  formatOffsetTime,
  getOffsetEpochMs,
  listFindings,
} from '../../../../test/builders/preflight';

/** From 20:00 to 20:30 UTC, in the forecast hour with index 3. */
const LATER_FLIGHT = { scheduledStartEpochMs: getOffsetEpochMs(139) };

/** Each hour has winds of 9, 13 and 15 kt at 10, 80 and 120 m, and gusts of 12 kt. */
function buildForecast(hourIndex = 0, overrides = {}) {
  const hourly = buildHourlyForecast(DEFAULT_EPOCH_MS, []);
  Object.assign(hourly[hourIndex], overrides);
  return { hourly };
}

function buildObservation(overrides) {
  return { metar: buildMetar(DEFAULT_EPOCH_MS, overrides) };
}

describe('wind', () => {
  it.each([
    [25, 'Wind 9 kt at 25 ft'],
    [200, 'Wind 12 kt at 200 ft'],
    [325, 'Wind 14 kt at 325 ft'],
    [400, 'Wind 15 kt at 400 ft'],
  ])('interpolates to a height of %d ft', (heightAglFt, title) => {
    expect(
      listFindings('wind', { weather: buildForecast(), flight: { heightAglFt } }),
    ).toMatchObject([{ title }]);
  });

  it.each([
    [15, 'clear'],
    [14, 'caution'],
  ])('rates 15 kt aloft against a limit of %d kt as %s', (windLimitKt, status) => {
    const options = { weather: buildForecast(), flight: { heightAglFt: 400 }, windLimitKt };

    expect(listFindings('wind', options)).toMatchObject([{ status }]);
  });

  it('states no wind for a height above the forecast', () => {
    const options = { weather: buildForecast(), flight: { heightAglFt: 700 } };

    expect(listFindings('wind', options)).toMatchObject([
      { status: 'caution', title: 'Wind 15 kt at 400 ft, unknown above' },
    ]);
  });

  it('counts a gust in the last hour of the flight', () => {
    expect(listFindings('wind', { weather: buildForecast(1, { gustKt: 26 }) })).toMatchObject([
      { status: 'caution', subtitle: 'Gusts 26 kt · over your 21 kt limit' },
    ]);
  });

  it('ignores a gust after the flight', () => {
    expect(listFindings('wind', { weather: buildForecast(2, { gustKt: 26 }) })).toMatchObject([
      { status: 'clear' },
    ]);
  });

  it.each([
    [3, 'caution'],
    [20, 'clear'],
  ])('rates a gust observed %d NM away as %s', (distanceNm, status) => {
    const weather = buildObservation({ gustKt: 30, distanceNm });

    expect(listFindings('wind', { weather })).toMatchObject([{ status }]);
  });

  it('is unknown without the wind aloft', () => {
    const weather = buildForecast(1, { wind80mKt: null });

    expect(listFindings('wind', { weather })).toMatchObject([{ status: 'unknown' }]);
  });

  it('uses the selected units', () => {
    const units = { length: 'm', speed: 'kmh' };

    expect(listFindings('wind', { weather: buildForecast(), units })).toMatchObject([
      { title: 'Wind 22 km/h at 61 m', subtitle: 'Gusts 22 km/h · your limit is 39 km/h' },
    ]);
  });
});

describe('visibility', () => {
  it.each([
    [4828.032, 'clear', 'Visibility 3 SM'],
    [4800, 'caution', 'Visibility 2.9 SM'],
  ])('rates an observed %d m as %s', (visibilityM, status, title) => {
    const weather = buildObservation({ visibilityM });

    expect(listFindings('visibility', { weather })).toMatchObject([{ status, title }]);
  });

  it('ignores the current fog for a later flight', () => {
    const weather = { visibilityM: 400, ...buildObservation({ visibilityM: 400 }) };

    expect(listFindings('visibility', { weather, flight: LATER_FLIGHT })).toMatchObject([
      { status: 'clear' },
    ]);
  });

  it('counts the fog that is forecast for a later flight', () => {
    const weather = buildForecast(3, { visibilityM: 400 });

    expect(listFindings('visibility', { weather, flight: LATER_FLIGHT })).toMatchObject([
      { status: 'caution' },
    ]);
  });
});

describe('clouds', () => {
  it.each([
    [700, 'clear', 'At least 500 ft above your flight'],
    [600, 'caution', 'Stay under 100 ft to keep 500 ft clear'],
    [500, 'caution', 'Too low to stay 500 ft below'],
  ])('rates a ceiling of %d ft over a 200 ft flight as %s', (ceilingAglFt, status, subtitle) => {
    const weather = buildObservation({ ceilingAglFt });

    expect(listFindings('clouds', { weather })).toMatchObject([{ status, subtitle }]);
  });

  it('counts a scattered layer below the ceiling', () => {
    const weather = buildObservation({ rawText: 'METAR KPAO 091717Z 10SM SCT006 BKN032 A2992' });

    expect(listFindings('clouds', { weather })).toMatchObject([
      { status: 'caution', title: 'Scattered clouds at 600 ft' },
    ]);
  });

  it('counts a few low clouds without a ceiling', () => {
    const rawText = 'METAR KPAO 091717Z 10SM FEW003 A2992';
    const weather = buildObservation({ rawText, hasCeiling: false, ceilingAglFt: null });

    expect(listFindings('clouds', { weather })).toMatchObject([
      { status: 'caution', title: 'Few clouds at 300 ft' },
    ]);
  });

  it('lowers the ceiling for a site above the station', () => {
    const rawText = 'METAR KPAO 091717Z 10SM BKN032 A2992';
    const weather = { elevationM: 800, ...buildObservation({ rawText, ceilingAglFt: 3200 }) };

    expect(listFindings('clouds', { weather })).toMatchObject([
      { status: 'caution', title: 'Ceiling 600 ft' },
    ]);
  });

  it('has no cloud base for a later, cloudy flight', () => {
    expect(
      listFindings('clouds', { weather: buildForecast(), flight: LATER_FLIGHT }),
    ).toMatchObject([{ status: 'caution', title: 'Cloud base unknown' }]);
  });

  it('accepts a forecast clear sky for a later flight', () => {
    expect(listFindings('clouds', { flight: LATER_FLIGHT })).toMatchObject([{ status: 'clear' }]);
  });

  it('is a caution when the METAR is unavailable', () => {
    const weather = { metar: null, metarStatus: 'unavailable' };

    expect(listFindings('clouds', { weather })).toMatchObject([{ status: 'caution' }]);
  });
});

describe('precipitation', () => {
  it.each([
    [30, 'caution', 'Light rain in 25 min'],
    [20, 'clear', 'No precipitation expected'],
  ])('rates a %d min flight before a shower as %s', (durationMin, status, title) => {
    const weather = { minutePrecip: buildMinutePrecip(DEFAULT_EPOCH_MS) };

    expect(listFindings('precipitation', { weather, flight: { durationMin } })).toMatchObject([
      { status, title },
    ]);
  });

  it('uses the hourly forecast after the last known minute', () => {
    const weather = buildForecast(2, { precipMmH: 1, precipType: 'rain' });

    expect(listFindings('precipitation', { weather, flight: { durationMin: 120 } })).toMatchObject([
      { status: 'caution' },
    ]);
  });

  it.each([
    [{ precipMmH: 3, precipType: 'snow' }, 'caution', 'Moderate snow at takeoff'],
    [{ hasThunderstorm: true }, 'caution', 'Thunderstorms at takeoff'],
    [{ precipChance: 0.5 }, 'caution', 'Precipitation likely'],
    [{ precipMmH: null }, 'unknown', 'Precipitation unknown'],
  ])('rates the forecast hour %j as %s', (hour, status, title) => {
    const weather = buildForecast(3, hour);

    expect(listFindings('precipitation', { weather, flight: LATER_FLIGHT })).toMatchObject([
      { status, title },
    ]);
  });
});

describe('weather alerts', () => {
  it.each([
    [20, 'caution'],
    [60, 'info'],
  ])('rates an alert that starts in %d min as %s', (onsetMin, status) => {
    const alerts = [buildWeatherAlert(DEFAULT_EPOCH_MS, { onset: formatOffsetTime(onsetMin) })];

    expect(listFindings('weatherAlert', { weather: { alerts } })).toMatchObject([{ status }]);
  });
});
