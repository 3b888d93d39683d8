import type { Coordinate } from '../geo/coordinate';
import type { Target } from './target';

/** The origin of the altitude that aircraft pressure altitudes are compared with. */
export type AltitudeSource = 'phoneBarometer' | 'receiver' | 'altimeterSetting' | 'gps' | 'none';

export interface Ownship {
  position: Coordinate;
  positionSource: 'phoneGps' | 'receiver';
  accuracyM: number | null;
  altMslFt: number | null;
  altitudeSource: AltitudeSource;
  speedKt: number | null;
  trackDeg: number | null;
  isInFlight: boolean;
}

export type GpsState = 'denied' | 'acquiring' | 'available' | 'lost';

/** Objects that have not changed keep their identity from one snapshot to the next. */
export interface TrafficSnapshot {
  /** Monotonic time. */
  nowMs: number;
  gpsState: GpsState;
  /** The last known state while `gpsState` is lost. */
  ownship: Ownship | null;
  /** The fixed site or the ownship's position; null while alerts are unavailable. */
  alertCenter: Coordinate | null;
  /** Sorted by alert level, then by distance. */
  targets: readonly Target[];
  allMutedUntilMs: number | null;
  isTargetLimitReached: boolean;
}
