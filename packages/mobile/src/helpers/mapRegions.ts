import { type Coordinates, offsetCoordinates } from '@spokewatch/shared';
import type { MapRegion } from '../dependencies/map';

/** Western Europe, for a map that has nothing to show yet. */
export const DEFAULT_REGION: MapRegion = {
  lat: 50,
  lon: 8,
  latDelta: 20,
  lonDelta: 20,
};

const STREET_LEVEL_RADIUS_M = 300;
const REGION_MARGIN_FACTOR = 1.3;

export function createRegionAround(
  { lat, lon }: Coordinates,
  radiusM = STREET_LEVEL_RADIUS_M
): MapRegion {
  const corner = offsetCoordinates(
    { lat, lon },
    { northM: radiusM, eastM: radiusM }
  );
  return {
    lat,
    lon,
    latDelta: 2 * (corner.lat - lat),
    lonDelta: 2 * (corner.lon - lon),
  };
}

/** Returns a region that shows all `points` with a margin, zoomed in no further than street level. */
export function createRegionContaining(points: Coordinates[]): MapRegion {
  if (points.length === 0) {
    return DEFAULT_REGION;
  }
  const south = points.reduce((minimum, { lat }) => Math.min(minimum, lat), 90);
  const north = points.reduce(
    (maximum, { lat }) => Math.max(maximum, lat),
    -90
  );
  const west = points.reduce((minimum, { lon }) => Math.min(minimum, lon), 180);
  const east = points.reduce(
    (maximum, { lon }) => Math.max(maximum, lon),
    -180
  );
  const minimumRegion = createRegionAround({
    lat: (south + north) / 2,
    lon: (west + east) / 2,
  });
  return {
    ...minimumRegion,
    latDelta: Math.min(
      180,
      Math.max(minimumRegion.latDelta, (north - south) * REGION_MARGIN_FACTOR)
    ),
    lonDelta: Math.min(
      360,
      Math.max(minimumRegion.lonDelta, (east - west) * REGION_MARGIN_FACTOR)
    ),
  };
}
