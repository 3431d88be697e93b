// Fills the space of missing content: says why, and offers the next step as `children`.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

export function StateMessage({
  icon,
  title,
  message,
  tone,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size="lg" />
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
});
