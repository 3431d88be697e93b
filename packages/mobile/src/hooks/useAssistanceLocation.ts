import type { Coordinates, Position } from '@spokewatch/shared';
import { useSelectedBike } from '../context/SelectedBikeContext';
import { useLatestPosition } from './useLatestPosition';
import { type PhoneLocationState, usePhoneLocation } from './usePhoneLocation';
import { usePickedLocation } from './usePickedLocation';

export interface AssistanceLocation {
  phoneLocation: PhoneLocationState;
  requestPhoneLocation(): void;
  /** The bike's last fix, once the phone's location is known to be missing. */
  fallbackPosition: Position | undefined;
  /** The phone's location, or else `fallbackPosition`. */
  defaultLocation: Coordinates | undefined;
  /** The location to send: the one picked on the map, or else `defaultLocation`. */
  location: Coordinates | undefined;
}

/** Requests the phone's location, and its permission, on mount. */
export function useAssistanceLocation(): AssistanceLocation {
  const { phoneLocation, requestPhoneLocation } = usePhoneLocation();
  const { pickedLocation } = usePickedLocation();
  const bikePosition = useLatestPosition(useSelectedBike().id).data?.position;

  const { status } = phoneLocation;
  const needsFallback = status === 'denied' || status === 'unavailable';
  const fallbackPosition =
    needsFallback && bikePosition ? bikePosition : undefined;
  const defaultLocation =
    status === 'available' ? phoneLocation.location : fallbackPosition;

  return {
    phoneLocation,
    requestPhoneLocation,
    fallbackPosition,
    defaultLocation,
    location: pickedLocation ?? defaultLocation,
  };
}
