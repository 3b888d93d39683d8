import type { Coordinate } from '../geo/coordinate';
import type { Target } from '../traffic/target';

/** In order of preference for display. */
const HEIGHT_DATUMS = ['ground', 'takeoff', 'msl', 'pressure'] as const;
export type HeightDatum = (typeof HEIGHT_DATUMS)[number];
export type Heights = Record<HeightDatum, number | null>;

export const UNKNOWN_HEIGHTS: Heights = { ground: null, takeoff: null, msl: null, pressure: null };

export interface DatumHeight {
  valueFt: number;
  datum: HeightDatum;
}

/** The facts about a target that change during its flight. */
export interface TargetState extends Pick<
  Target,
  'position' | 'speedKt' | 'trackDeg' | 'operator'
> {
  heightsFt: Heights;
  /** The user's position, or the fixed site. */
  alertCenter: Coordinate | null;
}

export function captureTargetState(target: Target, alertCenter: Coordinate | null): TargetState {
  const { position, speedKt, trackDeg, operator, height } = target;
  const heightsFt = {
    ground: height?.reference === 'ground' ? height.valueFt : null,
    takeoff: height?.reference === 'takeoff' ? height.valueFt : null,
    msl: target.altMslFt,
    pressure: target.pressureAltFt,
  };
  return { position, speedKt, trackDeg, operator, heightsFt, alertCenter };
}

/** Lists the preferred datum first. */
export function listKnownHeights(heightsFt: Heights): DatumHeight[] {
  return HEIGHT_DATUMS.flatMap((datum) => {
    const valueFt = heightsFt[datum];
    return valueFt === null ? [] : { valueFt, datum };
  });
}

function selectGreater(first: number | null, second: number | null): number | null {
  return first === null || (second !== null && second > first) ? second : first;
}

export function selectMaxHeights(first: Heights, second: Heights): Heights {
  return {
    ground: selectGreater(first.ground, second.ground),
    takeoff: selectGreater(first.takeoff, second.takeoff),
    msl: selectGreater(first.msl, second.msl),
    pressure: selectGreater(first.pressure, second.pressure),
  };
}
