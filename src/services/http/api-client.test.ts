import { createSimulatedClock } from '../../../dev/simulator/simulated-clock';
import { DownloadError, StorageFullError } from '../files';
import { createApiClient } from './api-client';

function createClient({ baseUrl = 'http://127.0.0.1:3000/', downloadFile = jest.fn() } = {}) {
  const clock = createSimulatedClock();
  return { clock, client: createApiClient({ baseUrl, clock, files: { downloadFile } }) };
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new DownloadError(null, 'aborted')));
  });
}

const returnJson = (json) => json;
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  fetchMock.mockClear().mockRejectedValue(new TypeError('Network request failed'));
});

describe('getJson', () => {
  it('returns the parsed body of the path under the base URL', async () => {
    fetchMock.mockResolvedValue(Response.json({ cycle: '2613' }));

    const cycle = await createClient().client.getJson('/v1/catalog', (json) => json.cycle);

    expect(cycle).toBe('2613');
    expect(fetchMock.mock.calls[0][0]).toBe('http://127.0.0.1:3000/v1/catalog');
  });

  it('fails as notConfigured without a base URL', async () => {
    const request = createClient({ baseUrl: '' }).client.getJson('/v1/catalog', returnJson);

    await expect(request).rejects.toMatchObject({ failure: 'notConfigured' });
  });

  it('fails as unreachable when the connection fails', async () => {
    const request = createClient().client.getJson('/v1/catalog', returnJson);

    await expect(request).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('fails as unreachable after 10 s', async () => {
    fetchMock.mockImplementation((url, { signal }) => rejectOnAbort(signal));
    const { client, clock } = createClient();

    const request = client.getJson('/v1/catalog', returnJson);
    clock.advanceTime(10_000);

    await expect(request).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('fails as badResponse with the error status', async () => {
    fetchMock.mockResolvedValue(new Response('{}', { status: 503 }));

    const request = createClient().client.getJson('/v1/catalog', returnJson);

    await expect(request).rejects.toMatchObject({ failure: 'badResponse', httpStatus: 503 });
  });

  it('fails as badResponse for the HTML page of a captive portal', async () => {
    fetchMock.mockResolvedValue(new Response('<html>Sign in</html>'));

    const request = createClient().client.getJson('/v1/catalog', returnJson);

    await expect(request).rejects.toMatchObject({ failure: 'badResponse' });
  });
});

describe('downloadFile', () => {
  function startStalledDownload(callerSignal) {
    const downloadFile = jest.fn((url, path, { signal }) => rejectOnAbort(signal));
    const { client, clock } = createClient({ downloadFile });
    const download = client.downloadFile('/package.zip', 'package.zip', callerSignal);
    return { clock, download, transfer: downloadFile.mock.calls[0][2] };
  }

  it('fails as unreachable after 10 s without data', async () => {
    const { clock, download } = startStalledDownload();

    clock.advanceTime(10_000);

    await expect(download).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('continues past 10 s while data arrives', () => {
    const { clock, transfer } = startStalledDownload();

    clock.advanceTime(9000);
    transfer.onProgress(1000, 5000);
    clock.advanceTime(9000);

    expect(transfer.signal.aborted).toBe(false);
  });

  it("aborts the transfer with the caller's signal", async () => {
    const controller = new AbortController();
    const { download } = startStalledDownload(controller.signal);

    controller.abort();

    await expect(download).rejects.toThrow('no complete response');
  });

  it('passes StorageFullError through', async () => {
    const downloadFile = jest.fn().mockRejectedValue(new StorageFullError());

    const download = createClient({ downloadFile }).client.downloadFile('/a.zip', 'a.zip');

    await expect(download).rejects.toThrow(StorageFullError);
  });
});
