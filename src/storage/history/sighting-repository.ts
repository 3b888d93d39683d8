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
  getPage,
  getRows,
  parseRows,
  type Page,
  type PageQuery,
} from './json-rows';
import { parseSighting } from './stored-schemas';

/** Validating more rows at once would delay an alert. */
const ROWS_PER_READ = 25;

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

  function getSightingPage(query: PageQuery): Promise<Page<Sighting>> {
    return read((database) =>
      getPage(
        database,
        { table: SIGHTING_TABLE, timeColumn: 'observed_at', parseValue: parseSighting },
        query,
      ),
    );
  }

  async function getAllSightings(): Promise<Sighting[]> {
    const sightings: Sighting[] = [];
    const query: PageQuery = { searchText: '', limit: ROWS_PER_READ, cursor: null };
    do {
      const page = await getSightingPage(query);
      sightings.push(...page.items);
      query.cursor = page.nextCursor;
    } while (query.cursor !== null);
    return sightings;
  }

  return {
    getSightingPage,
    getAllSightings,

    getSighting: async (id: string) => (await getSightings(Q.where('id', id)))[0] ?? null,

    /** Resolves to the sightings that have either ID. A null ID matches none. */
    getRelatedSightings: (entryId: string | null, targetId: string | null) =>
      getSightings(Q.or(Q.where('entry_id', entryId ?? ''), Q.where('target_id', targetId ?? ''))),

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
