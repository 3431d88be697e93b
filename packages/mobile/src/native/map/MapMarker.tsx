// A marker that draws its children. A tap shows its label in the platform's callout.

import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';
import { useAppTheme } from '../../context/AppThemeContext';
import type { MapMarkerProps } from '../../dependencies/map';
import { convertToLatLng } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// A touch target that fits both sizes of MarkerSymbol. On iOS, content that shrinks would otherwise lose its centre.
const MIN_FRAME_SIZE = 48;

export function MapMarker({
  location,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const markerRef = useRef<NativeMarker>(null);

  // Android draws the children into a bitmap, and does not detect a change of their colour or text.
  useEffect(() => {
    markerRef.current?.redraw();
  }, [children, colors]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(location)}
      anchor={CENTER_ANCHOR}
      // Screen readers announce the title. The library does not pass accessibilityLabel to the native marker.
      title={accessibilityLabel}
      onPress={() => onPress?.()}
      stopPropagation
    >
      {/* The first native child sets the marker's size, so it must not be flattened. */}
      <View collapsable={false} style={styles.frame}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: MIN_FRAME_SIZE,
    minHeight: MIN_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
