// A diagonal gradient behind its siblings.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../dependencies/gradient';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({
  startColor,
  endColor,
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[startColor, endColor]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
