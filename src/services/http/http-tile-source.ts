import { getTilePackagePath } from '@drone-airspace/contract';

import type { TileSource } from '../tile-source';
import { ApiError, type ApiClient } from './api-client';

async function isFound(request: Promise<void>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.httpStatus === 404) return false;
    throw error;
  }
}

export function createHttpTileSource(client: ApiClient): TileSource {
  return {
    hasPackage: (tilePackage) => isFound(client.requestHead(getTilePackagePath(tilePackage))),
    downloadPackage: (tilePackage, destinationPath, signal) =>
      isFound(client.downloadFile(getTilePackagePath(tilePackage), destinationPath, signal)),
  };
}
