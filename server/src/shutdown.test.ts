import { getTilePackage, getTilePackagePath, getWeatherPath } from '@drone-airspace/contract';
import { Client } from 'undici';

import { registerFeedServerHooks } from '../../test/server/feed-test-server';

const startFeedServer = registerFeedServerHooks();

/** Closes the app during a keep-alive request for `path`, whose upstream never answers. */
async function closeDuringRequest(upstreamName, path) {
  const { app, feeds } = await startFeedServer('2027-03-01T12:00:00Z', {
    WEATHER_TIMEOUT_MS: '1500',
  });
  const client = new Client(await app.listen({ host: '127.0.0.1', port: 0 }));
  const upstreamRequest = new Promise((resolve) => feeds[upstreamName].setHandler(resolve));
  const pendingResponse = client.request({ method: 'GET', path });
  await upstreamRequest;

  const closing = app.close();
  const response = await pendingResponse;
  await response.body.dump();
  await client.close();
  await closing;
  return { response, feeds };
}

it('answers a request in progress, and then closes its connection', async () => {
  const path = getWeatherPath({ lat: 37.46, lon: -122.12 });

  const { response } = await closeDuringRequest('nwsAlerts', path);

  expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
});

it('cancels a tile build instead of waiting for its retries', async () => {
  const path = getTilePackagePath(getTilePackage(37.46, -122.12, 8));

  const { response, feeds } = await closeDuringRequest('tiles', path);

  expect(response.statusCode).toBe(502);
  expect(feeds.tiles.requests.length).toBeLessThanOrEqual(4);
});
