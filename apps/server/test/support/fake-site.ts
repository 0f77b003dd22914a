import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** Text is served as HTML, bytes as they are, and anything else as JSON. */
  body?: unknown;
}

type Respond = (url: URL, request: IncomingMessage, response: ServerResponse) => Reply | undefined;

/** Somebody's website on loopback, for the length of a test. No reply leaves the call hanging. */
export async function startFakeSite(respond: Respond) {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url ?? '');
    const reply = respond(new URL(request.url ?? '', url), request, response);
    if (!reply) return;
    const { status = 200, headers, body = '' } = reply;
    const isRaw = typeof body === 'string' || body instanceof Buffer;
    response
      .writeHead(status, { 'content-type': isRaw ? 'text/html' : 'application/json', ...headers })
      .end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url: string = `http://127.0.0.1:${port}`;
  onTestFinished(() => void server.close().closeAllConnections());
  return { url, port, requests };
}
