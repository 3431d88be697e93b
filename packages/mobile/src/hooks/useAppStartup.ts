import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useIsAppActive } from './useIsAppActive';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useRefreshOnPush } from './useRefreshOnPush';
import { useSession } from './useSession';

/** Starts the app-wide subscriptions. Returns true once the session and the cache have been read from storage. */
export function useAppStartup(): boolean {
  const { isRestored } = useSession();
  const isCacheRestoring = useIsRestoring();
  const isAppActive = useIsAppActive();

  useConnectivityMonitor();
  useNotificationPrompt();
  useRefreshOnPush();
  // Pauses polling in the background, and refetches on return.
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  return isRestored && !isCacheRestoring;
}
