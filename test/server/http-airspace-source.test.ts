import { importSampleAirspace } from '../../dev/server/faa/import-sample-airspace';
import { createHttpSources } from '../../src/services/http/create-http-sources';
import { createSqliteServices, queryPoint, startTestMonitor } from '../support/airspace-monitor';
import { createTestServer } from './test-server';

let server;
let baseUrl;

beforeAll(async () => {
  server = await createTestServer();
  await importSampleAirspace(server.context);
  baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(() => server.close());

async function startMonitor() {
  const services = createSqliteServices();
  const sources = createHttpSources(baseUrl, services);
  const { monitor } = await startTestMonitor({ ...services, ...sources }, { isOnline: false });
  return monitor;
}

describe('the HTTP airspace source', () => {
  it("stores the server's package, which then answers a query", async () => {
    const monitor = await startMonitor();

    await monitor.downloadCell('N37W123');

    const { volumes } = await queryPoint(monitor, { lat: 37.619, lon: -122.375 });
    expect(volumes[0].properties).toMatchObject({
      type: 'classB',
      floor: { reference: 'surface' },
      ceiling: { reference: 'msl', valueFt: 10_000 },
    });
  });

  it('leaves TFRs unavailable until the server has imported them', async () => {
    const monitor = await startMonitor();

    await monitor.refreshData();

    expect(monitor.tfrs.getState()).toMatchObject({
      status: 'unavailable',
      failure: 'badResponse',
    });
  });
});
