import { Q, type Database } from '@nozbe/watermelondb';

import type { AppDatabase } from '../app-database';
import { AirspaceCellModel, AirspaceHoldModel } from './airspace-tables';

export interface StoredCell {
  cellId: string;
  /** Identifies the latest catalog that confirmed the cell's content. */
  catalogKey: string;
  /** Null when the cell contains no feature. */
  packageMd5: string | null;
  cycleId: string;
  sizeBytes: number;
  lastUsedAtEpochMs: number;
}

function getCells(database: Database) {
  return database.get<AirspaceCellModel>(AirspaceCellModel.table);
}

function getHolds(database: Database) {
  return database.get<AirspaceHoldModel>(AirspaceHoldModel.table);
}

function toStoredCell(record: AirspaceCellModel): StoredCell {
  const { cellId, catalogKey, packageMd5, cycleId, sizeBytes, lastUsedAtEpochMs } = record;
  return { cellId, catalogKey, packageMd5, cycleId, sizeBytes, lastUsedAtEpochMs };
}

export function createCellRepository({ read, write }: AppDatabase) {
  return {
    getStoredCells: (): Promise<StoredCell[]> =>
      read(async (database) => (await getCells(database).query().fetch()).map(toStoredCell)),

    saveCell: (cell: StoredCell): Promise<void> =>
      write(async (database) => {
        const [record] = await getCells(database).query(Q.where('cell_id', cell.cellId)).fetch();
        const assignFields = (target: AirspaceCellModel) => Object.assign(target, cell);
        await (record ? record.update(assignFields) : getCells(database).create(assignFields));
      }),

    deleteCells: (cellIds: string[]): Promise<void> =>
      write(async (database) => {
        const query = getCells(database).query(Q.where('cell_id', Q.oneOf(cellIds)));
        const records = await query.fetch();
        await database.batch(records.map((record) => record.prepareDestroyPermanently()));
      }),

    getHeldCellIds: (): Promise<Set<string>> =>
      read(async (database) => {
        const holds = await getHolds(database).query().fetch();
        return new Set(holds.map((hold) => hold.cellId));
      }),

    replaceHolds: (cellIds: readonly string[]): Promise<void> =>
      write(async (database) => {
        const holds = getHolds(database);
        const previousHolds = await holds.query().fetch();
        await database.batch([
          ...previousHolds.map((hold) => hold.prepareDestroyPermanently()),
          ...cellIds.map((cellId) =>
            holds.prepareCreate((hold) => Object.assign(hold, { cellId })),
          ),
        ]);
      }),
  };
}
