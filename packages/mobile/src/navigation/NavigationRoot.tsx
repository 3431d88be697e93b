// Restores the session and the cache, then mounts the navigator.

import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useAppTheme } from '../context/AppThemeContext';
import { useAppStartup } from '../hooks/useAppStartup';
import { LINKING_OPTIONS } from './linking';
import { createNavigationTheme } from './navigationTheme';
import { RootNavigator } from './RootNavigator';

export function NavigationRoot(): ReactElement | null {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isReady = useAppStartup();

  if (!isReady) {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme} linking={LINKING_OPTIONS}>
      <RootNavigator />
    </NavigationContainer>
  );
}
