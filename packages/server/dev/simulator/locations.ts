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

/** Wittevrouwen to the city centre, along the Biltstraat. */
export const SHOPPING_WAYPOINTS: Coordinates[] = [
  HOME_LOCATION,
  { lat: 52.0951, lon: 5.1309 },
  { lat: 52.0949, lon: 5.1266 },
  { lat: 52.0944, lon: 5.1222 },
  { lat: 52.0934, lon: 5.1186 },
  { lat: 52.0915, lon: 5.1178 },
  SHOP_LOCATION,
];

/** Wittevrouwen to the Science Park, by way of De Bilt. */
export const LONG_COMMUTE_WAYPOINTS: Coordinates[] = [
  HOME_LOCATION,
  { lat: 52.0951, lon: 5.1309 },
  { lat: 52.0955, lon: 5.1421 },
  { lat: 52.0962, lon: 5.1534 },
  { lat: 52.1004, lon: 5.1662 },
  { lat: 52.1046, lon: 5.1791 },
  { lat: 52.1031, lon: 5.1874 },
  { lat: 52.0968, lon: 5.1851 },
  { lat: 52.0902, lon: 5.1893 },
  { lat: 52.0854, lon: 5.1862 },
  WORK_LOCATION,
];

/** Along the Kromme Rijn, through Amelisweerd, to Odijk. */
export const RIVER_TOUR_WAYPOINTS: Coordinates[] = [
  HOME_LOCATION,
  { lat: 52.0951, lon: 5.1309 },
  { lat: 52.0921, lon: 5.1349 },
  { lat: 52.0868, lon: 5.1307 },
  { lat: 52.0812, lon: 5.1335 },
  { lat: 52.0768, lon: 5.1398 },
  { lat: 52.0704, lon: 5.1489 },
  { lat: 52.0668, lon: 5.1571 },
  { lat: 52.0661, lon: 5.1694 },
  { lat: 52.0692, lon: 5.1783 },
  { lat: 52.0678, lon: 5.1901 },
  { lat: 52.0669, lon: 5.2016 },
  { lat: 52.0631, lon: 5.2148 },
  { lat: 52.0572, lon: 5.2239 },
  { lat: 52.0524, lon: 5.2352 },
];

/** North along the Vecht to the Maarsseveen lakes. */
export const LAKE_TOUR_WAYPOINTS: Coordinates[] = [
  HOME_LOCATION,
  { lat: 52.0996, lon: 5.1291 },
  { lat: 52.1024, lon: 5.1228 },
  { lat: 52.1042, lon: 5.1139 },
  { lat: 52.1101, lon: 5.1062 },
  { lat: 52.1158, lon: 5.0951 },
  { lat: 52.1226, lon: 5.0874 },
  { lat: 52.1271, lon: 5.0712 },
  { lat: 52.1338, lon: 5.0683 },
  { lat: 52.1392, lon: 5.0741 },
  { lat: 52.1448, lon: 5.0779 },
  { lat: 52.1491, lon: 5.0902 },
];
