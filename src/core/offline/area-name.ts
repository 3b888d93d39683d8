import { object, string } from 'yup';

import { listNearbyAirports, type AirspaceData } from '../airspace/airspace-queries';
import { formatFaaName } from '../airspace/format-names';
import type { Coordinate } from '../geo/coordinate';

const MAX_NAME_LENGTH = 60;
export const LOCALITY_RADIUS_NM = 10;

export const areaNameSchema = object({
  name: string()
    .trim()
    .required('Enter a name for this area.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

/** Returns the city of the nearest airport, or its name. Unlike a geocoder, this works offline. */
export function findLocalityName(data: AirspaceData, position: Coordinate): string | null {
  const airport = listNearbyAirports(data, position, LOCALITY_RADIUS_NM)
    .map(({ feature }) => feature.properties)
    .find(({ type }) => type === 'airport');
  return airport ? formatFaaName(airport.city ?? airport.name) : null;
}

/** Returns `localityName` or "Area 1", with the lowest ordinal that avoids `usedNames`. */
export function suggestAreaName(localityName: string | null, usedNames: readonly string[]): string {
  let name = localityName ?? 'Area 1';
  for (let ordinal = 2; usedNames.includes(name); ordinal += 1) {
    name = `${localityName ?? 'Area'} ${ordinal}`;
  }
  return name;
}
