import type { AltitudeSource } from './traffic-snapshot';

/** A larger difference from GPS altitude suggests a pressurized cabin. */
const SUSPECT_DIFFERENCE_FT = 800;
const REJECTED_DIFFERENCE_FT = 3000;

export interface PressureAltitude {
  valueFt: number;
  source: Exclude<AltitudeSource, 'none'>;
  /** True when the value is, or may be, a GPS altitude. */
  isApproximate: boolean;
}

export interface PressureAltitudeSolution {
  /** The preferred value, then GPS altitude if that value is suspect. Traffic is assessed with each. */
  pressureAltitudes: readonly PressureAltitude[];
  /** Pressure altitude minus MSL altitude, when it is known. */
  pressureOffsetFt: number | null;
}

/** Converts with the International Standard Atmosphere. */
export function computePressureAltFt(pressureHpa: number): number {
  return 145_366.45 * (1 - (pressureHpa / 1013.25) ** 0.190284);
}

/**
 * Selects the altitude to compare with aircraft. `measurements` is in order of preference, and
 * `altimeterOffsetFt` is the pressure altitude of a usable altimeter setting.
 */
export function solvePressureAltitude(
  measurements: readonly PressureAltitude[],
  altMslFt: number | null,
  altimeterOffsetFt: number | null,
): PressureAltitudeSolution {
  if (altMslFt === null) {
    return { pressureAltitudes: measurements.slice(0, 1), pressureOffsetFt: altimeterOffsetFt };
  }

  const gpsAltitude: PressureAltitude = { valueFt: altMslFt, source: 'gps', isApproximate: true };
  const measurement = measurements.find(
    ({ valueFt }) => Math.abs(valueFt - altMslFt) <= REJECTED_DIFFERENCE_FT,
  );
  if (measurement) {
    const offsetFt = measurement.valueFt - altMslFt;
    const isSuspect = Math.abs(offsetFt) > SUSPECT_DIFFERENCE_FT;
    return {
      pressureAltitudes: isSuspect ? [measurement, gpsAltitude] : [measurement],
      pressureOffsetFt: isSuspect || measurement.isApproximate ? altimeterOffsetFt : offsetFt,
    };
  }

  if (altimeterOffsetFt === null) {
    return { pressureAltitudes: [gpsAltitude], pressureOffsetFt: null };
  }
  return {
    pressureAltitudes: [
      { valueFt: altMslFt + altimeterOffsetFt, source: 'altimeterSetting', isApproximate: false },
    ],
    pressureOffsetFt: altimeterOffsetFt,
  };
}
