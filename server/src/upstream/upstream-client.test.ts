import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { createUpstreamClient } from './upstream-client';

let server;
let client;

/** Starts a loopback server that uses one handler for each request, and repeats the last. */
async function startUpstream(handlers, clientOptions = {}) {
  const requests = [];
  server = createServer((request, response) => {
    const handler = handlers[requests.length] ?? handlers.at(-1);
    requests.push(request);
    handler(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createUpstreamClient({ userAgent: 'test-agent/1', retryDelayMs: 1, ...clientOptions });
  const host = `127.0.0.1:${server.address().port}`;
  return { host, url: `http://${host}/path?lat=37.46`, requests };
}

function createReply(statusCode, body = '', headers = {}) {
  return (response) => response.writeHead(statusCode, headers).end(body);
}

function ignoreRequest() {
  return undefined;
}

afterEach(async () => {
  await client.close();
  server.closeAllConnections();
  server.close();
});

it('sends the configured User-Agent', async () => {
  const { url, requests } = await startUpstream([createReply(200, '{}')]);

  await client.getJson(url);

  expect(requests[0].headers['user-agent']).toBe('test-agent/1');
});

it.each([
  ['HTTP 503', createReply(503)],
  ['a reset connection', (response) => response.destroy()],
  ['a redirect', createReply(301, '', { location: '/moved' })],
])('returns the reply that follows %s', async (_name, firstHandler) => {
  const { url } = await startUpstream([firstHandler, createReply(200, '[1]')]);

  expect(await client.getJson(url)).toEqual([1]);
});

it('retries after the Retry-After delay instead of its own', async () => {
  const { url } = await startUpstream(
    [createReply(429, '', { 'retry-after': '1' }), createReply(200, '[1]')],
    { retryDelayMs: 120_000 },
  );

  expect(await client.getJson(url, { signal: AbortSignal.timeout(60_000) })).toEqual([1]);
});

it('stops after maxRetryCount retries', async () => {
  const { url, requests } = await startUpstream([createReply(500)], { maxRetryCount: 2 });

  await expect(client.getJson(url)).rejects.toMatchObject({ statusCode: 500 });
  expect(requests).toHaveLength(3);
});

it('does not retry HTTP 404', async () => {
  const { url, requests } = await startUpstream([createReply(404)]);

  await expect(client.getBuffer(url)).rejects.toMatchObject({ statusCode: 404 });
  expect(requests).toHaveLength(1);
});

it('names only the host in an error message', async () => {
  const { host, url } = await startUpstream([createReply(400, 'Invalid lat 37.46')]);

  await expect(client.getJson(url)).rejects.toMatchObject({
    message: `Request to ${host} failed: HTTP 400`,
  });
});

it('rejects when the headers do not arrive within timeoutMs', async () => {
  const { url } = await startUpstream([ignoreRequest], { timeoutMs: 100, maxRetryCount: 0 });

  await expect(client.getJson(url)).rejects.toThrow('Timeout Error');
});

it('rejects when the signal aborts', async () => {
  const abortController = new AbortController();
  const { url } = await startUpstream([() => abortController.abort()]);

  await expect(client.getJson(url, { signal: abortController.signal })).rejects.toThrow('aborted');
});

it('rejects a request in progress when the client closes', async () => {
  const { url } = await startUpstream([() => client.close()]);

  await expect(client.getJson(url)).rejects.toThrow('The client is destroyed');
});

it('rejects a body over maxResponseBytes', async () => {
  const { url } = await startUpstream([createReply(200, 'x'.repeat(101))], {
    maxResponseBytes: 100,
  });

  await expect(client.getBuffer(url)).rejects.toThrow('exceeded max size');
});

it('rejects an HTML body where JSON is expected', async () => {
  const { url } = await startUpstream([createReply(200, '<html>Maintenance</html>')]);

  await expect(client.getJson(url)).rejects.toThrow('the body is not valid JSON');
});

it('returns null for an empty JSON body', async () => {
  const { url } = await startUpstream([createReply(204)]);

  expect(await client.getJson(url)).toBeNull();
});

it('decompresses a body', async () => {
  const { url } = await startUpstream([
    createReply(200, gzipSync('[1]'), { 'content-encoding': 'gzip' }),
  ]);

  expect(await client.getJson(url)).toEqual([1]);
});

it('rejects a truncated body', async () => {
  const sendFirstBytes = (response) =>
    response.writeHead(200, { 'content-length': '100' }).write('partial', () => response.destroy());
  const { url } = await startUpstream([sendFirstBytes], { maxRetryCount: 0 });

  await expect(client.getBuffer(url)).rejects.toThrow('other side closed');
});
