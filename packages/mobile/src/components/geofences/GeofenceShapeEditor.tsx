// The map on which a geofence's centre is placed, and the slider for its radius.

import type { Coordinates } from '@spokewatch/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { MapHandle, MapRegion } from '../../dependencies/map';
import { createRegionAround, DEFAULT_REGION } from '../../helpers/mapRegions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { FloatingButton } from '../base/FloatingButton';
import { MarkerSymbol } from '../map/MarkerSymbol';
import { GeofenceCircle } from './GeofenceCircle';
import { RadiusSlider } from './RadiusSlider';

const MAP_HEIGHT_FRACTION = 0.3;
const REGION_MARGIN_FACTOR = 1.6;

interface GeofenceShapeEditorProps {
  center: Coordinates | null;
  radiusM: number;
  bikeLocation: Coordinates | null;
  onCenterChange(center: Coordinates): void;
  onRadiusChange(radiusM: number): void;
}

function createGeofenceRegion(center: Coordinates, radiusM: number): MapRegion {
  return createRegionAround(center, radiusM * REGION_MARGIN_FACTOR);
}

export function GeofenceShapeEditor({
  center,
  radiusM,
  bikeLocation,
  onCenterChange,
  onRadiusChange,
}: GeofenceShapeEditorProps): ReactElement {
  const { MapView, MapMarker } = useAppDependencies().map;
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(
    center ? createGeofenceRegion(center, radiusM) : DEFAULT_REGION
  );

  function showGeofence(
    newCenter: Coordinates | null,
    newRadiusM: number
  ): void {
    if (newCenter) {
      mapRef.current?.showRegion(createGeofenceRegion(newCenter, newRadiusM));
    }
  }

  function placeAndShowCenter(newCenter: Coordinates): void {
    onCenterChange(newCenter);
    showGeofence(newCenter, radiusM);
  }

  return (
    <>
      <View style={styles.field}>
        <Card isPadded={false} style={{ height: mapHeight }}>
          <MapView
            ref={mapRef}
            accessibilityLabel="Map of the area"
            initialRegion={initialRegion}
            onPress={center ? onCenterChange : placeAndShowCenter}
          >
            {center && <GeofenceCircle center={center} radiusM={radiusM} />}
            {center && (
              <MapMarker
                location={center}
                accessibilityLabel="Centre of the area"
              >
                <MarkerSymbol icon={MapPin} size="sm" />
              </MapMarker>
            )}
          </MapView>
          {bikeLocation && (
            <View style={styles.mapButton}>
              <FloatingButton
                icon={LocateFixed}
                label="Centre the area on the bike"
                onPress={() => placeAndShowCenter(bikeLocation)}
              />
            </View>
          )}
        </Card>
        <AppText variant="caption" color="textSecondary">
          {center
            ? 'Tap the map to move the centre.'
            : 'Tap the map to place the centre.'}
        </AppText>
      </View>
      <RadiusSlider
        radiusM={radiusM}
        onChange={onRadiusChange}
        onChangeEnd={newRadiusM => showGeofence(center, newRadiusM)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  mapButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
