import type { ReactElement } from 'react';
import type { GradientProps } from '../../../src/dependencies/gradient';

export function PreviewGradient({
  startColor,
  endColor,
}: GradientProps): ReactElement {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `linear-gradient(to bottom right, ${startColor}, ${endColor})`,
      }}
    />
  );
}
