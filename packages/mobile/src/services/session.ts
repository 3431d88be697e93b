// The session on this phone, and the local data that belongs to it.

import type { TokenStorage } from '../dependencies/storage';
import type { PreferencesStore } from '../stores/preferencesStore';
import type { SessionStore } from '../stores/sessionStore';
import type { QueryCache } from './queryCache';

export interface SessionService {
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  /** Erases the token and the account's cached data from this phone. */
  endSession(): Promise<void>;
}

interface SessionServiceOptions {
  tokenStorage: TokenStorage;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  queryCache: QueryCache;
}

export function createSessionService({
  tokenStorage,
  sessionStore,
  preferencesStore,
  queryCache,
}: SessionServiceOptions): SessionService {
  async function clearAccountData(): Promise<void> {
    preferencesStore.setState({ selectedBikeId: null });
    await queryCache.clear();
  }

  return {
    async restoreSession() {
      // An unreadable keystore entry, as after a device restore, leads to the sign-in screen.
      const [token] = await Promise.all([
        tokenStorage.readToken().catch(() => null),
        preferencesStore.persist.rehydrate(),
      ]);
      sessionStore.setState({ isRestored: true, token });
    },
    async startSession(token) {
      // The previous account's data remains if the process ended during endSession.
      await clearAccountData();
      await tokenStorage.writeToken(token);
      sessionStore.setState({ token });
    },
    async endSession() {
      sessionStore.setState({ token: null });
      await Promise.all([tokenStorage.deleteToken(), clearAccountData()]);
    },
  };
}
