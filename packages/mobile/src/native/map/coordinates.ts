// Converts between the app's coordinates and those of react-native-maps.

import type { Coordinates } from '@spokewatch/shared';
import type { LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../dependencies/map';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({
  latitude,
  longitude,
}: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    // MapKit throws for a span larger than the globe, which a radius produces near a pole.
    latitudeDelta: Math.min(region.latDelta, 180),
    longitudeDelta: Math.min(region.lonDelta, 360),
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  return {
    ...convertFromLatLng(region),
    latDelta: region.latitudeDelta,
    lonDelta: region.longitudeDelta,
  };
}
