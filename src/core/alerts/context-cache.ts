import { computeDistanceNm } from '../geo/geodesy';
import type { AssessmentContext } from './assessment-context';

/** Reports that arrive within this time share one context. */
const CONTEXT_LIFETIME_MS = 250;
const POSITION_NOISE_NM = 0.003;
const ALTITUDE_NOISE_FT = 15;

interface ContextCache {
  getContext: (nowMs: number) => AssessmentContext;
  invalidate: () => void;
  /** Returns the last time that the context changed by more than sensor noise. */
  getChangedAtMs: () => number;
}

function isSameAltitude(firstFt: number | null = null, secondFt: number | null = null): boolean {
  return firstFt === null || secondFt === null
    ? firstFt === secondFt
    : Math.abs(firstFt - secondFt) <= ALTITUDE_NOISE_FT;
}

/** Returns true when both contexts have one reference, which differs only by sensor noise. */
function areContextsEquivalent(first: AssessmentContext, second: AssessmentContext): boolean {
  if (!first.center || !second.center) return false;
  return (
    first.settings === second.settings &&
    first.otherReferences.length + second.otherReferences.length === 0 &&
    first.center.pressureAltitude?.source === second.center.pressureAltitude?.source &&
    first.center.pressureAltitude?.isApproximate ===
      second.center.pressureAltitude?.isApproximate &&
    isSameAltitude(
      first.center.pressureAltitude?.valueFt,
      second.center.pressureAltitude?.valueFt,
    ) &&
    isSameAltitude(first.center.altGeoFt, second.center.altGeoFt) &&
    computeDistanceNm(first.center.motion.position, second.center.motion.position) <=
      POSITION_NOISE_NM
  );
}

export function createContextCache(
  createContext: (nowMs: number) => AssessmentContext,
): ContextCache {
  let context: AssessmentContext | null = null;
  let lastChangedContext: AssessmentContext | null = null;

  return {
    getContext(nowMs) {
      if (context && nowMs - context.nowMs < CONTEXT_LIFETIME_MS) return context;
      context = createContext(nowMs);
      if (!lastChangedContext || !areContextsEquivalent(lastChangedContext, context)) {
        lastChangedContext = context;
      }
      return context;
    },
    invalidate() {
      context = null;
    },
    getChangedAtMs: () => lastChangedContext?.nowMs ?? Infinity,
  };
}
