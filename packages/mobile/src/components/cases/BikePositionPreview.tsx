// The selected bike on a small map, with the time of its position.

import type { Position } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { useSelectedBike } from '../../context/SelectedBikeContext';
import { formatDateTime } from '../../helpers/timeFormat';
import { AppText } from '../base/AppText';
import { BikeMarker } from '../map/BikeMarker';
import { MapCard } from '../map/MapCard';

interface BikePositionPreviewProps {
  position: Position;
}

export function BikePositionPreview({
  position,
}: BikePositionPreviewProps): ReactElement {
  const bike = useSelectedBike();
  return (
    <>
      <MapCard center={position} accessibilityLabel="Map">
        <BikeMarker bike={bike} position={position} />
      </MapCard>
      <AppText variant="caption" color="textSecondary">
        Your bike's location on {formatDateTime(position.ts)}
      </AppText>
    </>
  );
}
