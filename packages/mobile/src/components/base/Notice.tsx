// A tinted message inside a screen. With an `action`, the whole notice is a button.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { type Tone, TONE_COLORS } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Notice({
  icon,
  message,
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const content = (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <AppIcon icon={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="caption">{message}</AppText>
        {action && (
          <AppText variant="captionStrong" color={foreground}>
            {action.label}
          </AppText>
        )}
      </View>
    </View>
  );

  return action ? (
    <Touchable
      aria-label={`${message} ${action.label}`}
      onPress={() => action.onPress()}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
