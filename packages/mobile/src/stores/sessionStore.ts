import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SessionState {
  /** False until the stored token has been read. */
  isRestored: boolean;
  token: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ isRestored: false, token: null }));
}
