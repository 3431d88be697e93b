// The location of a new case, which the owner can replace with one picked on the map.

import type { Coordinates } from '@spokewatch/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { usePickedLocation } from '../../hooks/usePickedLocation';
import { ListRow } from '../base/ListRow';
import { RowGroup } from '../base/RowGroup';
import { Section } from '../base/Section';
import { LocationPreview } from './LocationPreview';

interface LocationSectionProps {
  title: string;
  defaultLocation: Coordinates | undefined;
  /** The title of the row that restores `defaultLocation`. */
  resetLabel: string;
  /** Shows `defaultLocation`, or why there is none. */
  children: ReactNode;
}

export function LocationSection({
  title,
  defaultLocation,
  resetLabel,
  children,
}: LocationSectionProps): ReactElement {
  const { pickedLocation, openLocationPicker, clearPickedLocation } =
    usePickedLocation();
  const location = pickedLocation ?? defaultLocation;
  return (
    <Section title={title}>
      {pickedLocation ? (
        <LocationPreview
          location={pickedLocation}
          caption="The place you chose"
        />
      ) : (
        children
      )}
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={location ? 'Choose another place' : 'Choose on the map'}
          onPress={() => openLocationPicker(location)}
        />
        {pickedLocation && defaultLocation && (
          <ListRow
            icon={LocateFixed}
            title={resetLabel}
            hasChevron={false}
            onPress={clearPickedLocation}
          />
        )}
      </RowGroup>
    </Section>
  );
}
