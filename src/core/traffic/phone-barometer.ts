import { computePressureAltFt, type PressureAltitude } from './pressure-altitude';

const CURRENT_READING_MS = 5000;
const MAX_READING_AGE_MS = 3_600_000;
const MAX_ALTITUDE_CHANGE_FT = 150;

interface PhoneBarometer {
  receivePressure: (pressureHpa: number, nowMs: number) => void;
  /** `altMslFt` is the present GPS altitude. */
  getPressureAltitude: (altMslFt: number | null, nowMs: number) => PressureAltitude | null;
}

/**
 * The sensor pauses in the background. Its last reading stays valid for an hour, unless GPS shows
 * that the phone has climbed or descended since.
 */
export function createPhoneBarometer(): PhoneBarometer {
  let reading: { valueFt: number; receivedAtMs: number; altMslFt: number | null } | null = null;

  return {
    receivePressure(pressureHpa, nowMs) {
      if (pressureHpa > 0) {
        reading = {
          valueFt: computePressureAltFt(pressureHpa),
          receivedAtMs: nowMs,
          altMslFt: null,
        };
      }
    },
    getPressureAltitude(altMslFt, nowMs) {
      if (!reading) return null;
      reading.altMslFt ??= altMslFt;
      const ageMs = nowMs - reading.receivedAtMs;
      const altitudeChangeFt =
        altMslFt === null || reading.altMslFt === null ? 0 : Math.abs(altMslFt - reading.altMslFt);
      const isValid =
        ageMs < CURRENT_READING_MS ||
        (ageMs < MAX_READING_AGE_MS && altitudeChangeFt <= MAX_ALTITUDE_CHANGE_FT);
      return isValid
        ? { valueFt: reading.valueFt, source: 'phoneBarometer', isApproximate: false }
        : null;
    },
  };
}
