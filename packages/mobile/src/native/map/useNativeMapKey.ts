import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

/** Increments during the render that focuses the screen. An effect would run after Android has reattached its views. */
function useRefocusCount(): number {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  const [refocusCount, setRefocusCount] = useState(0);

  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused) {
      setRefocusCount(refocusCount + 1);
    }
  }
  return refocusCount;
}

/**
 * Returns a React key that changes whenever Android needs a new native map:
 * - When `colorScheme` changes, because the map reads userInterfaceStyle only on creation.
 * - When the screen regains focus. A reattached map leaks its previous renderer, and
 *   draws each circle and polyline with the props of its first render.
 */
export function useNativeMapKey(colorScheme: string): string | undefined {
  const refocusCount = useRefocusCount();
  return Platform.OS === 'android'
    ? `${colorScheme}-${refocusCount}`
    : undefined;
}
