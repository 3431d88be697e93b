import type { AppDependencies } from '../dependencies/appDependencies';
import {
  type ConnectivityStore,
  createConnectivityStore,
} from '../stores/connectivityStore';
import {
  createPreferencesStore,
  type PreferencesStore,
} from '../stores/preferencesStore';
import { createSessionStore, type SessionStore } from '../stores/sessionStore';
import { type ApiClient, createApiClient } from './apiClient';
import { createQueryCache, type QueryCache } from './queryCache';
import { createSessionService, type SessionService } from './session';

/** The stateful objects of one running app. */
export interface AppServices {
  apiClient: ApiClient;
  queryCache: QueryCache;
  sessionService: SessionService;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  connectivityStore: ConnectivityStore;
}

export function createAppServices({
  apiBaseUrl,
  cacheStorage,
  tokenStorage,
}: AppDependencies): AppServices {
  const sessionStore = createSessionStore();
  const preferencesStore = createPreferencesStore(cacheStorage);
  const connectivityStore = createConnectivityStore();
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
  };
}
