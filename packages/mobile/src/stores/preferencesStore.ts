import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../dependencies/storage';
import type { AppearancePreference } from '../dependencies/system';

/** Persisted on the phone. Renaming a field needs a new `version` and a `migrate` function. */
export interface Preferences {
  appearance: AppearancePreference;
  selectedBikeId: string | null;
  /** Has no effect on iOS. */
  isForegroundServiceEnabled: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  selectedBikeId: null,
  isForegroundServiceEnabled: true,
};

export interface PreferencesStore extends StoreApi<Preferences> {
  persist: { rehydrate(): Promise<void> | void };
}

export function createPreferencesStore(
  storage: KeyValueStorage
): PreferencesStore {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    })
  );
}
