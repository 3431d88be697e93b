import type { Alert } from '@spokewatch/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NotificationState {
  /** Null until it has been read from the operating system. */
  hasPermission: boolean | null;
  /** The alert whose notification was pressed, until its screen opens. */
  pressedAlert: Alert | null;
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(): NotificationStore {
  return createStore<NotificationState>(() => ({
    hasPermission: null,
    pressedAlert: null,
  }));
}
