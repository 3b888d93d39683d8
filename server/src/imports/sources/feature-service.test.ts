import { buildAirport } from '../../../../dev/server/faa/faa-records';
import { startFakeUpstreams } from '../../../../dev/server/fake-upstreams';
import { createUpstreamClient } from '../../upstream/upstream-client';
import { openFeatureService } from './feature-service';

const NAMES = Array.from({ length: 250 }, (_, index) => `Airport ${index}`);

let upstreams;
let faa;
let client;
beforeEach(async () => {
  upstreams = await startFakeUpstreams();
  faa = upstreams.faa;
  faa.layers.airports = NAMES.map((NAME) => buildAirport({ NAME }));
  client = createUpstreamClient({ userAgent: 'test', maxRetryCount: 0 });
});
afterEach(() => Promise.all([client.close(), upstreams.close()]));

async function readNames() {
  const connection = {
    client,
    servicesUrl: upstreams.environment.FAA_FEATURE_SERVICES_URL,
    quotaDelayMs: 0,
  };
  const { batches } = await openFeatureService(connection, { name: 'US_Airport' });
  const names = [];
  for await (const { records } of batches)
    names.push(...records.map(({ attributes }) => attributes.NAME));
  return names;
}

function interceptFirstPage(getBody) {
  faa.interceptPage = jest.fn((page) => page).mockImplementationOnce(getBody);
}

it('requests pages until the transfer flag is absent', async () => {
  expect(await readNames()).toEqual(NAMES);
});

it.each([
  ['a top-level transfer flag', ({ features }) => ({ features, exceededTransferLimit: true })],
  ['a short page', (page) => ({ ...page, features: page.features.slice(0, 3) })],
  ['an empty page', (page) => ({ ...page, features: [] })],
  ['error 429 inside HTTP 200', () => ({ error: { code: 429, message: 'Quota exceeded' } })],
  ['error 400 for the quota', () => ({ error: { code: 400, message: 'Too many requests' } })],
  ['an empty body', () => ''],
  ['a truncated body', (page) => JSON.stringify(page).slice(0, 500)],
])('reads every record after %s', async (_description, getBody) => {
  interceptFirstPage(getBody);

  expect(await readNames()).toEqual(NAMES);
});

it('halves the page size after a gateway timeout', async () => {
  faa.interceptPage = (page, query, reply) => {
    if (query.resultRecordCount > 50) reply.code(504);
    return page;
  };

  expect(await readNames()).toEqual(NAMES);
});

it('repeats a page at its full size after HTTP 429', async () => {
  interceptFirstPage((_page, _query, reply) => reply.code(429).send());

  await readNames();

  expect(faa.interceptPage.mock.calls[1][1]).toMatchObject({
    resultOffset: '0',
    resultRecordCount: '100',
  });
});

it.each([400, 429])('fails with the message of a persistent error %d', async (code) => {
  faa.interceptPage = () => ({ error: { code, message: 'Query refused' } });

  await expect(readNames()).rejects.toThrow(`ArcGIS error ${code}: Query refused`);
});

it('names the format when the replies are other JSON', async () => {
  faa.interceptPage = () => ({ status: 'maintenance' });

  await expect(readNames()).rejects.toThrow('the reply is not in the ArcGIS format');
});

it('fails when the pages end before the announced count', async () => {
  interceptFirstPage(({ features }) => ({ features }));

  await expect(readNames()).rejects.toThrow('announced 250 records and returned 100');
});

it('fails when every page is empty and has the transfer flag', async () => {
  faa.interceptPage = (page) => ({ ...page, features: [] });

  await expect(readNames()).rejects.toThrow('announced 250 records and returned 0');
});

it('fails when the layer is edited during the download', async () => {
  interceptFirstPage((page) => {
    faa.editedAtMs += 1;
    return page;
  });

  await expect(readNames()).rejects.toThrow('edited during the download');
});
