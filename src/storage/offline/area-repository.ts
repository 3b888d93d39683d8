import {
  airacCycleSchema,
  boundingBoxSchema,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
} from '@drone-airspace/contract';
import { Q } from '@nozbe/watermelondb';
import { boolean, number, object, string, type ObjectSchema } from 'yup';

import {
  COVERAGE_LEVELS,
  DOWNLOAD_FAILURES,
  DOWNLOAD_STATUSES,
  type OfflineArea,
} from '../../core/offline/offline-area';
import type { AppDatabase } from '../app-database';
import { createOperation, getRows, parseRows } from '../history/json-rows';
import { OfflineAreaModel } from './offline-tables';

const TABLE = OfflineAreaModel.table;

const zoomSchema = number().integer().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM).required();

const areaSchema: ObjectSchema<OfflineArea> = object({
  id: string().required(),
  name: string().required(),
  bbox: boundingBoxSchema.required(),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  createdAtEpochMs: number().required(),
  status: string().oneOf(DOWNLOAD_STATUSES).required(),
  failure: string().oneOf(DOWNLOAD_FAILURES).nullable().defined(),
  progress: object({
    fraction: number().required(),
    storedBytes: number().required(),
    totalBytes: number().required(),
    remainingMs: number().nullable().defined(),
  }).required(),
  contents: object({
    downloadedAtEpochMs: number().required(),
    sizeBytes: number().required(),
    hasTiles: boolean().required(),
    airspaceCycle: airacCycleSchema.required(),
    airspaceCoverage: string().oneOf(COVERAGE_LEVELS).required(),
    isSample: boolean().required(),
  })
    .nullable()
    .defined(),
});

export function createAreaRepository({ read, write }: AppDatabase) {
  function writeArea(type: 'create' | 'update', area: OfflineArea): Promise<void> {
    const columns = { id: area.id, created_at: area.createdAtEpochMs };
    return write((database) =>
      database.adapter.batch([createOperation(database, [type, TABLE], columns, area)]),
    );
  }

  return {
    /** Lists the oldest area first. */
    getAreas: (): Promise<OfflineArea[]> =>
      read(async (database) =>
        parseRows(await getRows(database, TABLE, [Q.sortBy('created_at')]), (value) =>
          areaSchema.validateSync(value, { strict: true }),
        ),
      ),
    createArea: (area: OfflineArea) => writeArea('create', area),
    updateArea: (area: OfflineArea) => writeArea('update', area),
    deleteArea: (id: string): Promise<void> =>
      write((database) => database.adapter.batch([['destroyPermanently', TABLE, id]])),
  };
}
