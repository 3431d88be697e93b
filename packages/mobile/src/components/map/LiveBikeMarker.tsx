// The marker at the bike's latest position.

import type { Bike, Coordinates } from '@spokewatch/shared';
import { type ReactElement, useEffect } from 'react';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { BikeMarker } from './BikeMarker';

interface LiveBikeMarkerProps {
  bike: Bike;
  onMove(location: Coordinates): void;
}

export function LiveBikeMarker({
  bike,
  onMove,
}: LiveBikeMarkerProps): ReactElement | null {
  const position = useLatestPosition(bike.id).data?.position;

  useEffect(() => {
    if (position) {
      onMove(position);
    }
  }, [position, onMove]);

  return position ? <BikeMarker bike={bike} position={position} /> : null;
}
