import {
  CATALOG_PATH,
  catalogSchema,
  getAirspacePackagePath,
  TFR_PATH,
} from '@drone-airspace/contract';

import type { AirspaceSource } from '../airspace-source';
import type { SliceClock } from '../time-slices';
import type { ApiClient } from './api-client';
import { parseTfrDocument } from './tfr-parser';

export function createHttpAirspaceSource(client: ApiClient, clock: SliceClock): AirspaceSource {
  return {
    getCatalog: () =>
      client.getJson(CATALOG_PATH, (json) => ({
        ...catalogSchema.validateSync(json, { strict: true }),
        isSample: false,
      })),
    downloadPackage: ({ cellId, md5 }, destinationPath, signal) =>
      client.downloadFile(getAirspacePackagePath(cellId, md5), destinationPath, signal),
    getTfrs: () => client.getJson(TFR_PATH, (json) => parseTfrDocument(json, clock)),
  };
}
