import { createTestServer } from '../../test/server/test-server';

const PACKAGE_PATH = `/v1/airspace/N37W123/${'0'.repeat(32)}.zip`;
const PROXY_ADDRESS = '192.0.2.200';

let server;
beforeAll(async () => {
  server = await createTestServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: PROXY_ADDRESS });
});
afterAll(() => server?.close());

function injectRequest(remoteAddress, { url = PACKAGE_PATH, forwardedFor } = {}) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return server.app.inject({ url, remoteAddress, headers });
}

describe('rate limit', () => {
  it('answers 429 with Retry-After beyond the limit', async () => {
    await injectRequest('192.0.2.1');

    const response = await injectRequest('192.0.2.1');

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it("omits the client's counters from a response within the limit", async () => {
    const response = await injectRequest('192.0.2.11');

    expect(response.headers).not.toHaveProperty('x-ratelimit-remaining');
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    await injectRequest(PROXY_ADDRESS, { forwardedFor: '192.0.2.2' });

    const response = await injectRequest(PROXY_ADDRESS, { forwardedFor: '192.0.2.3' });

    expect(response.statusCode).toBe(404);
  });

  it('ignores X-Forwarded-For from any other peer', async () => {
    await injectRequest('192.0.2.4', { forwardedFor: '192.0.2.5' });

    const response = await injectRequest('192.0.2.4', { forwardedFor: '192.0.2.6' });

    expect(response.statusCode).toBe(429);
  });

  it.each(['/v1/health', '/v1/ready'])('does not limit %s', async (url) => {
    await injectRequest('192.0.2.7', { url });

    expect((await injectRequest('192.0.2.7', { url })).statusCode).toBe(200);
  });
});

it('logs the route, and no cell, position or client address', async () => {
  await injectRequest('192.0.2.8');
  await injectRequest('192.0.2.9', { url: '/unknown/N37W123?lat=37.5' });

  expect(server.logLines.join()).toContain('"route":"/v1/airspace/:cellId/:md5.zip"');
  expect(server.logLines.join()).not.toMatch(/N37W123|37\.5|192\.0\.2/);
});

describe('while queries fail', () => {
  beforeAll(() => server.context.pool.query('ALTER TABLE catalog RENAME TO renamed_catalog'));
  afterAll(() => server.context.pool.query('ALTER TABLE renamed_catalog RENAME TO catalog'));

  it('is healthy but not ready', async () => {
    expect((await server.app.inject('/v1/health')).statusCode).toBe(200);
    expect((await server.app.inject('/v1/ready')).statusCode).toBe(503);
  });

  it('does not disclose the database error', async () => {
    const response = await injectRequest('192.0.2.10', { url: '/v1/catalog' });

    expect(response.json()).toEqual({
      statusCode: 500,
      error: 'Internal Server Error',
      message: 'The server could not complete the request',
    });
  });
});
