// The round symbol of a map marker.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { radius } from '../../theme/tokens';
import { AppIcon } from '../base/AppIcon';

const DIAMETER_BY_SIZE = { sm: 32, lg: 48 };

export type MarkerColor = 'accent' | 'danger' | 'stale';

interface MarkerSymbolProps {
  icon: LucideIcon;
  color?: MarkerColor;
  size?: keyof typeof DIAMETER_BY_SIZE;
}

export function MarkerSymbol({
  icon,
  color = 'accent',
  size = 'lg',
}: MarkerSymbolProps): ReactElement {
  const { colors } = useAppTheme();
  const diameter = DIAMETER_BY_SIZE[size];
  return (
    <View
      testID="markerSymbol"
      style={[
        styles.symbol,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[color],
          borderColor: colors.markerBorder,
        },
      ]}
    >
      <AppIcon icon={icon} size={size} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.full,
  },
});
