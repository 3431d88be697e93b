// The root of the signed-in stack: the map, or pairing for an owner with no bike.

import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/base/QueryFallback';
import { ScrollScreen } from '../../components/base/ScrollScreen';
import { useOptionalSelectedBike } from '../../context/SelectedBikeContext';
import { useBikes } from '../../hooks/useBikes';
import { PairFirstBikeScreen } from '../bikes/PairFirstBikeScreen';
import { BikeMapScreen } from './BikeMapScreen';

export function HomeScreen(): ReactElement {
  const bikesQuery = useBikes();
  if (useOptionalSelectedBike()) {
    return <BikeMapScreen />;
  }
  if (bikesQuery.data) {
    return <PairFirstBikeScreen />;
  }
  return (
    <ScrollScreen>
      <QueryFallback query={bikesQuery} subject="your bikes" />
    </ScrollScreen>
  );
}
