import type { FastifyPluginCallback, FastifyReply } from 'fastify';
import { strToU8, zipSync } from 'fflate';

import {
  FEATURE_SERVICES,
  type FeatureDatasetName,
} from '../../../server/src/imports/sources/open-source';
import type { FaaFeature } from './faa-records';
import { buildSampleLayers, SAMPLE_OBSTACLE_CSV } from './sample-records';

type Query = Record<string, string | undefined>;

/** What the fake serves. A test changes it in place. */
interface FakeFaa {
  layers: Record<FeatureDatasetName, FaaFeature[]>;
  obstacleCsv: string;
  editedAtMs: number;
  maxRecordCount: number;
  /** Returns the body to send for a query page. */
  interceptPage: (page: object, query: Query, reply: FastifyReply) => unknown;
  requestUrls: string[];
}

export function createFakeFaa(): FakeFaa {
  return {
    layers: buildSampleLayers(),
    obstacleCsv: SAMPLE_OBSTACLE_CSV,
    editedAtMs: Date.now(),
    maxRecordCount: 100,
    interceptPage: (page) => page,
    requestUrls: [],
  };
}

function buildPage(features: FaaFeature[], query: Query, maxRecordCount: number): object {
  const startIndex = Number(query.resultOffset);
  const endIndex = startIndex + Math.min(Number(query.resultRecordCount), maxRecordCount);
  return {
    type: 'FeatureCollection',
    ...(endIndex < features.length && { properties: { exceededTransferLimit: true } }),
    features: features.slice(startIndex, endIndex),
  };
}

/** The FAA's ArcGIS feature services and its daily obstacle archive. */
export const addFakeFaaRoutes: FastifyPluginCallback<{ faa: FakeFaa }> = (app, { faa }, done) => {
  app.addHook('onRequest', (request, _reply, next) => {
    faa.requestUrls.push(request.url);
    next();
  });

  for (const dataset of Object.keys(FEATURE_SERVICES) as FeatureDatasetName[]) {
    const layerPath = `/faa/services/${FEATURE_SERVICES[dataset].name}/FeatureServer/0`;
    app.get(layerPath, () => ({
      maxRecordCount: faa.maxRecordCount,
      objectIdField: 'OBJECTID',
      editingInfo: { dataLastEditDate: faa.editedAtMs },
    }));
    app.get<{ Querystring: Query }>(`${layerPath}/query`, ({ query }, reply) => {
      const features = faa.layers[dataset];
      if (query.returnCountOnly === 'true') return { count: features.length };
      return faa.interceptPage(buildPage(features, query, faa.maxRecordCount), query, reply);
    });
  }

  app.get('/faa/obstacles.zip', () =>
    Buffer.from(zipSync({ 'DOF.CSV': strToU8(faa.obstacleCsv) })),
  );
  done();
};
