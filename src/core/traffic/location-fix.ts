import type { Coordinate } from '../geo/coordinate';

/** One position report from the phone. Unknown values are null. */
export interface LocationFix {
  position: Coordinate;
  /** iOS reports altitude above sea level, and Android above the WGS 84 ellipsoid. */
  altitude: { valueFt: number; datum: 'msl' | 'ellipsoid' } | null;
  accuracyM: number | null;
  speedKt: number | null;
  trackDeg: number | null;
}
