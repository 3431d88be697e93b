// The layout that all rows share: an icon, a title with a description, and trailing content.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface RowLayoutProps extends RowContentProps {
  children?: ReactNode;
}

export function RowLayout({
  title,
  description,
  icon,
  isDestructive,
  children,
}: RowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <AppIcon
          icon={icon}
          color={isDestructive ? 'danger' : 'textSecondary'}
        />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
