/** Reads airspace as the app does: from the catalog route and the packages that it lists. */
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';

import {
  CATALOG_PATH,
  catalogSchema,
  getAirspacePackagePath,
  getCellId,
  type AirspaceProperties,
  type Catalog,
  type CellFeatures,
} from '@drone-airspace/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { parsePackageArchive } from '../../server/src/airspace/package-archive';
import type { TestServer } from './test-server';

export async function getServedCatalog({ app }: TestServer): Promise<Catalog> {
  return catalogSchema.validateSync((await app.inject(CATALOG_PATH)).json(), { strict: true });
}

export async function getServedCell(
  server: TestServer,
  lat: number,
  lon: number,
): Promise<CellFeatures> {
  const { packages } = await getServedCatalog(server);
  const entry = packages.find(({ cellId }) => cellId === getCellId(lat, lon));
  if (entry === undefined) return { airspace: [], obstructions: [], airports: [], facilityMap: [] };

  const { rawPayload } = await server.app.inject(getAirspacePackagePath(entry.cellId, entry.md5));
  assert.equal(rawPayload.length, entry.sizeBytes);
  assert.equal(hash('md5', rawPayload), entry.md5);
  return parsePackageArchive(rawPayload);
}

export async function listServedAirspace(
  server: TestServer,
  lat: number,
  lon: number,
): Promise<AirspaceProperties[]> {
  const { airspace } = await getServedCell(server, lat, lon);
  return airspace
    .filter(({ geometry }) => booleanPointInPolygon([lon, lat], geometry))
    .map(({ properties }) => properties);
}
