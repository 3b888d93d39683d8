import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { createHttpSources } from '../../src/services/http/create-http-sources';
import { registerFeedServerHooks } from './feed-test-server';

const startFeedServer = registerFeedServerHooks();

/** Connects the app's source to the real server. */
async function connectWeatherSource(configureServer) {
  const server = await startFeedServer('2027-03-01T12:00:00Z');
  const clock = createSimulatedClock();
  configureServer?.(server, clock);
  const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return createHttpSources(baseUrl, { clock }).weatherSource;
}

it("returns the server's snapshot", async () => {
  const source = await connectWeatherSource();

  expect(await source.getSnapshot(37.46, -122.12)).toMatchObject({ windKt: 9, alertsStatus: 'ok' });
});

it('sends only the rounded position', async () => {
  const requestedUrls = [];
  const source = await connectWeatherSource(({ app }) =>
    app.server.on('request', ({ url }) => requestedUrls.push(url)),
  );

  await source.getSnapshot(37.46912, -122.11503);

  expect(requestedUrls).toEqual(['/v1/weather?lat=37.46&lon=-122.12']);
});

it('fails as unreachable after 10 s', async () => {
  const source = await connectWeatherSource(({ app }, clock) =>
    app.server.on('request', () => clock.advanceTime(10_000)),
  );

  await expect(source.getSnapshot(37, -122)).rejects.toMatchObject({ failure: 'unreachable' });
});

it('rejects a body that is not a snapshot', async () => {
  const source = await connectWeatherSource(({ app }) =>
    app.addHook('onRequest', async (_request, reply) => reply.send({ windKt: 9 })),
  );

  await expect(source.getSnapshot(37, -122)).rejects.toMatchObject({ failure: 'badResponse' });
});
