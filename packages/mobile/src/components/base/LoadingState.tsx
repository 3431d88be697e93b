// A spinner in the space of content that is still loading.

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { spacing } from '../../theme/tokens';

export function LoadingState(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
