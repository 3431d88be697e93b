// An equirectangular projection around the centre of a region.

import {
  type Coordinates,
  METRES_PER_LATITUDE_DEGREE,
} from '@spokewatch/shared';
import type { MapRegion } from '../../../src/dependencies/map';

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  pixelsPerMetre: number;
  projectLocation(location: Coordinates): Point;
  unprojectPoint(point: Point): Coordinates;
}

/** Fits `region` into the rectangle of `width` and `height` that starts `top` pixels down. */
export function createProjection(
  region: MapRegion,
  width: number,
  height: number,
  top: number
): Projection {
  const longitudeFactor = Math.cos((region.lat * Math.PI) / 180);
  const scaleY = Math.max(
    0.01,
    Math.min(
      height / region.latDelta,
      width / (region.lonDelta * longitudeFactor)
    )
  );
  const scaleX = scaleY * longitudeFactor;
  const center = { x: width / 2, y: top + height / 2 };
  return {
    pixelsPerMetre: scaleY / METRES_PER_LATITUDE_DEGREE,
    projectLocation: ({ lat, lon }) => ({
      x: center.x + (lon - region.lon) * scaleX,
      y: center.y - (lat - region.lat) * scaleY,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: region.lat - (y - center.y) / scaleY,
      lon: region.lon + (x - center.x) / scaleX,
    }),
  };
}
