// The incoming side of one socket: registration, acknowledgements and the phone's heartbeat.

import {
  PUSH_UNAUTHORIZED_CLOSE_CODE,
  PushClientMessageSchema,
  SECOND_MS,
} from '@spokewatch/shared';
import * as v from 'valibot';
import { type RawData, WebSocket } from 'ws';
import type { ServerDependencies } from '../../dependencies';
import { authenticateSession } from '../auth/sessions';
import { ApiError } from '../errors';
import type { ConnectionRegistry } from './connectionRegistry';
import { PushConnection, sendMessage } from './pushConnection';
import { setAlertAcknowledged } from './pushQueries';

const REGISTRATION_TIMEOUT_MS = 10 * SECOND_MS;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;
const MessageTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  PushClientMessageSchema
);

export function handleSocket(
  dependencies: ServerDependencies,
  registry: ConnectionRegistry,
  socket: WebSocket
): void {
  const { pool, logger } = dependencies;
  let hasReceivedToken = false;
  let connection: PushConnection | null = null;
  const registrationTimeout = setTimeout(
    () =>
      socket.close(
        PUSH_UNAUTHORIZED_CLOSE_CODE,
        `No register message within ${REGISTRATION_TIMEOUT_MS} ms`
      ),
    REGISTRATION_TIMEOUT_MS
  );

  async function registerSocket(token: string): Promise<void> {
    if (hasReceivedToken) {
      return;
    }
    hasReceivedToken = true;
    clearTimeout(registrationTimeout);
    const session = await authenticateSession(dependencies, token);
    if (socket.readyState === WebSocket.OPEN) {
      connection = new PushConnection(socket, session);
      await registry.addConnection(connection);
    }
  }

  async function acknowledgeAlert(alertId: string): Promise<void> {
    const alert = connection?.acknowledgeAlert(alertId);
    if (alert) {
      await setAlertAcknowledged(pool, alert);
    }
  }

  async function handleMessage(data: RawData): Promise<void> {
    const result = v.safeParse(MessageTextSchema, data.toString());
    // An unknown message is ignored, because it can come from a newer app.
    if (!result.success) {
      return;
    }
    switch (result.output.type) {
      case 'register':
        return registerSocket(result.output.token);
      case 'ack':
        return acknowledgeAlert(result.output.alertId);
      case 'ping':
        return sendMessage(socket, { type: 'pong' });
    }
  }

  function closeAfterError(error: unknown): void {
    if (error instanceof ApiError && error.code === 'unauthorized') {
      socket.close(PUSH_UNAUTHORIZED_CLOSE_CODE, error.message);
      return;
    }
    // The phone reconnects, which repeats its registration and its acknowledgements.
    logger.warn({ err: error }, 'Push message failed');
    socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
  }

  socket.on('message', data => handleMessage(data).catch(closeAfterError));
  socket.on('error', error =>
    logger.debug({ err: error }, 'Push socket failed')
  );
  socket.on('close', () => {
    clearTimeout(registrationTimeout);
    if (connection) {
      registry.removeConnection(connection);
    }
  });
}
