// A titled part of a screen, with an optional note below it.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  footer?: string;
  children?: ReactNode;
}

export function Section({
  title,
  footer,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
