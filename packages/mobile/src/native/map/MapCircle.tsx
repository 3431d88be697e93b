// A filled circle with a radius in metres.

import type { ReactElement } from 'react';
import { Circle } from 'react-native-maps';
import type { MapCircleProps } from '../../dependencies/map';
import { convertToLatLng } from './coordinates';

const STROKE_WIDTH = 2;

export function MapCircle({
  center,
  radiusM,
  strokeColor,
  fillColor,
}: MapCircleProps): ReactElement {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      strokeWidth={STROKE_WIDTH}
      strokeColor={strokeColor}
      fillColor={fillColor}
    />
  );
}
