import { hash } from 'node:crypto';

import type { AirspaceProperties } from '@drone-airspace/contract';
import type { MultiPolygon, Polygon } from 'geojson';

export interface PointRow<Properties = object> {
  id: string;
  lat: number;
  lon: number;
  properties: Properties;
}

export interface AirspaceRow {
  properties: Omit<AirspaceProperties, 'airspaceId' | 'outline'>;
  geometry: Polygon | MultiPolygon;
  /** Within its footprint, an exclusion replaces the limits of the volumes that have its name. */
  isExclusion: boolean;
}

/** The FAA does not promise that its record ids survive a republication, so ids hash the content. */
export function computeContentId(content: object): string {
  return hash('sha256', JSON.stringify(content)).slice(0, 16);
}
