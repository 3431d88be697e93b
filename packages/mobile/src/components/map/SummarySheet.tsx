// A MapSheet that shows `summary` at rest, and `children` below it when it is pulled up.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SheetLayout } from '../../hooks/useSheetLayout';
import { spacing } from '../../theme/tokens';
import { MapSheet } from './MapSheet';

interface SummarySheetProps {
  layout: SheetLayout;
  summary: ReactNode;
  children: ReactNode;
}

export function SummarySheet({
  layout,
  summary,
  children,
}: SummarySheetProps): ReactElement {
  const { collapsedHeight, bottomPadding, measureSummary } = layout;
  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <BottomSheetScrollView
        contentContainerStyle={[
          styles.content,
          { gap: bottomPadding, paddingBottom: bottomPadding },
        ]}
      >
        <View onLayout={measureSummary} style={styles.column}>
          {summary}
        </View>
        <View style={styles.column}>{children}</View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  column: { gap: spacing.lg },
});
