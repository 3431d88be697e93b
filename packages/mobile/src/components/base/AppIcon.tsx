// A decorative lucide icon in one of the theme's sizes and colours.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import type { ColorName } from '../../theme/colors';
import { iconSize } from '../../theme/tokens';

interface AppIconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

export function AppIcon({
  icon: Icon,
  size = 'md',
  color = 'text',
}: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Icon size={iconSize[size]} color={colors[color]} />
    </View>
  );
}
