// A round icon button that floats over a map.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  badgeCount?: number;
}

export function FloatingButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
}: FloatingButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.card, borderColor: colors.separator },
      ]}
    >
      <AppIcon icon={icon} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <AppText
            variant="label"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
