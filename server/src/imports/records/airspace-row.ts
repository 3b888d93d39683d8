import { isGeometry } from '@drone-airspace/contract';
import type { MultiPolygon, Polygon, Position } from 'geojson';

import { RecordError } from '../source-record';
import type { AirspaceRow } from './rows';

type Properties = AirspaceRow['properties'];
type RequiredProperties = Pick<Properties, 'type' | 'name' | 'floor' | 'ceiling'>;

function crossesAntimeridian(ring: Position[]): boolean {
  return ring.some(([lon = 0], index) => Math.abs(lon - (ring[index - 1]?.[0] ?? lon)) > 180);
}

function validateArea(geometry: unknown): Polygon | MultiPolygon {
  if (!isGeometry(geometry, ['Polygon', 'MultiPolygon'])) {
    throw new RecordError('geometry must be a Polygon or a MultiPolygon in degrees');
  }
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  if (rings.length === 0 || rings.some((ring) => ring.length < 4)) {
    throw new RecordError('geometry must have rings of at least 4 positions');
  }
  // The FAA splits areas at 180°. An unsplit ring would be read as a band around the globe.
  if (rings.some(crossesAntimeridian)) {
    throw new RecordError('geometry must be split at the antimeridian');
  }
  return geometry;
}

export function createAirspaceRow(
  geometry: unknown,
  properties: RequiredProperties & Partial<Properties>,
): AirspaceRow {
  return {
    geometry: validateArea(geometry),
    isExclusion: false,
    properties: {
      classESubtype: null,
      sector: null,
      isContinuous: false,
      timesOfUse: null,
      activeFrom: null,
      activeTo: null,
      agency: null,
      remarks: null,
      center: null,
      ...properties,
    },
  };
}
