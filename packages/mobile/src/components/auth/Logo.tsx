// The Spokewatch logo: a spoked wheel inside a map pin, and the name.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../context/AppThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';

const PIN_PATH =
  'M24 2a22 22 0 0 0-22 22c0 14 15 28 20.2 32.6a2.7 2.7 0 0 0 3.6 0C31 52 46 38 46 24A22 22 0 0 0 24 2z';
const SPOKES_PATH =
  'M24 10v28M10 24h28M14.1 14.1l19.8 19.8M33.9 14.1L14.1 33.9';

export function Logo(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.logo}>
      <Svg width={40} height={50} viewBox="0 0 48 60">
        <Path d={PIN_PATH} fill={colors.accent} />
        <Path d={SPOKES_PATH} stroke={colors.background} strokeWidth={1.5} />
        <Circle
          cx={24}
          cy={24}
          r={14}
          fill="none"
          stroke={colors.background}
          strokeWidth={3}
        />
        <Circle cx={24} cy={24} r={3.5} fill={colors.background} />
      </Svg>
      <AppText variant="title">Spokewatch</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xxl,
    marginBottom: spacing.lg,
  },
});
