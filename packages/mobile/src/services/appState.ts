import { AppState } from 'react-native';
import type { Unsubscribe } from '../dependencies/system';

/** Calls `listener` each time the app enters the foreground. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
