import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** `hang` accepts the request and never responds. A string `body` is sent without JSON encoding. */
export type FakeRoutingResponse = { statusCode: number; body: object | string } | 'hang';

export type FakeRoutingServer = {
  url: string;
  requests: IncomingMessage[];
  waitForRequest: () => Promise<void>;
  close: () => Promise<void>;
};

/** Listens on a free loopback port and gives every request the same `fakeResponse`. */
export async function startFakeRoutingServer(
  fakeResponse: FakeRoutingResponse,
): Promise<FakeRoutingServer> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (fakeResponse === 'hang') return;
    const { statusCode, body } = fakeResponse;
    response.writeHead(statusCode, { 'Content-Type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async waitForRequest() {
      if (requests.length === 0) await once(server, 'request');
    },
    async close() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
