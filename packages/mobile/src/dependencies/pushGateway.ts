import type { Alert } from '@spokewatch/shared';
import type { Unsubscribe } from './system';

export type PushMessage =
  | { type: 'alert'; alert: Alert }
  /** The server refused the registration, or deleted its session. */
  | { type: 'unauthorized' };

/** Delivers the owner's alerts to this phone. An alert is delivered again until it is acknowledged. */
export interface PushGateway {
  /** Connects with the session `token`, and reconnects until `unregister` is called. */
  register(token: string): void;
  unregister(): void;
  /** Reconnects without the backoff delay, or tests a connection that appears open. */
  checkConnection(): void;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  acknowledgeAlert(alertId: string): void;
}
