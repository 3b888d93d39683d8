import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface FakeSkyAlertServer {
  baseUrl: string;
  /** The body of a settings read. */
  body: string;
  writeCount: number;
  /** Stores `body` by default. Replace it to reject, hang, clamp a value or disconnect. */
  handleWrite: (body: string, response: ServerResponse) => void;
  close: () => void;
}

/** Serves the skyAlert settings API on a loopback port. */
export async function startFakeSkyAlertServer(document: object): Promise<FakeSkyAlertServer> {
  const server = createServer((request, response) => {
    if (request.method === 'GET' && request.url === '/settings/?action=get') {
      response.end(fake.body);
    } else if (request.method === 'POST' && request.url === '/settings/?action=set') {
      fake.writeCount += 1;
      void text(request).then((body) => fake.handleWrite(body, response));
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const fake: FakeSkyAlertServer = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    body: JSON.stringify(document),
    writeCount: 0,
    handleWrite(body, response) {
      fake.body = body;
      response.end();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return fake;
}
