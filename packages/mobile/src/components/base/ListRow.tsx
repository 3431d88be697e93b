// A row that shows a value, opens a screen or runs an action.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
}

export function ListRow({
  value,
  onPress,
  hasChevron = true,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactElement {
  const label = [contentProps.title, contentProps.description, value]
    .filter(Boolean)
    .join(', ');
  const content = (
    <RowLayout {...contentProps}>
      {value !== undefined && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {onPress && hasChevron && <AppIcon icon={ChevronRight} color="outline" />}
    </RowLayout>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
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
