// Shows alerts as notifications, and tracks the permission and the presses in notificationStore.

import type { Alert } from '@spokewatch/shared';
import type { Notifications } from '../dependencies/notifications';
import type { NotificationStore } from '../stores/notificationStore';

/** Alerts are shown and removed in the order of the calls. A failure is logged, and does not affect later calls. */
export interface AlertNotifier {
  refreshPermission(): void;
  requestPermission(): void;
  /** Shows `alert` once, however often it is delivered. Calls `onShown` for each delivery, unless it could not be shown. */
  showAlert(alert: Alert, onShown: () => void): void;
  removeAlerts(): void;
  handlePress(alert: Alert): void;
  /** Handles the notification that launched the app, if any. */
  handleInitialPress(): void;
}

export function logNotificationError(error: unknown): void {
  console.warn('Notification operation failed', error);
}

export function createAlertNotifier(
  notifications: Notifications,
  notificationStore: NotificationStore
): AlertNotifier {
  const shownAlertIds = new Set<string>();
  const pressedAlertIds = new Set<string>();
  let operationQueue: Promise<unknown> = Promise.resolve();

  function enqueueOperation(runOperation: () => Promise<unknown>): void {
    operationQueue = operationQueue
      .then(runOperation)
      .catch(logNotificationError);
  }

  async function readPermission(): Promise<boolean> {
    const hasPermission = await notifications.hasPermission();
    notificationStore.setState({ hasPermission });
    return hasPermission;
  }

  function handlePress(alert: Alert | null): void {
    // One press can be reported both as an event and as the initial notification.
    if (alert && !pressedAlertIds.has(alert.id)) {
      pressedAlertIds.add(alert.id);
      notificationStore.setState({ pressedAlert: alert });
    }
  }

  return {
    refreshPermission: () => enqueueOperation(readPermission),
    requestPermission() {
      // Not queued, because the prompt can stay open indefinitely.
      notifications
        .requestPermission()
        .then(() => enqueueOperation(readPermission), logNotificationError);
    },
    showAlert: (alert, onShown) =>
      enqueueOperation(async () => {
        if (!shownAlertIds.has(alert.id) && (await readPermission())) {
          await notifications.showAlert(alert);
          shownAlertIds.add(alert.id);
        }
        if (shownAlertIds.has(alert.id)) {
          onShown();
        }
      }),
    removeAlerts: () => enqueueOperation(notifications.removeAlerts),
    handlePress,
    handleInitialPress() {
      notifications.getInitialAlert().then(handlePress, logNotificationError);
    },
  };
}
