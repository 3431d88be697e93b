// Edits the route's geofence, or creates one around the selected bike.

import { type ReactElement, useLayoutEffect, useState } from 'react';
import { LoadingState } from '../../components/base/LoadingState';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { GeofenceForm } from '../../components/geofences/GeofenceForm';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import type { RootScreenProps } from '../../navigation/types';

export function GeofenceEditorScreen({
  navigation,
  route,
}: RootScreenProps<'GeofenceEditor'>): ReactElement {
  const { geofence } = route.params;
  // An alert that opens above this screen can select another bike.
  const [bikeId] = useState(useSelectedBike().id);
  const { data, isFetched } = useLatestPosition(bikeId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: geofence ? 'Edit area' : 'New area',
      // On iOS, a full-screen back swipe would compete with the radius drag.
      fullScreenGestureEnabled: false,
    });
  }, [navigation, geofence]);

  return (
    <ScrollScreen>
      {isFetched ? (
        <GeofenceForm
          bikeId={bikeId}
          bikeLocation={data?.position ?? null}
          geofence={geofence}
        />
      ) : (
        <LoadingState />
      )}
    </ScrollScreen>
  );
}
