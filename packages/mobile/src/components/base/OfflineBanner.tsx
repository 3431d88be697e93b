// Shown while the phone has no network or requests fail.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface OfflineBannerProps {
  /** Draws a rounded banner for use over a map. */
  isFloating?: boolean;
}

export function OfflineBanner({
  isFloating,
}: OfflineBannerProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[
        styles.banner,
        isFloating && styles.floating,
        { backgroundColor: colors.warningFill },
      ]}
    >
      <AppIcon icon={CloudOff} size="sm" color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.text}>
        You're offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  floating: {
    minHeight: 48,
    alignSelf: 'flex-start',
    borderRadius: radius.full,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
});
