// The session on this phone, and the local data that belongs to it.

import type { TokenStorage } from '../dependencies/storage';
import type { PreferencesStore } from '../stores/preferencesStore';
import type { SessionStore } from '../stores/sessionStore';
import type { QueryCache } from './queryCache';

export interface SessionService {
  restoreSession(): Promise<void>;
  /** Android can start the process while the phone is locked, when its keystore refuses to decrypt the token. */
  retryFailedRestore(): Promise<void>;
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
  let hasReadFailed = false;

  async function clearAccountData(): Promise<void> {
    preferencesStore.setState({ selectedBikeId: null });
    await queryCache.clear();
  }

  async function restoreToken(): Promise<void> {
    hasReadFailed = false;
    // An entry that stays unreadable, as after a device restore, leads to the sign-in screen.
    const token = await tokenStorage.readToken().catch(() => {
      hasReadFailed = true;
      return null;
    });
    sessionStore.setState({ isRestored: true, token });
  }

  return {
    async restoreSession() {
      await preferencesStore.persist.rehydrate();
      await restoreToken();
    },
    async retryFailedRestore() {
      if (hasReadFailed) {
        await restoreToken();
      }
    },
    async startSession(token) {
      // The previous account's data remains if the process ended during endSession.
      await clearAccountData();
      await tokenStorage.writeToken(token);
      hasReadFailed = false;
      sessionStore.setState({ token });
    },
    async endSession() {
      sessionStore.setState({ token: null });
      await Promise.all([tokenStorage.deleteToken(), clearAccountData()]);
    },
  };
}
