/** A gradient from the top left to the bottom right that fills its parent. */
export interface GradientProps {
  startColor: string;
  endColor: string;
}
