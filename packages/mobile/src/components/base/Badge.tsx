// A short status on a tinted background.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { type Tone, TONE_COLORS } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface BadgeProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Needed when `text` is unclear without the icon. */
  accessibilityLabel?: string;
}

export function Badge({
  text,
  tone = 'neutral',
  icon,
  accessibilityLabel = text,
}: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <AppIcon icon={icon} size="sm" color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  text: { flexShrink: 1 },
});
