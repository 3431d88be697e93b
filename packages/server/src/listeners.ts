// Opens and closes the server's network listeners.

import { createServer } from 'node:http';
import { createExpressApp } from './app';
import type { ServerDependencies } from './dependencies';
import { closeHttpServer, listenOnPort } from './services/network';
import { startPushServer } from './services/push/pushServer';
import { startTeltonikaListener } from './services/teltonika/teltonikaListener';
import { createReportIngestor } from './services/tracking/reportIngestor';

// Longer than the 60 s idle timeout of common proxies, so that the proxy is the side that closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface Listeners {
  httpPort: number;
  /** Stops accepting connections, and resolves when the requests in progress have been answered. */
  close(): Promise<void>;
}

export async function startListeners(
  dependencies: ServerDependencies
): Promise<Listeners> {
  const { config } = dependencies;
  const ingestor = createReportIngestor(dependencies);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createExpressApp(dependencies, ingestor)
  );
  const pushServer = await startPushServer(dependencies, httpServer);
  const teltonikaListener = await startTeltonikaListener(
    dependencies,
    ingestor
  );
  const httpPort = await listenOnPort(httpServer, config.PORT, config.HOST);
  return {
    httpPort,
    async close() {
      await Promise.all([
        pushServer.close(),
        teltonikaListener?.close(),
        closeHttpServer(httpServer),
      ]);
    },
  };
}
