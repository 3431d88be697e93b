// Geometry on a spherical Earth. Coordinates are WGS 84 degrees.

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A GPS receiver without a fix, or a geocoder without a match, reports 0,0. */
export function isZeroCoordinates({ lat, lon }: Coordinates): boolean {
  return lat === 0 && lon === 0;
}

/** Returns the haversine distance between `from` and `to` in metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Moves `origin` by `northM` and `eastM`. A planar approximation for offsets of up to tens of kilometres. */
export function offsetCoordinates(
  origin: Coordinates,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number }
): Coordinates {
  const metresPerLongitudeDegree =
    METRES_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lon: origin.lon + eastM / metresPerLongitudeDegree,
  };
}
