import type { Coordinate } from '../geo/coordinate';

export const TONE_SETS = ['pulse', 'chime', 'siren'] as const;
export type ToneSet = (typeof TONE_SETS)[number];

/** Two cylinders around the alert center. Each altitude band extends above and below it. */
export interface AlertThresholds {
  cautionRangeNm: number;
  cautionAltFt: number;
  warningRangeNm: number;
  warningAltFt: number;
}

export interface FixedSite {
  name: string;
  position: Coordinate;
  elevationMslFt: number;
}

export interface AlertSettings extends AlertThresholds {
  dronesEnabled: boolean;
  aircraftEnabled: boolean;
  groundTrafficEnabled: boolean;
  predictionEnabled: boolean;
  calloutsEnabled: boolean;
  tone: ToneSet;
  haptics: boolean;
  rangeRingSpacingNm: number;
  ownDroneIds: string[];
  /** ICAO addresses, as six uppercase hexadecimal digits. */
  ownAircraftAddresses: string[];
  /** Working height, above the alert center, of a drone that the phone cannot receive. */
  plannedHeightFt: number | null;
  /** Replaces the ownship as the alert center. */
  fixedSite: FixedSite | null;
}

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  cautionRangeNm: 3,
  cautionAltFt: 1500,
  warningRangeNm: 1,
  // A drone at 400 ft plus 500 ft of margin.
  warningAltFt: 900,
  dronesEnabled: true,
  aircraftEnabled: true,
  groundTrafficEnabled: false,
  predictionEnabled: true,
  calloutsEnabled: true,
  tone: 'pulse',
  haptics: true,
  rangeRingSpacingNm: 1,
  ownDroneIds: [],
  ownAircraftAddresses: [],
  plannedHeightFt: null,
  fixedSite: null,
};
