import { getTilePackageId, type TilePackage } from '@drone-airspace/contract';
import { Q, type Database } from '@nozbe/watermelondb';

import type { AppDatabase } from '../app-database';
import { TilePackageModel } from './offline-tables';

export interface StoredTilePackage extends TilePackage {
  /** Zero when the map source has no tile in the package. */
  sizeBytes: number;
  /** False once the deletion of its tiles has begun. */
  isComplete: boolean;
}

function getCollection(database: Database) {
  return database.get<TilePackageModel>(TilePackageModel.table);
}

function getRecords(database: Database, tilePackages: readonly TilePackage[]) {
  const condition = Q.where('package_id', Q.oneOf(tilePackages.map(getTilePackageId)));
  return getCollection(database).query(condition).fetch();
}

function toStoredPackage(record: TilePackageModel): StoredTilePackage {
  const { zoom, column, row, sizeBytes, isComplete } = record;
  return { zoom, column, row, sizeBytes, isComplete };
}

export function createTilePackageRepository({ read, write }: AppDatabase) {
  return {
    getPackages: (): Promise<StoredTilePackage[]> =>
      read(async (database) =>
        (await getCollection(database).query().fetch()).map(toStoredPackage),
      ),

    savePackages: (storedPackages: readonly StoredTilePackage[]): Promise<void> =>
      write(async (database) => {
        const records = await getRecords(database, storedPackages);
        const recordsById = new Map(records.map((record) => [record.packageId, record]));
        const changes = storedPackages.map((storedPackage) => {
          const packageId = getTilePackageId(storedPackage);
          const assignFields = (record: TilePackageModel) =>
            Object.assign(record, storedPackage, { packageId });
          return (
            recordsById.get(packageId)?.prepareUpdate(assignFields) ??
            getCollection(database).prepareCreate(assignFields)
          );
        });
        await database.batch(changes);
      }),

    deletePackages: (tilePackages: readonly TilePackage[]): Promise<void> =>
      write(async (database) => {
        const records = await getRecords(database, tilePackages);
        await database.batch(records.map((record) => record.prepareDestroyPermanently()));
      }),
  };
}
