// A ride's route with its start and end, fitted above the sheet.

import polyline from '@mapbox/polyline';
import Flag from 'lucide-react-native/icons/flag';
import Maximize from 'lucide-react-native/icons/maximize';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useAppTheme } from '../../context/AppThemeContext';
import type { MapHandle } from '../../dependencies/map';
import { createRegionContaining } from '../../helpers/mapRegions';
import { spacing } from '../../theme/tokens';
import { FloatingButton } from '../base/FloatingButton';
import { MarkerSymbol } from '../map/MarkerSymbol';

interface RideMapProps {
  encodedTrack: string;
  sheetHeight: number;
}

export function RideMap({
  encodedTrack,
  sheetHeight,
}: RideMapProps): ReactElement {
  const { MapView, MapMarker, MapPolyline } = useAppDependencies().map;
  const { colors } = useAppTheme();
  const mapRef = useRef<MapHandle>(null);
  const [hasUserMovedMap, setHasUserMovedMap] = useState(false);
  const points = useMemo(
    () => polyline.decode(encodedTrack).map(([lat, lon]) => ({ lat, lon })),
    [encodedTrack]
  );
  const region = useMemo(() => createRegionContaining(points), [points]);
  const startPoint = points.at(0);
  const endPoint = points.at(-1);

  // The sheet's measured height arrives after the first render, and late positions can extend the route.
  useEffect(() => {
    mapRef.current?.showRegion(region);
  }, [region, sheetHeight]);

  function showWholeRoute(): void {
    setHasUserMovedMap(false);
    mapRef.current?.showRegion(region);
  }

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of the route"
        initialRegion={region}
        paddingBottom={sheetHeight}
        onUserGesture={() => setHasUserMovedMap(true)}
      >
        <MapPolyline points={points} color={colors.accent} />
        {startPoint && (
          <MapMarker
            location={startPoint}
            accessibilityLabel="Start of the ride"
          >
            <MarkerSymbol icon={Play} color="stale" size="sm" />
          </MapMarker>
        )}
        {endPoint && (
          <MapMarker location={endPoint} accessibilityLabel="End of the ride">
            <MarkerSymbol icon={Flag} size="sm" />
          </MapMarker>
        )}
      </MapView>
      {hasUserMovedMap && (
        <View style={styles.controls}>
          <FloatingButton
            icon={Maximize}
            label="Show whole route"
            onPress={showWholeRoute}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
