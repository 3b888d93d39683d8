import { rm } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { advanceDate, registerFeedServerHooks } from '../../../test/server/feed-test-server';
import { createApp } from '../create-app';

/** Four tiles: x is 40 or 41, and y is 98 or 99. */
const PACKAGE_PATH = '/v1/tiles/8/20/49.zip';

const startFeedServer = registerFeedServerHooks();
let server;
let tiles;

beforeEach(async () => {
  server = await startFeedServer('2027-03-01T12:00:00Z');
  tiles = server.feeds.tiles;
});

async function fetchEntries(url = PACKAGE_PATH) {
  return unzipSync((await server.app.inject(url)).rawPayload);
}

function setFirstTileReply(statusCode, body = '') {
  tiles.setHandler((request, reply) =>
    request.url === '/tiles/8/98/40'
      ? reply.code(statusCode).send(body)
      : tiles.defaultHandler(request, reply),
  );
}

it('stores the upstream tile z/y/x as the entry z/x/y', async () => {
  tiles.setHandler(({ params }) => Buffer.from([0xff, 0xd8, 0xff, params.x, params.y]));

  const entries = await fetchEntries();

  expect(Object.keys(entries)).toEqual(['8/40/98', '8/40/99', '8/41/98', '8/41/99']);
  expect([...entries['8/41/98']]).toEqual([0xff, 0xd8, 0xff, 41, 98]);
});

it('marks a complete package as immutable for 30 days', async () => {
  expect((await server.app.inject(PACKAGE_PATH)).headers).toMatchObject({
    'content-type': 'application/zip',
    'cache-control': 'public, max-age=2592000, immutable',
  });
});

it('answers 304 after it has rebuilt a package from unchanged tiles', async () => {
  const { etag } = (await server.app.inject(PACKAGE_PATH)).headers;
  advanceDate(31 * 86_400_000);

  const response = await server.app.inject({
    url: PACKAGE_PATH,
    headers: { 'if-none-match': etag },
  });

  expect([response.statusCode, tiles.requests.length]).toEqual([304, 8]);
});

it('downloads each tile once for concurrent requests', async () => {
  await Promise.all(Array.from({ length: 10 }, () => fetchEntries()));

  expect(tiles.requests).toHaveLength(4);
});

it('downloads 128 tiles over four connections', async () => {
  await Promise.all(['/v1/tiles/14/328/793.zip', '/v1/tiles/14/329/793.zip'].map(fetchEntries));

  expect(tiles.requests).toHaveLength(128);
  expect(new Set(tiles.requests.map(({ socket }) => socket)).size).toBe(4);
});

it('serves a package from the disk cache after a restart', async () => {
  await fetchEntries();
  const restartedApp = createApp(server.context);

  const { statusCode } = await restartedApp.inject(PACKAGE_PATH);
  await restartedApp.close();

  expect([statusCode, tiles.requests.length]).toEqual([200, 4]);
});

it('serves a package when the disk cache cannot be written', async () => {
  await server.app.ready();
  await rm(server.context.config.TILE_CACHE_DIRECTORY, { recursive: true });

  expect(Object.keys(await fetchEntries())).toHaveLength(4);
});

it('omits a tile that the source does not have', async () => {
  setFirstTileReply(404);

  expect(Object.keys(await fetchEntries())).toEqual(['8/40/99', '8/41/98', '8/41/99']);
});

it('requests an absent tile again after a day', async () => {
  setFirstTileReply(404);
  await fetchEntries();
  tiles.setHandler(tiles.defaultHandler);
  advanceDate(86_400_001);

  expect(Object.keys(await fetchEntries())).toHaveLength(4);
});

it('answers 404 when the source has no tile of the package', async () => {
  tiles.setReply(404);

  expect((await server.app.inject(PACKAGE_PATH)).statusCode).toBe(404);
});

it.each([
  ['HTTP 500', 500, ''],
  ['an HTML page with HTTP 200', 200, '<html>Maintenance</html>'],
  ['an empty body', 200, ''],
])('answers 502 when one tile is %s', async (_name, statusCode, body) => {
  setFirstTileReply(statusCode, body);

  expect((await server.app.inject(PACKAGE_PATH)).statusCode).toBe(502);
});

it('does not cache a failure', async () => {
  setFirstTileReply(403);
  await server.app.inject(PACKAGE_PATH);
  tiles.setHandler(tiles.defaultHandler);

  expect(Object.keys(await fetchEntries())).toHaveLength(4);
});

it('answers 503 when 32 packages already wait behind the two in progress', async () => {
  let releaseUpstream;
  const upstreamRelease = new Promise((resolve) => (releaseUpstream = resolve));
  tiles.setHandler((_request, reply) => upstreamRelease.then(() => reply.code(404).send()));
  const responses = Array.from({ length: 35 }, (_, row) =>
    server.app.inject(`/v1/tiles/8/20/${row}.zip`),
  );

  const firstResponse = await Promise.race(responses);
  releaseUpstream();
  await Promise.all(responses);

  expect(firstResponse.statusCode).toBe(503);
});

it.each([
  ['15/0/0', 'zoom'],
  ['8/128/0', 'column'],
  ['8/1.5/0', 'column'],
  ['8/0/north', 'row'],
])('answers 400 to the package %s, naming %s', async (packagePath, parameter) => {
  const response = await server.app.inject(`/v1/tiles/${packagePath}.zip`);

  expect(response.json()).toMatchObject({ statusCode: 400, parameter });
});
