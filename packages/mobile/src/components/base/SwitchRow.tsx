// A row with a switch. The whole row is the control, so the touch target is large.

import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { type RowContentProps, RowLayout } from './RowLayout';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <RowLayout {...contentProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.accent }}
            thumbColor={colors.switchThumb}
          />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
