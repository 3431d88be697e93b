// A geofence's outline on a map.

import type { Coordinates } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { useAppTheme } from '../../context/AppThemeContext';

interface GeofenceCircleProps {
  center: Coordinates;
  radiusM: number;
}

export function GeofenceCircle({
  center,
  radiusM,
}: GeofenceCircleProps): ReactElement {
  const { MapCircle } = useAppDependencies().map;
  const { colors } = useAppTheme();
  return (
    <MapCircle
      center={center}
      radiusM={radiusM}
      strokeColor={colors.accent}
      fillColor={colors.accentOverlay}
    />
  );
}
