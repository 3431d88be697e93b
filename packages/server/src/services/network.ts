import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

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
