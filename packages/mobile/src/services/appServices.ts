import type { AppDependencies } from '../dependencies/appDependencies';
import {
  type ConnectivityStore,
  createConnectivityStore,
} from '../stores/connectivityStore';
import {
  createNotificationStore,
  type NotificationStore,
} from '../stores/notificationStore';
import {
  createPreferencesStore,
  type PreferencesStore,
} from '../stores/preferencesStore';
import { createSessionStore, type SessionStore } from '../stores/sessionStore';
import { type AlertNotifier, createAlertNotifier } from './alertNotifier';
import { type ApiClient, createApiClient } from './apiClient';
import { createQueryCache, type QueryCache } from './queryCache';
import { createSessionService, type SessionService } from './session';

/** The stateful objects of one process. */
export interface AppServices {
  apiClient: ApiClient;
  queryCache: QueryCache;
  sessionService: SessionService;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  connectivityStore: ConnectivityStore;
  notificationStore: NotificationStore;
  alertNotifier: AlertNotifier;
}

export function createAppServices({
  apiBaseUrl,
  cacheStorage,
  notifications,
  tokenStorage,
}: AppDependencies): AppServices {
  const sessionStore = createSessionStore();
  const preferencesStore = createPreferencesStore(cacheStorage);
  const connectivityStore = createConnectivityStore();
  const notificationStore = createNotificationStore();
  const queryCache = createQueryCache(cacheStorage);
  const sessionService = createSessionService({
    tokenStorage,
    sessionStore,
    preferencesStore,
    queryCache,
  });
  const apiClient = createApiClient({
    baseUrl: apiBaseUrl,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: sessionService.endSession,
    onReachabilityChange: isServerReachable =>
      connectivityStore.setState({ isServerReachable }),
  });
  return {
    apiClient,
    queryCache,
    sessionService,
    sessionStore,
    preferencesStore,
    connectivityStore,
    notificationStore,
    alertNotifier: createAlertNotifier(notifications, notificationStore),
  };
}
