// A small, fixed map around one location, for use inside a scrolling screen.

import type { Coordinates } from '@spokewatch/shared';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { MapHandle } from '../../dependencies/map';
import { createRegionAround } from '../../helpers/mapRegions';
import { Card } from '../base/Card';

const VISIBLE_RADIUS_M = 150;

interface MapCardProps {
  center: Coordinates;
  accessibilityLabel: string;
  /** The markers. */
  children: ReactNode;
}

export function MapCard({
  center: { lat, lon },
  accessibilityLabel,
  children,
}: MapCardProps): ReactElement {
  const { MapView } = useAppDependencies().map;
  const mapRef = useRef<MapHandle>(null);

  useEffect(() => {
    mapRef.current?.showRegion(
      createRegionAround({ lat, lon }, VISIBLE_RADIUS_M)
    );
  }, [lat, lon]);

  return (
    <Card isPadded={false} style={styles.card}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        initialRegion={createRegionAround({ lat, lon }, VISIBLE_RADIUS_M)}
        isInteractive={false}
      >
        {children}
      </MapView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 180 },
});
