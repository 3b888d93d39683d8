import { object, string, type ObjectSchema } from 'yup';

const DAY_MS = 86_400_000;
const CYCLE_DURATION_MS = 28 * DAY_MS;
/** The start of cycle 2601. The FAA changes cycles at 09:01 UTC. */
const ANCHOR_TIME_MS = Date.UTC(2026, 0, 22, 9, 1);

export interface AiracCycle {
  /** The two-digit year and the ordinal within that year, such as `2613`. */
  id: string;
  /** ISO 8601, inclusive. */
  effectiveFrom: string;
  /** ISO 8601, exclusive. */
  effectiveTo: string;
}

export const airacCycleSchema: ObjectSchema<AiracCycle> = object({
  id: string()
    .matches(/^\d{4}$/)
    .required(),
  effectiveFrom: string().datetime().required(),
  effectiveTo: string().datetime().required(),
});

/** Returns the cycle in effect at `timeMs`, in milliseconds since the Unix epoch. */
export function getAiracCycle(timeMs: number): AiracCycle {
  const cycleOffset = Math.floor((timeMs - ANCHOR_TIME_MS) / CYCLE_DURATION_MS);
  const startMs = ANCHOR_TIME_MS + cycleOffset * CYCLE_DURATION_MS;
  const year = new Date(startMs).getUTCFullYear();
  const ordinal = Math.floor((startMs - Date.UTC(year, 0, 1)) / CYCLE_DURATION_MS) + 1;
  return {
    id: String((year % 100) * 100 + ordinal).padStart(4, '0'),
    effectiveFrom: new Date(startMs).toISOString(),
    effectiveTo: new Date(startMs + CYCLE_DURATION_MS).toISOString(),
  };
}

export function isCycleExpired(cycle: AiracCycle, timeMs: number): boolean {
  return timeMs >= Date.parse(cycle.effectiveTo);
}
