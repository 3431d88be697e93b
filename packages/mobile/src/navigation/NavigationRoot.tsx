// Mounts the navigator once the session and the cache are restored.

import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useAppTheme } from '../context/AppThemeContext';
import { useAppStartup } from '../hooks/useAppStartup';
import { usePressedAlertNavigation } from '../hooks/usePressedAlertNavigation';
import { LINKING_OPTIONS } from './linking';
import { createNavigationTheme } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

export function NavigationRoot(): ReactElement | null {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isReady = useAppStartup();
  const navigationRef = useNavigationContainerRef();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  usePressedAlertNavigation(isNavigatorReady ? navigationRef : null);

  if (!isReady) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={LINKING_OPTIONS}
      onReady={() => setIsNavigatorReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
