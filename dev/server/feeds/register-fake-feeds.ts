import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { registerFakeEndpoint } from './fake-endpoint';
import { createSampleTfrNotices } from './sample-tfr-notices';
import {
  buildForecastReply,
  buildMetarRecord,
  buildNowcastReply,
  buildNwsAlert,
} from './weather-replies';
import { buildTfrList, buildXnotam, type FakeNotice } from './xnotam-builder';

/** A plain 256 px PNG with a line on its top and left edges. */
const TILE_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEXx8OrU0sgmbvKBAAAANUlEQVR42u3KoQEAAAgDoJ3u53rCogUy2SKTQhAEQRAEQRAEQRAEQRAEQRAEQRAEQRAE4TUc7E+fYRWr2IwAAAAASUVORK5CYII=',
  'base64',
);

/** Registers the fake weather, TFR and tile upstreams on `app`. */
export function registerFakeFeeds(app: FastifyInstance) {
  let notices = createSampleTfrNotices();
  const tileCacheDirectory = mkdtempSync(path.join(tmpdir(), 'drone-airspace-tiles-'));
  app.addHook('onClose', () => rm(tileCacheDirectory, { recursive: true, force: true }));

  return {
    forecast: registerFakeEndpoint(app, '/open-meteo/v1/forecast', ({ query }) =>
      buildForecastReply(query),
    ),
    nwsAlerts: registerFakeEndpoint(app, '/nws/alerts/active', () => ({
      features: [buildNwsAlert()],
    })),
    metars: registerFakeEndpoint(app, '/metar/api/data/metar', () => [buildMetarRecord()]),
    nowcast: registerFakeEndpoint(app, '/pirate-weather/forecast/*', () => buildNowcastReply()),
    tiles: registerFakeEndpoint(app, '/tiles/:z/:y/:x', () => TILE_IMAGE),
    tfrList: registerFakeEndpoint(app, '/tfr/tfrapi/getTfrList', () => buildTfrList(notices)),
    tfrDetails: registerFakeEndpoint(app, '/tfr/download/:fileName', ({ params }, reply) => {
      const notice = notices.find(
        ({ notamId }) => params.fileName === `detail_${notamId.replace('/', '_')}.xml`,
      );
      return notice === undefined ? reply.code(404).send() : buildXnotam(notice);
    }),
    setTfrNotices(nextNotices: FakeNotice[]) {
      notices = nextNotices;
    },
    /** Returns the server's variables for these upstreams, once `app` listens at `url`. */
    getEnvironment: (url: string) => ({
      OPEN_METEO_URL: `${url}/open-meteo`,
      NWS_URL: `${url}/nws`,
      METAR_URL: `${url}/metar`,
      PIRATE_WEATHER_URL: `${url}/pirate-weather`,
      FAA_TFR_URL: `${url}/tfr`,
      TILE_URL_TEMPLATE: `${url}/tiles/{z}/{y}/{x}`,
      TILE_CACHE_DIRECTORY: tileCacheDirectory,
    }),
  };
}
