// A row that shows a value, opens a screen or runs an action.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type RowContentProps, RowLayout } from './RowLayout';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?(): void;
  /** False for a row that runs an action instead of opening a screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function ListRow({
  value,
  onPress,
  hasChevron = true,
  isDisabled,
  isLoading,
  ...contentProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const label = [contentProps.title, contentProps.description, value]
    .filter(Boolean)
    .join(', ');
  const isValueBelowTitle = useIsLargeText() && value !== undefined;
  const description = isValueBelowTitle
    ? [value, contentProps.description].filter(Boolean).join('\n')
    : contentProps.description;
  const content = (
    <RowLayout {...contentProps} description={description}>
      {value !== undefined && !isValueBelowTitle && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {isLoading && <ActivityIndicator color={colors.textSecondary} />}
      {onPress && hasChevron && <AppIcon icon={ChevronRight} color="outline" />}
    </RowLayout>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', textAlign: 'right' },
});
