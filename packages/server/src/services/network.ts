import { once } from 'node:events';
import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import type { Duplex } from 'node:stream';

const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;

/** Returns the bound port, which the operating system chooses when `port` is 0. */
export async function listenOnPort(
  server: Server,
  port: number,
  host: string
): Promise<number> {
  server.listen(port, host);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Resolves when the requests in progress have been answered. */
export async function closeHttpServer(server: HttpServer): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const interval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS
  );
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close')
  );
  await new Promise(resolve => server.close(resolve));
  clearInterval(interval);
}

/**
 * Answers `request` over HTTP/1.1. Node passes every request with an Upgrade header,
 * such as h2c, to the `upgrade` listener, so it is replayed without that header.
 */
export function ignoreUpgrade(
  server: HttpServer,
  request: IncomingMessage,
  socket: Duplex,
  head: Buffer
): void {
  const { upgrade, ...headers } = request.headers;
  const lines = [
    `${request.method} ${request.url} HTTP/${request.httpVersion}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
  ];
  socket.unshift(
    Buffer.concat([
      Buffer.from(`${lines.join('\r\n')}\r\n\r\n`, 'latin1'),
      head,
    ])
  );
  server.emit('connection', socket);
}
