import { Q } from '@nozbe/watermelondb';

import { getTargetId } from '../../core/history/recorded-identity';
import { buildSearchText } from '../../core/history/search-text';
import {
  getObservationTitle,
  SIGHTING_TEXT_NAMES,
  type Sighting,
} from '../../core/sightings/sighting';
import type { AppDatabase } from '../app-database';
import { SIGHTING_TABLE } from './history-tables';
import {
  createOperation,
  createPageClauses,
  getRows,
  parseRows,
  type Page,
  type PageQuery,
} from './json-rows';
import { parseSighting } from './stored-schemas';

function toColumns(sighting: Sighting) {
  const { id, entryId, observation } = sighting;
  const texts = SIGHTING_TEXT_NAMES.map((name) => sighting[name]);
  return {
    id,
    observed_at: observation.observedAtEpochMs,
    entry_id: entryId,
    target_id: observation.identity && getTargetId(observation.identity),
    search_text: buildSearchText(observation.identity, [
      getObservationTitle(observation),
      ...texts,
    ]),
  };
}

export function createSightingRepository({ read, write }: AppDatabase) {
  /** Lists the newest sighting first. */
  function getSightings(...conditions: Q.Where[]): Promise<Sighting[]> {
    const clauses = [...conditions, Q.sortBy('observed_at', Q.desc)];
    return read(async (database) =>
      parseRows(await getRows(database, SIGHTING_TABLE, clauses), parseSighting),
    );
  }

  return {
    getAllSightings: () => getSightings(),

    getSighting: async (id: string) => (await getSightings(Q.where('id', id)))[0] ?? null,

    /** Resolves to the sightings that have either ID. A null ID matches none. */
    getRelatedSightings: (entryId: string | null, targetId: string | null) =>
      getSightings(Q.or(Q.where('entry_id', entryId ?? ''), Q.where('target_id', targetId ?? ''))),

    getSightingPage: (query: PageQuery): Promise<Page<Sighting>> =>
      read(async (database) => {
        const rows = await getRows(
          database,
          SIGHTING_TABLE,
          createPageClauses('observed_at', query),
        );
        return { items: parseRows(rows, parseSighting), hasMore: rows.length === query.limit };
      }),

    saveSighting: (sighting: Sighting): Promise<void> =>
      write(async (database) => {
        const query = database.get(SIGHTING_TABLE).query(Q.where('id', sighting.id));
        const type = (await query.fetchCount()) === 0 ? 'create' : 'update';
        const columns = toColumns(sighting);
        await database.adapter.batch([
          createOperation(database, [type, SIGHTING_TABLE], columns, sighting),
        ]);
      }),

    deleteSighting: (id: string): Promise<void> =>
      write((database) => database.adapter.batch([['destroyPermanently', SIGHTING_TABLE, id]])),
  };
}
