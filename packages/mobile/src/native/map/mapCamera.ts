// Holds the region that a map should show, and applies it whenever the native map can.

import type NativeMapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { MapHandle, MapRegion } from '../../dependencies/map';
import {
  convertFromNativeRegion,
  convertToLatLng,
  convertToNativeRegion,
} from './coordinates';

const ANIMATION_DURATION_MS = 400;

export interface MapCamera extends MapHandle {
  getRegion(): MapRegion;
  setNativeMap(nativeMap: NativeMapView | null): void;
  /** `visibleHeight` is the height of the map minus its padding. */
  setVisibleHeight(visibleHeight: number): void;
  handleMapReady(): void;
  handleUserGesture(): void;
  handleRegionChangeComplete(visibleRegion: Region): void;
}

export function createMapCamera(initialRegion: MapRegion): MapCamera {
  let nativeMap: NativeMapView | null = null;
  let region = initialRegion;
  let isMapReady = false;
  let hasVisibleArea = false;
  let isPositionedByUser = false;

  /** The native map ignores commands until it is ready, and Google Maps throws if a region has no area to fit in. */
  function getMovableMap(): NativeMapView | null {
    return isMapReady && hasVisibleArea ? nativeMap : null;
  }

  function applyRegion(durationMs: number): void {
    getMovableMap()?.animateToRegion(convertToNativeRegion(region), durationMs);
  }

  return {
    showRegion(nextRegion) {
      region = nextRegion;
      isPositionedByUser = false;
      applyRegion(ANIMATION_DURATION_MS);
    },
    moveCenter({ lat, lon }) {
      region = { ...region, lat, lon };
      if (isPositionedByUser) {
        getMovableMap()?.animateCamera(
          { center: convertToLatLng(region) },
          { duration: ANIMATION_DURATION_MS }
        );
      } else {
        // animateCamera would stop a running showRegion at its intermediate zoom.
        applyRegion(ANIMATION_DURATION_MS);
      }
    },
    getRegion: () => region,
    setNativeMap(nextNativeMap) {
      nativeMap = nextNativeMap;
      isMapReady = false;
    },
    setVisibleHeight(visibleHeight) {
      hasVisibleArea = visibleHeight > 0;
      if (!isPositionedByUser) {
        applyRegion(0);
      }
    },
    // Android fits `initialRegion` before it applies the padding, so even an unchanged region is applied again.
    handleMapReady() {
      isMapReady = true;
      applyRegion(0);
    },
    handleUserGesture() {
      isPositionedByUser = true;
    },
    handleRegionChangeComplete(visibleRegion) {
      if (isMapReady && isPositionedByUser) {
        region = convertFromNativeRegion(visibleRegion);
      }
    },
  };
}
