import type { AppDependencies } from '../dependencies/appDependencies';
import { startAlertDelivery } from './alertDelivery';
import { type AppServices, createAppServices } from './appServices';
import { subscribeToForeground } from './appState';
import { startForegroundServiceController } from './foregroundServiceController';

export interface AppProcess {
  services: AppServices;
  stop(): void;
}

/** Starts everything that outlives the React tree. An entry point calls it once. */
export function startAppProcess(dependencies: AppDependencies): AppProcess {
  const services = createAppServices(dependencies);
  const stopAlertDelivery = startAlertDelivery(dependencies, services);
  const stopServiceController = startForegroundServiceController(
    dependencies,
    services
  );
  const stopRestoreRetries = subscribeToForeground(
    services.sessionService.retryFailedRestore
  );
  void services.sessionService.restoreSession();

  return {
    services,
    stop() {
      stopAlertDelivery();
      stopServiceController();
      stopRestoreRetries();
    },
  };
}
