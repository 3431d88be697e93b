// Connects the push gateway to the session and to notifications. It runs outside
// React, because Android unmounts the tree while the foreground service runs.

import type { AppDependencies } from '../dependencies/appDependencies';
import type { PushMessage } from '../dependencies/pushGateway';
import type { Unsubscribe } from '../dependencies/system';
import type { SessionState } from '../stores/sessionStore';
import type { AppServices } from './appServices';
import { subscribeToForeground } from './appState';
import { fetchUser } from './users';

/** Call it before the session is restored. */
export function startAlertDelivery(
  { pushGateway, notifications, networkStatus }: AppDependencies,
  { alertNotifier, apiClient, sessionStore }: AppServices
): Unsubscribe {
  function handleMessage(message: PushMessage): void {
    if (message.type === 'alert') {
      const { alert } = message;
      // An alert that is not shown is not acknowledged, so the server emails it.
      alertNotifier.showAlert(alert, () =>
        pushGateway.acknowledgeAlert(alert.id)
      );
    } else {
      // A slow registration has the same close code. apiClient ends the session only if this returns 401.
      fetchUser(apiClient).catch(() => {});
    }
  }

  function handleSessionChange({ token }: SessionState): void {
    if (token === null) {
      pushGateway.unregister();
      alertNotifier.removeAlerts();
    } else {
      pushGateway.register(token);
    }
  }

  const subscriptions = [
    pushGateway.onMessage(handleMessage),
    sessionStore.subscribe(handleSessionChange),
    notifications.onAlertPress(alertNotifier.handlePress),
    networkStatus.onChange(isConnected => {
      if (isConnected) {
        pushGateway.checkConnection();
      }
    }),
    subscribeToForeground(() => {
      alertNotifier.refreshPermission();
      pushGateway.checkConnection();
    }),
  ];
  alertNotifier.refreshPermission();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    pushGateway.unregister();
  };
}
