// A location on a small map, with a caption.

import type { Coordinates } from '@spokewatch/shared';
import type { ReactElement } from 'react';
import { AppText } from '../base/AppText';
import { MapCard } from '../map/MapCard';
import { LocationMarker } from './LocationMarker';

interface LocationPreviewProps {
  location: Coordinates;
  caption: string;
}

export function LocationPreview({
  location,
  caption,
}: LocationPreviewProps): ReactElement {
  return (
    <>
      <MapCard center={location} accessibilityLabel="Map">
        <LocationMarker location={location} label={caption} />
      </MapCard>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </>
  );
}
