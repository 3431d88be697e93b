// Text in one of the theme's type styles and colours.

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import type { ColorName } from '../../theme/colors';
import { type TextVariant, typography } from '../../theme/tokens';

// Titles grow less than body text, as the systems' own do, so that a long word still fits on a line.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
