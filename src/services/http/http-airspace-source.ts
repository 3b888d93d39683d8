import {
  CATALOG_PATH,
  catalogSchema,
  getAirspacePackagePath,
  TFR_PATH,
} from '@drone-airspace/contract';

import type { AirspaceSource } from '../airspace-source';
import type { ApiClient } from './api-client';
import { createTfrParser } from './tfr-parser';

export function createHttpAirspaceSource(client: ApiClient): AirspaceSource {
  const parseTfrs = createTfrParser();
  return {
    getCatalog: () =>
      client.getJson(CATALOG_PATH, (json) => ({
        ...catalogSchema.validateSync(json, { strict: true }),
        isSample: false,
      })),
    downloadPackage: ({ cellId, md5 }, destinationPath, options) =>
      client.downloadFile(getAirspacePackagePath(cellId, md5), destinationPath, options),
    getTfrs: () => client.getJson(TFR_PATH, parseTfrs),
  };
}
