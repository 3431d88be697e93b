// Where an alert happened.

import type { TrackerEvent } from '@spokewatch/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import { createRegionAround } from '../../helpers/mapRegions';
import { StateMessage } from '../base/StateMessage';
import { MarkerSymbol } from '../map/MarkerSymbol';
import { APPEARANCE_BY_EVENT_TYPE } from './alertAppearance';

interface AlertMapProps {
  event: TrackerEvent;
  /** Further map overlays. */
  children: ReactNode;
}

export function AlertMap({
  event: { id, type, lat, lon },
  children,
}: AlertMapProps): ReactElement {
  const { MapView, MapMarker } = useAppDependencies().map;
  const { icon, tone } = APPEARANCE_BY_EVENT_TYPE[type];

  if (lat === null || lon === null) {
    return (
      <StateMessage
        icon={MapPinOff}
        tone="neutral"
        title="No location"
        message="Your bike hadn't found its position yet when this happened."
      />
    );
  }
  return (
    // The key resets the region when another notification replaces the screen's alert.
    <MapView
      key={id}
      accessibilityLabel="Map of the alert"
      initialRegion={createRegionAround({ lat, lon })}
    >
      {children}
      <MapMarker location={{ lat, lon }} accessibilityLabel="Where it happened">
        <MarkerSymbol
          icon={icon}
          color={tone === 'danger' ? 'danger' : 'accent'}
        />
      </MapMarker>
    </MapView>
  );
}
