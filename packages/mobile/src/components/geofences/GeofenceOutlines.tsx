// The selected bike's geofences on the home map.

import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useGeofences } from '../../hooks/useGeofences';
import { GeofenceCircle } from './GeofenceCircle';

export function GeofenceOutlines(): ReactElement[] {
  const { data: geofences = [] } = useGeofences(useSelectedBike().id);
  return geofences.map(geofence => (
    <GeofenceCircle
      key={geofence.id}
      center={geofence}
      radiusM={geofence.radiusM}
    />
  ));
}
