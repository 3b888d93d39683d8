import { stat } from 'node:fs/promises';

import type { BoundingBox, DatasetName } from '@drone-airspace/contract';

import type { Config } from '../../config';
import type { UpstreamClient } from '../../upstream/upstream-client';
import type { DatasetSource } from '../source-record';
import { readLocalFile, readZipArchive } from './archives';
import { openFeatureService, type FeatureService } from './feature-service';
import { readGeoJsonFile } from './geojson-file';
import { readObstacleFile } from './obstacle-file';

export type FeatureDatasetName = Exclude<DatasetName, 'obstacles'>;

export const FEATURE_SERVICES: Record<FeatureDatasetName, FeatureService> = {
  // A circle has over 6,000 vertices. A tolerance of 1 m removes nine tenths of the download.
  'class-airspace': {
    name: 'Class_Airspace',
    maxPageSize: 200,
    queryParameters: { maxAllowableOffset: '0.00001' },
  },
  'special-use': { name: 'Special_Use_Airspace', maxPageSize: 500 },
  'boundary-airspace': { name: 'Boundary_Airspace', maxPageSize: 200 },
  'national-security': { name: 'DoD_Mar_13' },
  'part-time-national-security': { name: 'Part_Time_National_Security_UAS_Flight_Restrictions' },
  stadiums: { name: 'Stadiums' },
  airports: { name: 'US_Airport' },
  'facility-map': {
    name: 'FAA_UAS_FacilityMap_Data',
    queryParameters: { returnGeometry: 'false' },
  },
};

export async function openLiveSource(
  dataset: DatasetName,
  config: Config,
  client: UpstreamClient,
  signal?: AbortSignal,
): Promise<DatasetSource> {
  if (dataset !== 'obstacles') {
    const connection = { client, servicesUrl: config.FAA_FEATURE_SERVICES_URL, signal };
    return openFeatureService(connection, FEATURE_SERVICES[dataset]);
  }
  // A ZIP archive has its directory at the end, so only its content can be streamed.
  const archive = await client.getBuffer(config.FAA_OBSTACLES_URL, { signal });
  const batches = readObstacleFile(readZipArchive(archive));
  return { batches, coverage: null, retrievedAt: new Date(), editedAt: null };
}

/** `retrievedAt` defaults to the file's modification time. */
export async function openFileSource(
  dataset: DatasetName,
  filePath: string,
  coverage: BoundingBox | null,
  retrievedAt?: Date,
): Promise<DatasetSource> {
  const stats = await stat(filePath);
  if (stats.isDirectory()) throw new Error(`${filePath} is a directory, expected a file`);
  const readRecords = dataset === 'obstacles' ? readObstacleFile : readGeoJsonFile;
  const batches = readRecords(readLocalFile(filePath));
  return { batches, coverage, retrievedAt: retrievedAt ?? stats.mtime, editedAt: null };
}
