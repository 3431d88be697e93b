// A button as wide as its label, for an action on one item of a list.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { type Tone, TONE_COLORS } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CompactButtonProps {
  icon: LucideIcon;
  label: string;
  /** Names the item too, because every item's button has the same `label`. */
  accessibilityLabel: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function CompactButton({
  icon,
  label,
  accessibilityLabel,
  onPress,
  tone = 'neutral',
  isDisabled = false,
}: CompactButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <AppIcon icon={icon} size="sm" color={foreground} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
