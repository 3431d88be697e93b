// An icon on a tinted circle.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { type Tone, TONE_COLORS } from '../../theme/colors';
import { radius } from '../../theme/tokens';
import { AppIcon } from './AppIcon';

const DIAMETER_BY_SIZE = { md: 40, lg: 56 };

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof DIAMETER_BY_SIZE;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 'md',
}: IconCircleProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const diameter = DIAMETER_BY_SIZE[size];
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}
    >
      <AppIcon icon={icon} size={size} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
