/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export interface MapCamera {
  center: Coordinate;
  /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
  /** The true direction that points up on the screen. */
  headingDeg: number;
}
