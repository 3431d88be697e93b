// A full-width button. It shows a spinner and ignores presses while `isLoading`.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { type ColorName, TONE_COLORS } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONE_COLORS.neutral,
  plain: { foreground: 'accent' },
  danger: { foreground: 'onAccent', background: 'danger' },
  dangerSecondary: TONE_COLORS.danger,
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <AppIcon icon={icon} color={foreground} />}
      <AppText
        variant="heading"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
