// The grip of a MapSheet. It is also a button, for owners who cannot drag.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import {
  MIN_TOUCH_SIZE,
  radius,
  SHEET_HANDLE_HEIGHT,
} from '../../theme/tokens';
import { Touchable } from '../base/Touchable';

interface SheetHandleProps {
  isExpanded: boolean;
  onPress(): void;
}

export function SheetHandle({
  isExpanded,
  onPress,
}: SheetHandleProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={isExpanded ? 'Show less' : 'Show more'}
      onPress={onPress}
      hitSlop={(MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT) / 2}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    minHeight: SHEET_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { width: 40, height: 4, borderRadius: radius.full },
});
