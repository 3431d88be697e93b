// Apple Maps on iOS and Google Maps on Android. It never shows the phone's location, so it needs no permission.

import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import NativeMapView, { type Details, type Region } from 'react-native-maps';
import { useAppTheme } from '../../context/AppThemeContext';
import type { MapViewProps } from '../../dependencies/map';
import { convertFromLatLng, convertToNativeRegion } from './coordinates';
import { createMapCamera } from './mapCamera';
import { useMapPadding } from './useMapPadding';
import { useNativeMapKey } from './useNativeMapKey';

export function MapView({
  ref,
  accessibilityLabel,
  initialRegion,
  paddingTop = 0,
  paddingBottom = 0,
  isInteractive = true,
  onPress,
  onUserGesture,
  children,
}: MapViewProps): ReactElement {
  const colorScheme = useAppTheme().isDark ? 'dark' : 'light';
  const nativeMapKey = useNativeMapKey(colorScheme);
  const mapPadding = useMapPadding(paddingTop, paddingBottom);
  const [camera] = useState(() => createMapCamera(initialRegion));
  const [height, setHeight] = useState(0);

  useImperativeHandle(ref, () => camera, [camera]);
  useEffect(
    () => camera.setVisibleHeight(height - paddingTop - paddingBottom),
    [camera, height, paddingTop, paddingBottom]
  );

  function handleUserGesture(): void {
    camera.handleUserGesture();
    onUserGesture?.();
  }

  function handleRegionChangeStart(_region: Region, details: Details): void {
    if (details.isGesture) {
      handleUserGesture();
    }
  }

  function detectPinch({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length > 1) {
      handleUserGesture();
    }
  }

  const nativeMap = (
    <NativeMapView
      key={nativeMapKey}
      ref={camera.setNativeMap}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      // A recreated native map starts at the region of the previous one.
      initialRegion={convertToNativeRegion(camera.getRegion())}
      mapPadding={mapPadding}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      moveOnMarkerPress={false}
      // Otherwise a tap on a place's label does not reach onPress on Android.
      poiClickEnabled={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onMapReady={camera.handleMapReady}
      onRegionChangeComplete={camera.handleRegionChangeComplete}
      onPress={({ nativeEvent }) =>
        onPress?.(convertFromLatLng(nativeEvent.coordinate))
      }
      // Only Google Maps reports isGesture. The other three events cover Apple Maps.
      onRegionChangeStart={handleRegionChangeStart}
      onPanDrag={handleUserGesture}
      onDoublePress={handleUserGesture}
      onTouchStart={detectPinch}
    >
      {children}
    </NativeMapView>
  );

  // A fixed map is one image for screen readers, and leaves its touches to the scroll view around it.
  return isInteractive ? (
    nativeMap
  ) : (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.fixedMap}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {nativeMap}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fixedMap: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
