// Each recorded reply is served by its fake upstream, at the time of the recording. The snapshot
// that the server then publishes is compared with the recording by the rules in weather-checks.ts.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { mock } from 'node:test';

import { getWeatherPath, weatherSnapshotSchema } from '@drone-airspace/contract';

import { createApp } from '../../server/src/create-app';
import { createTestServer } from '../server/test-server';
import type { ConformanceCase } from './conformance-suite';
import {
  verifyForecast,
  verifyMetar,
  verifyNowcast,
  verifyNwsAlerts,
  type SnapshotFetcher,
} from './weather-checks';

/** The server does not use the Kp index, so the recordings in `swpc` have no case. */
const SOURCES = [
  { directoryName: 'open-meteo', endpointName: 'forecast', verifyRecord: verifyForecast },
  { directoryName: 'nws-alerts', endpointName: 'nwsAlerts', verifyRecord: verifyNwsAlerts },
  { directoryName: 'metar', endpointName: 'metars', verifyRecord: verifyMetar },
  { directoryName: 'pirate-weather', endpointName: 'nowcast', verifyRecord: verifyNowcast },
] as const;

function* listRecordings(directory: string) {
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    const body: unknown = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
    const statusCode = Number(/^error-(\d{3})/.exec(fileName)?.[1] ?? 200);
    // A METAR reply has one record for each station.
    const records: unknown[] = Array.isArray(body) ? body : [body];
    for (const [index, record] of records.entries()) {
      yield { name: `${fileName}, record ${index + 1}`, statusCode, body, record };
    }
  }
}

export async function* listCases(suiteDirectory: string): AsyncIterable<ConformanceCase> {
  for (const { directoryName, endpointName, verifyRecord } of SOURCES) {
    const usesNowcast = endpointName === 'nowcast';
    const server = await createTestServer(usesNowcast ? { PIRATE_WEATHER_API_KEY: 'test' } : {});
    const { feeds } = server.upstreams;
    if (usesNowcast) feeds.nwsAlerts.setReply(400, { detail: 'out of bounds' });

    const fetchSnapshot: SnapshotFetcher = async (position, nowEpochMs) => {
      const nowMock = mock.method(Date, 'now', () => nowEpochMs);
      // A new app has empty caches.
      const app = createApp(server.context);
      try {
        const response = await app.inject(getWeatherPath(position));
        return weatherSnapshotSchema.validateSync(response.json(), { strict: true });
      } finally {
        nowMock.mock.restore();
        await app.close();
      }
    };

    try {
      for (const recording of listRecordings(path.join(suiteDirectory, directoryName))) {
        feeds[endpointName].setReply(recording.statusCode, recording.body);
        yield {
          name: `${directoryName}/${recording.name}`,
          verify: () => verifyRecord(recording.record, fetchSnapshot),
        };
      }
    } finally {
      await server.close();
    }
  }
}
