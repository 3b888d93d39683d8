import { getCellId, type BoundingBox } from '@drone-airspace/contract';

import { computeRadiusBounds, getPointBounds } from '../../core/airspace/feature-geometry';
import { hasRealData, type RecordableAirspaceData } from '../../core/history/airspace-visits';
import { addAirspace, type Sample } from '../../core/history/recording';
import type { Sighting } from '../../core/sightings/sighting';
import {
  AIRPORT_SEARCH_RADIUS_NM,
  computeSurroundings,
  type Surroundings,
} from '../../core/sightings/surroundings';
import type { HistoryDependencies } from './history-dependencies';

/** The TFR list drops a notice that has ended, so it does not describe an older observation. */
const MAX_TFR_LOOKUP_DELAY_MS = 15 * 60_000;

type Airspace = HistoryDependencies['airspace'];

async function queryData(airspace: Airspace, bounds: BoundingBox): Promise<RecordableAirspaceData> {
  const data = await airspace.queryRegion(bounds);
  return { ...data, hasAllTfrs: airspace.tfrs.getState().status === 'current' };
}

/** Adds the airspace at each sample to the entry of its recording. */
export async function recordAirspace(airspace: Airspace, samples: Sample[]): Promise<void> {
  const dataByCellId = new Map<string, RecordableAirspaceData>();
  for (const sample of samples) {
    const { position } = sample.point;
    const cellId = getCellId(position.lat, position.lon);
    const data = dataByCellId.get(cellId) ?? (await queryData(airspace, getPointBounds(position)));
    dataByCellId.set(cellId, data);
    addAirspace(sample, data);
  }
}

/** Keeps `surroundings` that came from real data, since they describe the time of the observation. */
export async function querySurroundings(
  airspace: Airspace,
  { observation, surroundings }: Pick<Sighting, 'observation' | 'surroundings'>,
): Promise<Surroundings | null> {
  const { position, heightsFt, observedAtEpochMs: epochMs } = observation;
  if (position === null || hasRealData(surroundings?.coverage)) return surroundings;
  const data = await queryData(airspace, computeRadiusBounds(position, AIRPORT_SEARCH_RADIUS_NM));
  const hasAllTfrs = data.hasAllTfrs && data.epochMs - epochMs <= MAX_TFR_LOOKUP_DELAY_MS;
  return computeSurroundings({ ...data, epochMs, hasAllTfrs }, position, heightsFt);
}
