// The selected bike on a full-screen map, under floating buttons and a sheet.

import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BikeSheet } from '../../components/bikes/BikeSheet';
import { GeofenceOutlines } from '../../components/geofences/GeofenceOutlines';
import { LiveBikeMarker } from '../../components/map/LiveBikeMarker';
import { MapControls } from '../../components/map/MapControls';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useBikeCamera } from '../../hooks/useBikeCamera';
import { useSheetLayout } from '../../hooks/useSheetLayout';

const ESTIMATED_SUMMARY_HEIGHT = 162;

export function BikeMapScreen(): ReactElement {
  const { MapView } = useAppDependencies().map;
  const insets = useSafeAreaInsets();
  const bike = useSelectedBike();
  const camera = useBikeCamera(bike.id);
  const sheetLayout = useSheetLayout(ESTIMATED_SUMMARY_HEIGHT);

  return (
    <>
      <MapView
        ref={camera.mapRef}
        accessibilityLabel="Map"
        initialRegion={camera.initialRegion}
        paddingTop={insets.top}
        paddingBottom={sheetLayout.collapsedHeight}
        onUserGesture={camera.stopFollowing}
      >
        <GeofenceOutlines />
        <LiveBikeMarker bike={bike} onMove={camera.followBike} />
      </MapView>
      <MapControls
        sheetHeight={sheetLayout.collapsedHeight}
        onRecenter={camera.recenterMap}
      />
      <BikeSheet layout={sheetLayout} />
    </>
  );
}
