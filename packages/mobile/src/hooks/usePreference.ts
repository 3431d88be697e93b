import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../context/AppServicesContext';
import type { Preferences } from '../stores/preferencesStore';

/** Like useState, for one persisted preference. */
export function usePreference<Name extends keyof Preferences>(
  name: Name
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferencesStore } = useAppServices();
  const value = useStore(preferencesStore, preferences => preferences[name]);
  const setValue = useCallback(
    (newValue: Preferences[Name]) => {
      preferencesStore.setState({ [name]: newValue });
    },
    [preferencesStore, name]
  );
  return [value, setValue];
}
