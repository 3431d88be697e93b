// The WebSocket server at PUSH_PATH.

import type { Server as HttpServer } from 'node:http';
import { PUSH_PATH, SECOND_MS } from '@spokewatch/shared';
import { type WebSocket, WebSocketServer } from 'ws';
import type { ServerDependencies } from '../../dependencies';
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

/** Terminates each socket that has not answered the previous ping frame. */
function startHeartbeat(server: WebSocketServer): NodeJS.Timeout {
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  server.on('connection', socket =>
    socket.on('pong', () => socketsAwaitingPong.delete(socket))
  );
  return setInterval(() => {
    for (const socket of server.clients) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }, PING_INTERVAL_MS);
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
  httpServer.on('upgrade', (request, tcpSocket, head) =>
    server.handleUpgrade(request, tcpSocket, head, socket =>
      server.emit('connection', socket, request)
    )
  );
  const heartbeatInterval = startHeartbeat(server);

  return {
    async close() {
      clearInterval(heartbeatInterval);
      await Promise.all([
        closeWebSocketServer(server),
        channelListener.close(),
      ]);
    },
  };
}
