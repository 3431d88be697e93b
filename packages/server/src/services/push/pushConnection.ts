// The outgoing side of one authenticated socket.

import {
  type Alert,
  HOUR_MS,
  type PushServerMessage,
} from '@spokewatch/shared';
import type { WebSocket } from 'ws';
import type { Session } from '../auth/sessionQueries';

export const CATCH_UP_WINDOW_MS = HOUR_MS;
const MAX_BUFFERED_BYTE_COUNT = 4 * 1024 * 1024;

/** Terminates a socket whose peer has stopped reading, so that its send buffer is bounded. */
export function sendMessage(
  socket: WebSocket,
  message: PushServerMessage
): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(message));
  }
}

interface SentAlert {
  alert: Alert;
  isAcknowledged: boolean;
}

export class PushConnection {
  readonly socket: WebSocket;
  readonly session: Session;
  /** New alerts that wait for the first catch-up. Null after it. */
  private queuedAlerts: Alert[] | null = [];
  /** The alerts that a catch-up could return again, in the order in which they were sent. */
  private readonly sentAlertById = new Map<string, SentAlert>();

  constructor(socket: WebSocket, session: Session) {
    this.socket = socket;
    this.session = session;
  }

  /** The first call also confirms the registration. */
  sendCatchUp(alerts: Alert[]): void {
    const queuedAlerts = this.queuedAlerts;
    if (queuedAlerts !== null) {
      this.queuedAlerts = null;
      sendMessage(this.socket, { type: 'registered' });
    }
    for (const alert of [...alerts, ...(queuedAlerts ?? [])]) {
      this.sendAlert(alert);
    }
  }

  /** Sends `alert` at most once on this connection. */
  sendAlert(alert: Alert): void {
    if (this.queuedAlerts !== null) {
      this.queuedAlerts.push(alert);
    } else if (!this.sentAlertById.has(alert.id)) {
      this.evictAlertsBefore(Date.parse(alert.sentAt) - CATCH_UP_WINDOW_MS);
      this.sentAlertById.set(alert.id, { alert, isAcknowledged: false });
      sendMessage(this.socket, { type: 'alert', alert });
    }
  }

  /** Returns the alert, or null if this connection did not send it or has already acknowledged it. */
  acknowledgeAlert(alertId: string): Alert | null {
    const sentAlert = this.sentAlertById.get(alertId);
    if (!sentAlert || sentAlert.isAcknowledged) {
      return null;
    }
    sentAlert.isAcknowledged = true;
    return sentAlert.alert;
  }

  private evictAlertsBefore(earliestMs: number): void {
    for (const [alertId, { alert }] of this.sentAlertById) {
      if (Date.parse(alert.sentAt) >= earliestMs) {
        return;
      }
      this.sentAlertById.delete(alertId);
    }
  }
}
