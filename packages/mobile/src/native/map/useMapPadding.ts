import { useHeaderHeight } from '@react-navigation/elements';
import { Platform } from 'react-native';
import type { EdgePadding } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the `mapPadding` that keeps `top` and `bottom` points clear at the edges of a map that fills its screen. */
export function useMapPadding(top: number, bottom: number): EdgePadding {
  const insets = useSafeAreaInsets();
  const hasHeader = useHeaderHeight() > 0;

  if (Platform.OS === 'android') {
    return { top, bottom, left: 0, right: 0 };
  }
  // On iOS mapPadding sets layoutMargins, to which UIKit adds the safe area insets.
  return {
    top: Math.max(0, top - (hasHeader ? 0 : insets.top)),
    bottom: Math.max(0, bottom - insets.bottom),
    left: 0,
    right: 0,
  };
}
