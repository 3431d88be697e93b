// A rounded surface with a hairline border.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** False for content that reaches the edges, such as rows or a map. */
  isPadded?: boolean;
}

export function Card({
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.separator },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
