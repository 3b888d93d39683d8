import { once } from 'node:events';
import { createServer } from 'node:http';

import { importSampleAirspace } from '../../dev/server/faa/import-sample-airspace';
import { createHttpSources } from '../../src/services/http/create-http-sources';
import { buildAreaRequest, getDownloadedFiles } from '../builders/offline';
import { createSqliteServices, queryPoint } from '../support/airspace-monitor';
import { launchOfflineAreas } from '../support/offline-areas';
import { createTestServer } from './test-server';

const SFO = { lat: 37.619, lon: -122.375 };

let server;
let serverUrl;

beforeAll(async () => {
  server = await createTestServer();
  await importSampleAirspace(server.context);
  serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(() => server.close());

/** Forwards requests, and closes the socket halfway through the body if `shouldTruncate(path)`. */
async function startProxy(shouldTruncate) {
  const completedPaths = [];
  const proxy = createServer(async (request, response) => {
    const reply = await fetch(serverUrl + request.url);
    const body = Buffer.from(await reply.arrayBuffer());
    response.writeHead(reply.status, { 'content-length': body.length, connection: 'close' });
    if (shouldTruncate(request.url)) {
      response.write(body.subarray(0, body.length / 2), () => response.destroy());
    } else {
      completedPaths.push(request.url);
      response.end(body);
    }
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${proxy.address().port}`, completedPaths };
}

describe('an offline area from the real server', () => {
  let services;
  let proxy;
  let app;
  let interruptedArea;

  beforeAll(async () => {
    let isFaultEnabled = true;
    proxy = await startProxy((path) => isFaultEnabled && path.startsWith('/v1/tiles/10/'));
    services = createSqliteServices();
    app = await launchOfflineAreas({ ...services, ...createHttpSources(proxy.url, services) });

    await app.addArea(buildAreaRequest());
    await app.waitForStatus('failed');
    [interruptedArea] = app.listAreas();

    isFaultEnabled = false;
    app.setOnline(false);
    app.setOnline(true);
    await app.waitForStatus('ready');
  });

  it('fails as unreachable when the connection closes inside a package', () => {
    expect(interruptedArea.failure).toBe('unreachable');
  });

  it('has all 12 tiles and no other file after reconnecting', () => {
    const paths = Object.keys(getDownloadedFiles(services.files));

    expect(paths).toEqual(Array(12).fill(expect.stringMatching(/^offline\/tiles\/\d+\/\d+\/\d+$/)));
  });

  it('received each package once', () => {
    expect(proxy.completedPaths.filter((path) => path.endsWith('.zip')).sort()).toEqual([
      expect.stringContaining('/v1/airspace/N37W123/'),
      '/v1/tiles/10/82/198.zip',
      '/v1/tiles/8/20/49.zip',
      '/v1/tiles/9/41/99.zip',
    ]);
  });

  it('answers an airspace query with the data from PostGIS', async () => {
    const { volumes, coverage } = await queryPoint(app.airspace, SFO);

    expect(coverage.status).not.toBe('sample');
    expect(volumes[0].properties.type).toBe('classB');
  });
});

describe('the HTTP tile source', () => {
  const createTileSource = () => createHttpSources(serverUrl, createSqliteServices()).tileSource;

  it('finds a package that has tiles', async () => {
    expect(await createTileSource().hasPackage({ zoom: 8, column: 1, row: 1 })).toBe(true);
  });

  it('reports a package that the map source lacks', async () => {
    server.upstreams.feeds.tiles.setReply(404);

    expect(await createTileSource().hasPackage({ zoom: 8, column: 2, row: 2 })).toBe(false);
  });
});
