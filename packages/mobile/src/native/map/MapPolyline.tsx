// A route line.

import { type ReactElement, useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapPolylineProps } from '../../dependencies/map';
import { convertToLatLng } from './coordinates';

const STROKE_WIDTH = 5;

export function MapPolyline({ points, color }: MapPolylineProps): ReactElement {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeWidth={STROKE_WIDTH}
      strokeColor={color}
      lineCap="round"
      lineJoin="round"
    />
  );
}
