import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppServices } from '../context/AppServicesContext';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useIsAppActive } from './useIsAppActive';
import { useSession } from './useSession';

/** Starts the app-wide subscriptions. Returns true once the session and the cache have been read from storage. */
export function useAppStartup(): boolean {
  const { sessionService } = useAppServices();
  const { isRestored } = useSession();
  const isCacheRestoring = useIsRestoring();
  const isAppActive = useIsAppActive();

  useConnectivityMonitor();
  useEffect(() => {
    void sessionService.restoreSession();
  }, [sessionService]);
  // Pauses polling in the background, and refetches on return.
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  return isRestored && !isCacheRestoring;
}
