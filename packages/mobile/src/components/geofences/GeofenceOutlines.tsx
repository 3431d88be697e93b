// A bike's geofences on a map.

import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useGeofences } from '../../hooks/useGeofences';
import { GeofenceCircle } from './GeofenceCircle';

interface GeofenceOutlinesProps {
  /** Defaults to the selected bike. */
  bikeId?: string;
}

export function GeofenceOutlines({
  bikeId,
}: GeofenceOutlinesProps): ReactElement[] {
  const selectedBike = useSelectedBike();
  const { data: geofences = [] } = useGeofences(bikeId ?? selectedBike.id);
  return geofences.map(geofence => (
    <GeofenceCircle
      key={geofence.id}
      center={geofence}
      radiusM={geofence.radiusM}
    />
  ));
}
