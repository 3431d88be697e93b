import { on, once } from 'node:events';
import { expect } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket to the server at `serverUrl`, without registering it. */
export async function openPushSocket(serverUrl) {
  const socket = new WebSocket(`${serverUrl}/push`);
  const messages = on(socket, 'message');
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  const sendMessage = message => socket.send(JSON.stringify(message));
  const receiveMessage = async () =>
    JSON.parse((await messages.next()).value[0]);

  return {
    socket,
    closeCode,
    sendMessage,
    receiveMessage,
    receiveAlert: async () => (await receiveMessage()).alert,
    /** Returns the alerts that the server sent before it answered a ping. */
    async receiveQueuedAlerts() {
      sendMessage({ type: 'ping' });
      const alerts = [];
      let message = await receiveMessage();
      while (message.type !== 'pong') {
        alerts.push(message.alert);
        message = await receiveMessage();
      }
      return alerts;
    },
  };
}

/** Opens a socket and registers it with the session of `owner`. */
export async function connectPhone(serverUrl, owner) {
  const phone = await openPushSocket(serverUrl);
  phone.sendMessage({ type: 'register', token: owner.token });
  const { type } = await phone.receiveMessage();
  if (type !== 'registered') {
    throw new Error(`Expected a registered message, received ${type}`);
  }
  return phone;
}

/** Resolves when the server has stored the acknowledgement. */
export async function acknowledgeAlert({ pool }, phone, alert) {
  phone.sendMessage({ type: 'ack', alertId: alert.id });
  await expect
    .poll(() =>
      pool.query('SELECT FROM alerts WHERE id = $1 AND acknowledged', [
        alert.id,
      ])
    )
    .toHaveProperty('rowCount', 1);
}
