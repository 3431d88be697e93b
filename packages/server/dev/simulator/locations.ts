// The test owner's locations in Utrecht.

import type { Coordinates } from '@spokewatch/shared';

export const HOME_LOCATION: Coordinates = { lat: 52.0968, lon: 5.1312 };
export const WORK_LOCATION: Coordinates = { lat: 52.0851, lon: 5.1745 };
export const SHOP_LOCATION: Coordinates = { lat: 52.0894, lon: 5.1166 };

/** Wittevrouwen to the Science Park, by way of the Wilhelminapark. */
export const COMMUTE_WAYPOINTS: Coordinates[] = [
  HOME_LOCATION,
  { lat: 52.0951, lon: 5.1309 },
  { lat: 52.0953, lon: 5.1362 },
  { lat: 52.0928, lon: 5.1366 },
  { lat: 52.0903, lon: 5.1382 },
  { lat: 52.0884, lon: 5.1401 },
  { lat: 52.0868, lon: 5.1428 },
  { lat: 52.0864, lon: 5.1479 },
  { lat: 52.0853, lon: 5.1535 },
  { lat: 52.0852, lon: 5.1571 },
  { lat: 52.0836, lon: 5.1575 },
  { lat: 52.0838, lon: 5.1633 },
  { lat: 52.0849, lon: 5.1662 },
  WORK_LOCATION,
];
