import type { Coordinates } from '@spokewatch/shared';

export type PhoneLocationResult =
  | { status: 'available'; location: Coordinates }
  | { status: 'denied' }
  /** The permission is granted, but location is switched off or no fix arrived in time. */
  | { status: 'unavailable' };

export interface PhoneGeolocation {
  /** Never rejects. Unless `mayPrompt` is true, a permission that was denied is not requested again. */
  getCurrentLocation(options: {
    mayPrompt: boolean;
  }): Promise<PhoneLocationResult>;
}
