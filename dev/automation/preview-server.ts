import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import serveHandler from 'serve-handler';

import { EXPO_CLI_PATH, HEADLESS_ENVIRONMENT } from '../expo-environment';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: path.resolve(__dirname, '../browser'),
      env: {
        ...process.env,
        ...HEADLESS_ENVIRONMENT,
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: undefined,
      },
    },
  );
}

/** Builds the preview with fake sources, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'drone-airspace-preview-'));
  const deleteOutput = () => rm(outputDirectory, { recursive: true, force: true });
  await exportPreview(outputDirectory).catch(async (error: unknown) => {
    await deleteOutput();
    throw error;
  });

  const config = {
    public: outputDirectory,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => void serveHandler(request, response, config));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await deleteOutput();
    },
  };
}
