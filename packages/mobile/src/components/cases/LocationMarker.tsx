// A pin for a case's location.

import type { Coordinates } from '@spokewatch/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { MarkerSymbol } from '../map/MarkerSymbol';

interface LocationMarkerProps {
  location: Coordinates;
  label: string;
}

export function LocationMarker({
  location,
  label,
}: LocationMarkerProps): ReactElement {
  const { MapMarker } = useAppDependencies().map;
  return (
    <MapMarker location={location} accessibilityLabel={label}>
      <MarkerSymbol icon={MapPin} />
    </MapMarker>
  );
}
