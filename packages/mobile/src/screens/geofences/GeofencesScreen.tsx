// The selected bike's geofences.

import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { GeofenceList } from '../../components/geofences/GeofenceList';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { useGeofences } from '../../hooks/useGeofences';

export function GeofencesScreen(): ReactElement {
  const geofencesQuery = useGeofences(useSelectedBike().id);
  return (
    <ScrollScreen onRefresh={geofencesQuery.refetch}>
      {geofencesQuery.data ? (
        <GeofenceList geofences={geofencesQuery.data} />
      ) : (
        <QueryFallback query={geofencesQuery} subject="your areas" />
      )}
    </ScrollScreen>
  );
}
