import { METERS_PER_FOOT, METERS_PER_NM, METERS_PER_STATUTE_MILE } from './conversions';

export const LENGTH_UNITS = ['ft', 'm'] as const;
export const SPEED_UNITS = ['kt', 'mph', 'kmh'] as const;

/** Distances follow `speed`. Temperature and visibility follow `length`. */
export interface Units {
  length: (typeof LENGTH_UNITS)[number];
  speed: (typeof SPEED_UNITS)[number];
}

export interface DisplayUnit {
  symbol: string;
  /** Display units per stored unit. The stored units are feet, knots and nautical miles. */
  factor: number;
}

const MILES_PER_NM = METERS_PER_NM / METERS_PER_STATUTE_MILE;
const KILOMETERS_PER_NM = METERS_PER_NM / 1000;

const LENGTH_DISPLAY_UNITS: Record<Units['length'], DisplayUnit> = {
  ft: { symbol: 'ft', factor: 1 },
  m: { symbol: 'm', factor: METERS_PER_FOOT },
};

const SPEED_DISPLAY_UNITS: Record<Units['speed'], DisplayUnit> = {
  kt: { symbol: 'kt', factor: 1 },
  mph: { symbol: 'mph', factor: MILES_PER_NM },
  kmh: { symbol: 'km/h', factor: KILOMETERS_PER_NM },
};

const DISTANCE_DISPLAY_UNITS: Record<Units['speed'], DisplayUnit> = {
  kt: { symbol: 'NM', factor: 1 },
  mph: { symbol: 'mi', factor: MILES_PER_NM },
  kmh: { symbol: 'km', factor: KILOMETERS_PER_NM },
};

export function getLengthUnit(units: Units): DisplayUnit {
  return LENGTH_DISPLAY_UNITS[units.length];
}

export function getSpeedUnit(units: Units): DisplayUnit {
  return SPEED_DISPLAY_UNITS[units.speed];
}

export function getDistanceUnit(units: Units): DisplayUnit {
  return DISTANCE_DISPLAY_UNITS[units.speed];
}
