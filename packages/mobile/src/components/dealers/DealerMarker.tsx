// A dealer on the map. It is memoized, because Android redraws a marker's bitmap on each render.

import type { Dealer } from '@spokewatch/shared';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { MarkerSymbol } from '../map/MarkerSymbol';

interface DealerMarkerProps {
  dealer: Dealer;
  isSelected: boolean;
  onSelect(dealerId: string): void;
}

export const DealerMarker = memo(function DealerMarker({
  dealer,
  isSelected,
  onSelect,
}: DealerMarkerProps): ReactElement {
  const { MapMarker } = useAppDependencies().map;
  return (
    <MapMarker
      location={dealer}
      accessibilityLabel={dealer.name}
      onPress={() => onSelect(dealer.id)}
    >
      <MarkerSymbol icon={Store} size={isSelected ? 'lg' : 'sm'} />
    </MapMarker>
  );
});
