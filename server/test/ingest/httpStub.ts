import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { registerCleanup } from '../cleanup';

export interface StubRequest {
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StubResponse {
  statusCode?: number;
  headers?: Record<string, string>;
  body?: string;
}

/** Starts a loopback server. A null response leaves the request unanswered. */
export async function startHttpStub(
  getResponse: (request: StubRequest, index: number) => StubResponse | null,
): Promise<{ url: string; requests: StubRequest[] }> {
  const requests: StubRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const body = await text(incoming).catch(() => '');
    const request = { headers: incoming.headers, body };
    const response = getResponse(request, requests.length);
    requests.push(request);
    if (response) {
      outgoing.writeHead(response.statusCode ?? 200, response.headers);
      outgoing.end(response.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close().closeAllConnections();
    return once(server, 'close');
  });
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, requests };
}
