import { computeRadiusBounds } from '../../core/airspace/feature-geometry';
import { hasRealData } from '../../core/history/airspace-visits';
import type { Sighting } from '../../core/sightings/sighting';
import {
  AIRPORT_SEARCH_RADIUS_NM,
  computeSurroundings,
  type Surroundings,
} from '../../core/sightings/surroundings';
import type { HistoryDependencies } from './history-dependencies';

/** Keeps `surroundings` that came from real data, since they describe the time of the observation. */
export async function querySurroundings(
  airspace: HistoryDependencies['airspace'],
  { observation, surroundings }: Pick<Sighting, 'observation' | 'surroundings'>,
): Promise<Surroundings | null> {
  const { position, heightsFt, observedAtEpochMs } = observation;
  if (position === null || hasRealData(surroundings?.coverage)) return surroundings;
  const data = await airspace.queryRegion(computeRadiusBounds(position, AIRPORT_SEARCH_RADIUS_NM));
  return computeSurroundings({ ...data, epochMs: observedAtEpochMs }, position, heightsFt);
}
