// The dark card for a screen's headline figure. Its text uses `onGradient` and `onGradientSecondary`.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useAppTheme } from '../../context/AppThemeContext';
import { radius, spacing } from '../../theme/tokens';

export function GradientCard({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const { Gradient } = useAppDependencies();
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.gradientStart }, style]}
    >
      <Gradient
        startColor={colors.gradientStart}
        endColor={colors.gradientEnd}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
});
