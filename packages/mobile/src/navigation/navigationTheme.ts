import type { Theme } from '@react-navigation/native';
import type { ColorTheme } from '../context/AppThemeContext';
import { fontFamily } from '../theme/tokens';

export function createNavigationTheme({ isDark, colors }: ColorTheme): Theme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.accent,
    },
    // Each font file has one weight. With a bold fontWeight, Android would substitute the system font.
    fonts: {
      regular: { fontFamily: fontFamily.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamily.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamily.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
    },
  };
}
