import type { Dealer } from '@spokewatch/shared';
import { Platform } from 'react-native';

/** Returns a link to Apple Maps on iOS, and to the owner's choice of map app on Android. */
export function createDirectionsUrl({ lat, lon, name }: Dealer): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${coordinates}`;
  }
  // Parentheses delimit the label, so it must not contain any.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:0,0?q=${coordinates}(${label})`;
}

export function createCallUrl(phone: string): string {
  // In `+31 (0)30 …` the 0 is dialled only without the country code.
  const dialledText = phone.replace(/(\d\W*)\(0\)/, '$1');
  return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}
