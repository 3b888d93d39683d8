import { Model, tableSchema } from '@nozbe/watermelondb';

export const ENTRY_TABLE = 'history_entries';
export const SEGMENT_TABLE = 'track_segments';
export const SIGHTING_TABLE = 'sightings';

/** `json` holds the whole value. The other columns exist for queries. */
export const historyTables = [
  tableSchema({
    name: ENTRY_TABLE,
    columns: [
      { name: 'started_at', type: 'number', isIndexed: true },
      { name: 'retained_from', type: 'number', isIndexed: true },
      { name: 'target_id', type: 'string', isIndexed: true, isOptional: true },
      { name: 'search_text', type: 'string' },
      { name: 'json', type: 'string' },
    ],
  }),
  tableSchema({
    name: SEGMENT_TABLE,
    columns: [
      { name: 'entry_id', type: 'string', isIndexed: true },
      { name: 'json', type: 'string' },
    ],
  }),
  tableSchema({
    name: SIGHTING_TABLE,
    columns: [
      { name: 'observed_at', type: 'number', isIndexed: true },
      { name: 'entry_id', type: 'string', isIndexed: true, isOptional: true },
      { name: 'target_id', type: 'string', isIndexed: true, isOptional: true },
      { name: 'search_text', type: 'string' },
      { name: 'json', type: 'string' },
    ],
  }),
];

class HistoryEntryModel extends Model {
  static override table = ENTRY_TABLE;
}

class TrackSegmentModel extends Model {
  static override table = SEGMENT_TABLE;
}

class SightingModel extends Model {
  static override table = SIGHTING_TABLE;
}

/** These only register the tables, whose rows are read and written as raw records. */
export const historyModelClasses = [HistoryEntryModel, TrackSegmentModel, SightingModel];
