// Opens and closes the server's network listeners.

import { createServer, type RequestListener } from 'node:http';
import type { Request, Response } from 'express';
import { createExpressApp } from './app';
import type { ServerDependencies } from './dependencies';
import { createTrackerReportRouter } from './routes/trackerReports';
import { closeHttpServer, listenOnPort } from './services/network';
import { startPushServer } from './services/push/pushServer';
import { startTeltonikaListener } from './services/teltonika/teltonikaListener';
import {
  createReportIngestor,
  type ReportIngestor,
} from './services/tracking/reportIngestor';

// Longer than the 60 s idle timeout of common proxies, so that the proxy is the side that closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface Listeners {
  httpPort: number;
  /** Stops accepting connections, and resolves when the requests in progress have been answered. */
  close(): Promise<void>;
}

/**
 * Reports are most of the traffic, and an Express app's set-up of each request
 * costs about as much as storing one. Their router therefore runs ahead of the app.
 */
function createRequestListener(
  dependencies: ServerDependencies,
  ingestor: ReportIngestor
): RequestListener {
  const trackerRouter = createTrackerReportRouter(
    ingestor,
    dependencies.logger
  );
  const app = createExpressApp(dependencies);
  return (request, response) =>
    trackerRouter(request as Request, response as Response, () =>
      app(request, response)
    );
}

export async function startListeners(
  dependencies: ServerDependencies
): Promise<Listeners> {
  const { config } = dependencies;
  const ingestor = createReportIngestor(dependencies);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createRequestListener(dependencies, ingestor)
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
