// Resolves the appearance preference and the system setting to a palette.

import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreference } from '../hooks/usePreference';
import { darkColors, lightColors, type ThemeColors } from '../theme/colors';
import { useAppDependencies } from './AppDependenciesContext';

export interface ColorTheme {
  isDark: boolean;
  colors: ThemeColors;
}

const LIGHT_THEME: ColorTheme = { isDark: false, colors: lightColors };
const DARK_THEME: ColorTheme = { isDark: true, colors: darkColors };

const AppThemeContext = createContext(LIGHT_THEME);

export function AppThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { systemUi } = useAppDependencies();
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  return (
    <AppThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppThemeContext>
  );
}

export function useAppTheme(): ColorTheme {
  return useContext(AppThemeContext);
}
