// The surface of a MapSheet. Screen readers announce the library's own as an adjustable control that does nothing.

import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { FLOATING_SHADOW, radius } from '../../theme/tokens';

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.separator },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.xl,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
