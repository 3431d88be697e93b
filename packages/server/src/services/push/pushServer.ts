// The WebSocket server at PUSH_PATH.

import type { Server as HttpServer } from 'node:http';
import { PUSH_PATH, SECOND_MS } from '@spokewatch/shared';
import { type WebSocket, WebSocketServer } from 'ws';
import type { ServerDependencies } from '../../dependencies';
import { ignoreUpgrade } from '../network';
import { startChannelListener } from './channelListener';
import { createConnectionRegistry } from './connectionRegistry';
import { ALERT_RAISED_CHANNEL, SESSION_DELETED_CHANNEL } from './pushQueries';
import { handleSocket } from './socketHandler';

const MAX_MESSAGE_BYTE_COUNT = 4096;
// Below the 60 s idle timeout of common proxies.
const PING_INTERVAL_MS = 45 * SECOND_MS;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2 * SECOND_MS;
const GOING_AWAY_CLOSE_CODE = 1001;

export interface PushServer {
  /** Resolves when every socket and the LISTEN connection are closed. */
  close(): Promise<void>;
}

/**
 * Terminates `socket` if it has not answered the previous ping frame. Each socket
 * has its own timer, because pinging all at once would block the event loop.
 */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const interval = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(interval));
}

async function closeWebSocketServer(server: WebSocketServer): Promise<void> {
  server.clients.forEach(socket => socket.close(GOING_AWAY_CLOSE_CODE));
  const timeout = setTimeout(
    () => server.clients.forEach(socket => socket.terminate()),
    CLOSE_HANDSHAKE_TIMEOUT_MS
  );
  await new Promise(resolve => server.close(resolve));
  clearTimeout(timeout);
}

export async function startPushServer(
  dependencies: ServerDependencies,
  httpServer: HttpServer
): Promise<PushServer> {
  const registry = createConnectionRegistry(dependencies);
  const channelListener = await startChannelListener(dependencies, {
    handlerByChannel: {
      [ALERT_RAISED_CHANNEL]: payload =>
        registry.pushAlert(JSON.parse(payload)),
      [SESSION_DELETED_CHANNEL]: payload =>
        registry.closeSession(JSON.parse(payload)),
    },
    onListening: registry.synchronizeAllConnections,
  });

  const server = new WebSocketServer({
    noServer: true,
    path: PUSH_PATH,
    maxPayload: MAX_MESSAGE_BYTE_COUNT,
  });
  server.on('connection', socket =>
    handleSocket(dependencies, registry, socket)
  );
  server.on('connection', startHeartbeat);
  httpServer.on('upgrade', (request, tcpSocket, head) => {
    if (request.headers.upgrade?.toLowerCase() === 'websocket') {
      server.handleUpgrade(request, tcpSocket, head, socket =>
        server.emit('connection', socket, request)
      );
    } else {
      ignoreUpgrade(httpServer, request, tcpSocket, head);
    }
  });

  return {
    async close() {
      await Promise.all([
        closeWebSocketServer(server),
        channelListener.close(),
      ]);
    },
  };
}
