import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

/** Returns the `contentContainerStyle` of a screen's scroll view or list: margins, and clearance for the home indicator. */
export function useScrollContentStyle(gap: number): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap,
    padding: spacing.lg,
    paddingBottom: spacing.lg + insets.bottom,
  };
}
