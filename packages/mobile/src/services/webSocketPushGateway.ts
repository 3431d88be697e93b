// The production PushGateway: a WebSocket to the Spokewatch server that reconnects with backoff.

import {
  PUSH_PATH,
  PUSH_UNAUTHORIZED_CLOSE_CODE,
  type PushServerMessage,
  SECOND_MS,
} from '@spokewatch/shared';
import type { PushGateway, PushMessage } from '../dependencies/pushGateway';
import { createEventEmitter } from '../helpers/eventEmitter';
import { openPushSocket, type PushSocket } from './pushSocket';

const INITIAL_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/** The jitter spreads the reconnections of all phones after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS
  );
  return delayMs * (0.5 + Math.random() / 2);
}

export function createWebSocketPushGateway(apiBaseUrl: string): PushGateway {
  const url = apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '') + PUSH_PATH;
  const messageEmitter = createEventEmitter<PushMessage>();
  let token: string | null = null;
  let socket: PushSocket | null = null;
  let failureCount = 0;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleMessage(message: PushServerMessage): void {
    if (message.type === 'registered') {
      failureCount = 0;
    } else if (message.type === 'alert') {
      messageEmitter.emitEvent(message);
    }
  }

  function handleDisconnect(closeCode?: number): void {
    socket = null;
    reconnectTimeout = setTimeout(
      replaceSocket,
      calculateReconnectDelayMs(failureCount)
    );
    failureCount += 1;
    if (closeCode === PUSH_UNAUTHORIZED_CLOSE_CODE) {
      messageEmitter.emitEvent({ type: 'unauthorized' });
    }
  }

  function replaceSocket(): void {
    clearTimeout(reconnectTimeout);
    socket?.close();
    socket =
      token === null
        ? null
        : openPushSocket({
            url,
            token,
            onMessage: handleMessage,
            onDisconnect: handleDisconnect,
          });
  }

  function setToken(newToken: string | null): void {
    token = newToken;
    failureCount = 0;
    replaceSocket();
  }

  return {
    register: setToken,
    unregister: () => setToken(null),
    checkConnection: () => (socket ? socket.sendPing() : replaceSocket()),
    onMessage: messageEmitter.addListener,
    acknowledgeAlert: alertId => socket?.sendMessage({ type: 'ack', alertId }),
  };
}
