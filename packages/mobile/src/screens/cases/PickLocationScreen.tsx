// Picks the location of a new case on a full-screen map.

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Screen } from '../../components/base/Screen';
import { LocationMarker } from '../../components/cases/LocationMarker';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { createRegionAround, DEFAULT_REGION } from '../../helpers/mapRegions';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

export function PickLocationScreen({
  navigation,
  route,
}: RootScreenProps<'PickLocation'>): ReactElement {
  const { returnTo, initialLocation } = route.params;
  const { MapView } = useAppDependencies().map;
  const insets = useSafeAreaInsets();
  const [pickedLocation, setPickedLocation] = useState(initialLocation);

  return (
    <Screen>
      <View style={styles.map}>
        <MapView
          accessibilityLabel="Map on which to choose the place"
          initialRegion={
            initialLocation
              ? createRegionAround(initialLocation)
              : DEFAULT_REGION
          }
          onPress={setPickedLocation}
        >
          {pickedLocation && (
            <LocationMarker
              location={pickedLocation}
              label="The place you chose"
            />
          )}
        </MapView>
      </View>
      <View
        style={[styles.footer, { paddingBottom: spacing.lg + insets.bottom }]}
      >
        <AppText color="textSecondary" isCentered>
          Zoom in and tap the exact spot.
        </AppText>
        <Button
          label="Use this place"
          onPress={() => navigation.popTo(returnTo, { pickedLocation })}
          isDisabled={!pickedLocation}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.lg },
});
