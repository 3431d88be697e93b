// A virtualized list inside the Dealers sheet.

import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

interface SheetListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'accessibilityLabel'
  | 'data'
  | 'keyExtractor'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
> {
  ref?: Ref<BottomSheetFlatListMethods>;
}

export function SheetList<Item>(props: SheetListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <BottomSheetFlatList
      {...props}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
