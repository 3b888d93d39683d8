import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../../../src/core/geo/geodesy';

/** A horizontal offset from the scenario's origin. */
export interface Offset {
  eastNm: number;
  northNm: number;
}

interface Motion {
  offset: Offset;
  /** Above the ground at the scenario's origin. */
  heightFt: number;
  speedKt: number;
  trackDeg: number | null;
  verticalRateFpm: number;
}

/** Returns null while the target is not received. */
export type FlightPath = (timeS: number) => Motion | null;

export const ZERO_OFFSET: Offset = { eastNm: 0, northNm: 0 };

export function computeOffset(distanceNm: number, bearingDeg: number, from = ZERO_OFFSET): Offset {
  return {
    eastNm: from.eastNm + distanceNm * Math.sin(bearingDeg * RADIANS_PER_DEGREE),
    northNm: from.northNm + distanceNm * Math.cos(bearingDeg * RADIANS_PER_DEGREE),
  };
}

function computeModulo(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

export function createStationaryPath(offset: Offset, heightFt: number): FlightPath {
  return () => ({ offset, heightFt, speedKt: 0, trackDeg: null, verticalRateFpm: 0 });
}

interface StraightPathOptions {
  /** The time at which the target is at `offset` and `heightFt`. */
  referenceTimeS?: number;
  offset: Offset;
  heightFt: number;
  speedKt: number;
  trackDeg: number;
  verticalRateFpm?: number;
  /** A descent ends at this height. */
  minHeightFt?: number;
  /** The target is received from `startS` to `endS`, and again every `periodS`. */
  startS: number;
  endS: number;
  periodS: number;
}

export function createStraightPath(options: StraightPathOptions): FlightPath {
  const { speedKt, trackDeg, startS, endS, periodS } = options;
  const { referenceTimeS = 0, verticalRateFpm = 0, minHeightFt = 0 } = options;
  return (timeS) => {
    const cycleTimeS = startS + computeModulo(timeS - startS, periodS);
    if (cycleTimeS > endS) return null;
    const elapsedS = cycleTimeS - referenceTimeS;
    const heightFt = options.heightFt + (verticalRateFpm * elapsedS) / 60;
    return {
      offset: computeOffset((speedKt * elapsedS) / 3600, trackDeg, options.offset),
      heightFt: Math.max(minHeightFt, heightFt),
      speedKt,
      trackDeg,
      verticalRateFpm: heightFt > minHeightFt ? verticalRateFpm : 0,
    };
  };
}

interface CircuitPathOptions {
  /** The time at which the target is at `offset`, the start of the first leg. */
  referenceTimeS?: number;
  offset: Offset;
  /** The direction of the first leg. */
  trackDeg: number;
  /** Zero makes the circuit a circle. */
  legLengthNm: number;
  turnRadiusNm: number;
  speedKt: number;
  /** Heights at equal distances along one lap, starting at `offset`. */
  heightsFt: readonly number[];
}

function interpolateHeight(heightsFt: readonly number[], lapTimeS: number, lapDurationS: number) {
  const segmentDurationS = lapDurationS / heightsFt.length;
  const index = Math.floor(lapTimeS / segmentDurationS);
  const startFt = heightsFt[index] ?? 0;
  const endFt = heightsFt[(index + 1) % heightsFt.length] ?? 0;
  const rateFtPerS = (endFt - startFt) / segmentDurationS;
  return {
    heightFt: startFt + rateFtPerS * (lapTimeS - index * segmentDurationS),
    verticalRateFpm: rateFtPerS * 60,
  };
}

/** Two parallel legs joined by left turns of 180°. */
export function createCircuitPath(options: CircuitPathOptions): FlightPath {
  const { referenceTimeS = 0, offset, legLengthNm, turnRadiusNm, speedKt, heightsFt } = options;
  const halfLapNm = legLengthNm + Math.PI * turnRadiusNm;
  const lapDurationS = (2 * halfLapNm * 3600) / speedKt;
  const firstLegEnd = computeOffset(legLengthNm, options.trackDeg, offset);
  const secondLegStart = computeOffset(2 * turnRadiusNm, options.trackDeg - 90, firstLegEnd);

  return (timeS) => {
    const lapTimeS = computeModulo(timeS - referenceTimeS, lapDurationS);
    const lapDistanceNm = (speedKt * lapTimeS) / 3600;
    const isFirstHalf = lapDistanceNm < halfLapNm;
    const legTrackDeg = options.trackDeg + (isFirstHalf ? 0 : 180);
    const distanceNm = lapDistanceNm - (isFirstHalf ? 0 : halfLapNm);
    const legDistanceNm = Math.min(distanceNm, legLengthNm);
    const legOffset = computeOffset(
      legDistanceNm,
      legTrackDeg,
      isFirstHalf ? offset : secondLegStart,
    );
    const turnCenter = computeOffset(turnRadiusNm, legTrackDeg - 90, legOffset);
    const trackDeg = legTrackDeg - (distanceNm - legDistanceNm) / turnRadiusNm / RADIANS_PER_DEGREE;
    return {
      offset: computeOffset(turnRadiusNm, trackDeg + 90, turnCenter),
      speedKt,
      trackDeg: normalizeBearingDeg(trackDeg),
      ...interpolateHeight(heightsFt, lapTimeS, lapDurationS),
    };
  };
}
