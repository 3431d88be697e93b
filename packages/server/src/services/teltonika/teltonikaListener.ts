// The TCP listener for Teltonika trackers.

import { createServer, type Socket } from 'node:net';
import type { ServerDependencies } from '../../dependencies';
import { listenOnPort } from '../network';
import type { ReportIngestor } from '../tracking/reportIngestor';
import { createAddressFilter } from './addressFilter';
import { TrackerConnection } from './trackerConnection';
import { openTrackerSession } from './trackerSession';

export interface TeltonikaListener {
  port: number;
  /** Stops accepting connections, answers the frames in progress and closes every socket. */
  close(): Promise<void>;
}

/** Returns null when TELTONIKA_PORT is unset. */
export async function startTeltonikaListener(
  dependencies: ServerDependencies,
  ingestor: ReportIngestor
): Promise<TeltonikaListener | null> {
  const { config, logger } = dependencies;
  const { HOST, TELTONIKA_PORT, TELTONIKA_ALLOWED_CIDRS = [] } = config;
  if (TELTONIKA_PORT === undefined) {
    return null;
  }
  const isAllowedAddress = createAddressFilter(TELTONIKA_ALLOWED_CIDRS);
  const completionByConnection = new Map<TrackerConnection, Promise<void>>();
  const connectionByImei = new Map<string, TrackerConnection>();

  async function serveConnection(socket: Socket): Promise<void> {
    let acceptedImei: string | undefined;
    const connection = new TrackerConnection(socket, logger, async imei => {
      const session = await openTrackerSession(dependencies, ingestor, imei);
      if (session) {
        // A tracker that lost coverage reconnects without closing its previous connection.
        connectionByImei.get(imei)?.requestClose();
        connectionByImei.set(imei, connection);
        acceptedImei = imei;
      }
      return session;
    });
    const completion = connection.handleMessages();
    completionByConnection.set(connection, completion);

    await completion;
    completionByConnection.delete(connection);
    if (acceptedImei && connectionByImei.get(acceptedImei) === connection) {
      connectionByImei.delete(acceptedImei);
    }
  }

  // allowHalfOpen lets the last frame be acknowledged after the tracker's FIN.
  const server = createServer({ allowHalfOpen: true, noDelay: true });
  server.on('connection', socket => {
    const { remoteAddress } = socket;
    if (remoteAddress === undefined) {
      // The peer has already reset the connection.
      socket.destroy();
    } else if (isAllowedAddress(remoteAddress)) {
      void serveConnection(socket);
    } else {
      logger.warn(
        { remoteAddress },
        'Teltonika connection was refused: remoteAddress is outside TELTONIKA_ALLOWED_CIDRS'
      );
      socket.destroy();
    }
  });
  const port = await listenOnPort(server, TELTONIKA_PORT, HOST);
  // Without a listener, a failed accept terminates the process.
  server.on('error', error =>
    logger.error(
      { err: error },
      'Teltonika listener failed to accept a connection'
    )
  );
  logger.info({ host: HOST, port }, 'Teltonika listener has started');

  return {
    port,
    async close() {
      const serverClosed = new Promise(resolve => server.close(resolve));
      for (const connection of completionByConnection.keys()) {
        connection.requestClose();
      }
      await Promise.all([serverClosed, ...completionByConnection.values()]);
    },
  };
}
