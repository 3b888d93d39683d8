import { computeRadiusBounds } from '../../core/airspace/feature-geometry';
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
  const coverage = surroundings?.coverage ?? 'none';
  if (position === null || (coverage !== 'none' && coverage !== 'sample')) return surroundings;
  const data = await airspace.queryRegion(computeRadiusBounds(position, AIRPORT_SEARCH_RADIUS_NM));
  return computeSurroundings({ ...data, epochMs: observedAtEpochMs }, position, heightsFt);
}
