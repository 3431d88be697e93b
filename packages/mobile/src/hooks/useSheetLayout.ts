import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_HANDLE_HEIGHT, spacing } from '../theme/tokens';

// At large text sizes, part of the map stays visible.
const MAX_WINDOW_FRACTION = 0.6;

export interface SheetLayout {
  collapsedHeight: number;
  /** The space below the summary, which clears the home indicator. */
  bottomPadding: number;
  /** The `onLayout` of the content that the collapsed sheet shows. */
  measureSummary(event: LayoutChangeEvent): void;
}

/** Sizes a collapsed SummarySheet to its summary. `estimatedSummaryHeight` applies until the first layout. */
export function useSheetLayout(estimatedSummaryHeight: number): SheetLayout {
  const [summaryHeight, setSummaryHeight] = useState(estimatedSummaryHeight);
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return {
    collapsedHeight: Math.round(
      Math.min(SHEET_HANDLE_HEIGHT + summaryHeight + bottomPadding, maxHeight)
    ),
    bottomPadding,
    measureSummary({ nativeEvent: { layout } }) {
      // A screen that another one covers can be laid out with a height of 0.
      if (layout.height > 0) {
        setSummaryHeight(layout.height);
      }
    },
  };
}
