// Sample replies in the wire format of each weather upstream. Times follow the current time.

const QUARTER_HOUR_S = 900;
const HOUR_S = 3600;

const FORECAST_VARIABLES = {
  temperature_2m: { unit: '°C', value: 14 },
  wind_speed_10m: { unit: 'kn', value: 9 },
  wind_direction_10m: { unit: '°', value: 310 },
  wind_gusts_10m: { unit: 'kn', value: 17 },
  wind_speed_80m: { unit: 'kn', value: 13 },
  wind_speed_120m: { unit: 'kn', value: 15 },
  visibility: { unit: 'm', value: 16_100 },
  cloud_cover: { unit: '%', value: 75 },
  precipitation: { unit: 'mm', value: 0 },
  precipitation_probability: { unit: '%', value: 40 },
  weather_code: { unit: 'wmo code', value: 3 },
};
/** Replaces the first hourly values of a variable. */
const LEADING_HOURLY_VALUES: Partial<Record<string, number[]>> = {
  wind_gusts_10m: [15, 17, 18, 19, 22, 26, 24, 18],
  precipitation: [0, 0.4, 0.6],
  weather_code: [3, 61, 61],
};

/** Lists `count` epoch seconds, from the start of the current step. */
function listStepTimes(stepS: number, count: number): number[] {
  const firstStep = Math.floor(Date.now() / 1000 / stepS);
  return Array.from({ length: count }, (_, index) => (firstStep + index) * stepS);
}

/** Like Open-Meteo, returns only the variables and the hours that `query` names. */
export function buildForecastReply(query: Partial<Record<string, string>>) {
  const hourTimes = listStepTimes(HOUR_S, Number(query.forecast_hours));
  const mapVariables = (
    blockName: string,
    getValue: (variable: { name: string; unit: string; value: number }) => unknown,
  ) =>
    Object.fromEntries(
      Object.entries(FORECAST_VARIABLES)
        .filter(([name]) => query[blockName]?.split(',').includes(name))
        .map(([name, variable]) => [name, getValue({ name, ...variable })]),
    );
  return {
    latitude: Number(query.latitude),
    longitude: Number(query.longitude),
    elevation: 3,
    utc_offset_seconds: 0,
    current_units: mapVariables('current', ({ unit }) => unit),
    current: {
      time: listStepTimes(QUARTER_HOUR_S, 1)[0],
      ...mapVariables('current', ({ value }) => value),
    },
    hourly_units: mapVariables('hourly', ({ unit }) => unit),
    hourly: {
      time: hourTimes,
      ...mapVariables('hourly', ({ name, value }) =>
        hourTimes.map((_, index) => LEADING_HOURLY_VALUES[name]?.[index] ?? value),
      ),
    },
    minutely_15_units: { precipitation: 'mm' },
    minutely_15: {
      time: listStepTimes(QUARTER_HOUR_S, 8),
      precipitation: [0, 0, 0, 0.4, 0.5, 0.1, 0, 0],
    },
  };
}

export function buildNwsAlert(overrides: object = {}) {
  const formatTime = (offsetHours: number) =>
    new Date(Date.now() + offsetHours * HOUR_S * 1000).toISOString();
  return {
    type: 'Feature',
    geometry: null,
    properties: {
      id: 'sample-wind-advisory',
      event: 'Wind Advisory',
      status: 'Actual',
      messageType: 'Alert',
      references: [],
      severity: 'Moderate',
      onset: formatTime(-1),
      expires: formatTime(2),
      ends: formatTime(8),
      description: '* WHAT...Northwest winds 15 to 25 mph with gusts\nup to 35 mph.',
      instruction: 'Secure outdoor objects.',
      areaDesc: 'San Francisco Bay Shoreline',
      senderName: 'Sample forecast office',
      ...overrides,
    },
  };
}

export function buildMetarRecord(overrides: object = {}) {
  return {
    icaoId: 'KPAO',
    name: 'Palo Alto Arpt, CA, US',
    lat: 37.461,
    lon: -122.115,
    elev: 2,
    obsTime: Math.floor(Date.now() / 1000) - 20 * 60,
    temp: 13,
    wdir: 320,
    wspd: 10,
    wgst: 16,
    visib: '10+',
    altim: 1013.2,
    cover: 'BKN',
    clouds: [
      { cover: 'FEW', base: 1800 },
      { cover: 'BKN', base: 3200 },
    ],
    fltCat: 'VFR',
    rawOb: 'METAR KPAO 011147Z 32010G16KT 10SM FEW018 BKN032 13/08 A2992',
    ...overrides,
  };
}

export function buildNowcastReply(overrides: object = {}) {
  return {
    minutely: {
      data: listStepTimes(60, 61).map((time, index) => ({
        time,
        precipIntensity: index / 20,
        precipProbability: 0.8,
        precipType: index === 0 ? 'none' : 'rain',
      })),
    },
    alerts: [],
    flags: { units: 'si' },
    ...overrides,
  };
}
