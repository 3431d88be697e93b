// A virtualized list inside the Dealers sheet.

import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { type FlatListProps, StyleSheet } from 'react-native';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { spacing } from '../../theme/tokens';

interface SheetListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'aria-label'
  | 'data'
  | 'keyExtractor'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
> {
  ref?: Ref<BottomSheetFlatListMethods>;
}

export function SheetList<Item>(props: SheetListProps<Item>): ReactElement {
  const contentStyle = useScrollContentStyle(spacing.md);
  return (
    <BottomSheetFlatList
      {...props}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // Content starts at the top, because a collapsed sheet hides the rest of the list's height.
  content: { flexGrow: 0, paddingTop: 0 },
});
