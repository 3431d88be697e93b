// The phone and the first dealers of the list on a map, whose camera follows the search.

import type { Coordinates } from '@spokewatch/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { MapHandle } from '../../dependencies/map';
import { createRegionContaining } from '../../helpers/mapRegions';
import type { DealerSearch } from '../../hooks/useDealerSearch';
import { spacing } from '../../theme/tokens';
import { FloatingButton } from '../base/FloatingButton';
import { MarkerSymbol } from '../map/MarkerSymbol';
import { DealerMarker } from './DealerMarker';

// Each marker is a native view, so thousands of them would stall the map.
const MAX_MARKER_COUNT = 40;
const NEAREST_DEALER_COUNT = 3;

interface DealerMapProps {
  search: DealerSearch;
  sheetHeight: number;
}

function listCameraTargets({
  dealers = [],
  selectedDealer,
  origin,
}: DealerSearch): Coordinates[] {
  if (selectedDealer) {
    return origin ? [origin, selectedDealer] : [selectedDealer];
  }
  return origin
    ? [origin, ...dealers.slice(0, NEAREST_DEALER_COUNT)]
    : dealers.slice(0, MAX_MARKER_COUNT);
}

export function DealerMap({
  search,
  sheetHeight,
}: DealerMapProps): ReactElement {
  const { MapView, MapMarker } = useAppDependencies().map;
  const { dealers, selectedDealer, setSelectedDealerId, origin } = search;
  const mapRef = useRef<MapHandle>(null);
  const region = createRegionContaining(listCameraTargets(search));
  const { lat, lon, latDelta, lonDelta } = region;

  useEffect(() => {
    mapRef.current?.showRegion({ lat, lon, latDelta, lonDelta });
  }, [lat, lon, latDelta, lonDelta]);

  function showNearestDealers(): void {
    setSelectedDealerId(null);
    // Reverts the owner's panning when `region` stays the same.
    mapRef.current?.showRegion(region);
  }

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of dealers"
        initialRegion={region}
        paddingBottom={sheetHeight}
      >
        {origin && (
          <MapMarker location={origin} accessibilityLabel="Your location">
            <MarkerSymbol icon={UserRound} color="stale" size="sm" />
          </MapMarker>
        )}
        {dealers?.slice(0, MAX_MARKER_COUNT).map(dealer => (
          <DealerMarker
            key={dealer.id}
            dealer={dealer}
            isSelected={dealer === selectedDealer}
            onSelect={setSelectedDealerId}
          />
        ))}
      </MapView>
      {origin && (
        <View style={[styles.button, { bottom: sheetHeight + spacing.lg }]}>
          <FloatingButton
            icon={LocateFixed}
            label="Show nearest dealers"
            onPress={showNearestDealers}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg },
});
