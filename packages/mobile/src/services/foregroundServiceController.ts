import { AppState } from 'react-native';
import type { AppDependencies } from '../dependencies/appDependencies';
import type { Unsubscribe } from '../dependencies/system';
import { logNotificationError } from './alertNotifier';
import type { AppServices } from './appServices';
import { subscribeToForeground } from './appState';

/** Runs the foreground service while the owner is signed in, allows notifications and has its switch on. */
export function startForegroundServiceController(
  { notifications: { foregroundService } }: AppDependencies,
  { sessionStore, notificationStore, preferencesStore }: AppServices
): Unsubscribe {
  // Null while unknown: the service outlives a reload of the JavaScript bundle.
  let isRunning: boolean | null = null;
  // Transitions are chained, so that a stop never precedes a start that is still in progress.
  let lastTransition = Promise.resolve();

  function updateService(): void {
    const { isRestored, token } = sessionStore.getState();
    const { hasPermission } = notificationStore.getState();
    if (!foregroundService || !isRestored || hasPermission === null) {
      return;
    }
    const shouldRun =
      token !== null &&
      hasPermission &&
      preferencesStore.getState().isForegroundServiceEnabled;
    const isStartForbidden = shouldRun && AppState.currentState !== 'active';
    if (shouldRun === isRunning || isStartForbidden) {
      return;
    }
    isRunning = shouldRun;
    lastTransition = lastTransition
      .then(shouldRun ? foregroundService.start : foregroundService.stop)
      .catch(error => {
        isRunning = null;
        logNotificationError(error);
      });
  }

  const subscriptions = [
    sessionStore.subscribe(updateService),
    notificationStore.subscribe(updateService),
    preferencesStore.subscribe(updateService),
    subscribeToForeground(updateService),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
