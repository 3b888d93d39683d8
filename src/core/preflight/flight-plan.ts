import { millisecondsInMinute } from 'date-fns/constants';

import type { Coordinate } from '../geo/coordinate';
import { formatClockTime } from '../units/format-time';

export interface Site {
  position: Coordinate;
  /** The GPS altitude of a user who stands at the site. */
  measuredGroundMslFt: number | null;
  /** True for a lost or coarse GPS fix. */
  isPositionUncertain: boolean;
}

/** What the user chooses, apart from the site. */
export interface FlightOptions {
  /** Null means now. */
  scheduledStartEpochMs: number | null;
  durationMin: number;
  heightAglFt: number;
}

export const DEFAULT_FLIGHT_OPTIONS: FlightOptions = {
  scheduledStartEpochMs: null,
  durationMin: 30,
  heightAglFt: 200,
};

export interface FlightPlan {
  startEpochMs: number;
  endEpochMs: number;
  heightAglFt: number;
}

/** A scheduled start that has passed becomes `nowEpochMs`. */
export function createFlightPlan(options: FlightOptions, nowEpochMs: number): FlightPlan {
  const startEpochMs = Math.max(options.scheduledStartEpochMs ?? nowEpochMs, nowEpochMs);
  return {
    startEpochMs,
    endEpochMs: startEpochMs + options.durationMin * millisecondsInMinute,
    heightAglFt: options.heightAglFt,
  };
}

/** `startTime` and the exclusive `endTime` are ISO 8601. Null is an open end. */
export function overlapsFlight(
  plan: FlightPlan,
  startTime: string | null,
  endTime: string | null,
): boolean {
  return (
    (startTime === null || Date.parse(startTime) <= plan.endEpochMs) &&
    (endTime === null || Date.parse(endTime) > plan.startEpochMs)
  );
}

export function formatFlightPeriod(plan: FlightPlan, nowEpochMs: number): string {
  const { startEpochMs, endEpochMs } = plan;
  return `${formatClockTime(startEpochMs, nowEpochMs)} to ${formatClockTime(endEpochMs, startEpochMs)}`;
}
