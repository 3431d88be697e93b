import {
  calculateDistanceM,
  type Coordinates,
  type Dealer,
} from '@spokewatch/shared';

export interface DealerResult extends Dealer {
  /** The distance from the phone. Undefined while its location is unknown. */
  distanceM?: number;
}

export function sortDealersByDistance(
  dealers: Dealer[],
  origin: Coordinates
): DealerResult[] {
  return dealers
    .map(dealer => ({
      ...dealer,
      distanceM: calculateDistanceM(origin, dealer),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns each town once, ignoring letter case, in the order of `dealers`. */
export function listDealerTowns(dealers: Dealer[]): string[] {
  const townByKey = new Map(
    dealers.map(({ city }) => [city.toLowerCase(), city])
  );
  return [...townByKey.values()];
}

/** `opensAt` is free text. A time on its own, such as `09:00`, gets a label. */
export function formatOpeningHours({ opensAt }: Dealer): string {
  return /^[\d:.]+( ?[ap]m)?$/i.test(opensAt) ? `Opens at ${opensAt}` : opensAt;
}
