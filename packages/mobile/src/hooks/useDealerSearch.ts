import type { Coordinates, Dealer } from '@spokewatch/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  type DealerResult,
  sortDealersByDistance,
} from '../helpers/dealerResults';
import { useDealers } from './useDealers';
import { useDebouncedValue } from './useDebouncedValue';
import { type PhoneLocationState, usePhoneLocation } from './usePhoneLocation';

const SEARCH_DEBOUNCE_MS = 250;

export interface DealerSearch {
  query: UseQueryResult<Dealer[]>;
  /** `selectedDealer` first, then the rest by distance or else by town. Undefined while the dealers or the location load. */
  dealers: DealerResult[] | undefined;
  selectedDealer: DealerResult | undefined;
  setSelectedDealerId(dealerId: string | null): void;
  /** The phone's location. It is never sent to the server. */
  origin: Coordinates | undefined;
  locationStatus: PhoneLocationState['status'];
  requestPhoneLocation(): Promise<void>;
  /** The town by which `dealers` is filtered, or empty. It follows `townText` after a pause in typing. */
  searchedTown: string;
  townText: string;
  changeTownText(text: string): void;
}

/** Finds dealers by the phone's location or, without one, by a typed town. */
export function useDealerSearch(): DealerSearch {
  const { phoneLocation, requestPhoneLocation } = usePhoneLocation();
  const origin =
    phoneLocation.status === 'available' ? phoneLocation.location : undefined;
  const [townText, setTownText] = useState('');
  const [selectedDealerId, setSelectedDealerId] = useState<string | null>(null);
  const debouncedTown = useDebouncedValue(townText.trim(), SEARCH_DEBOUNCE_MS);
  const searchedTown = origin ? '' : debouncedTown;
  const query = useDealers(searchedTown);

  const sortedDealers = useMemo(
    () =>
      query.data && origin
        ? sortDealersByDistance(query.data, origin)
        : query.data,
    [query.data, origin]
  );
  const selectedDealer = sortedDealers?.find(
    ({ id }) => id === selectedDealerId
  );
  // A collapsed sheet does not scroll, so only its first dealer is sure to be visible.
  const dealers = useMemo(
    () =>
      sortedDealers && selectedDealer
        ? [
            selectedDealer,
            ...sortedDealers.filter(dealer => dealer !== selectedDealer),
          ]
        : sortedDealers,
    [sortedDealers, selectedDealer]
  );

  return {
    query,
    dealers: phoneLocation.status === 'pending' ? undefined : dealers,
    selectedDealer,
    setSelectedDealerId,
    origin,
    locationStatus: phoneLocation.status,
    requestPhoneLocation,
    searchedTown,
    townText,
    changeTownText(text) {
      setTownText(text);
      setSelectedDealerId(null);
    },
  };
}
