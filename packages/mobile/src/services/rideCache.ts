// The cached queries that contain rides, and the changes that apply across them.

import type { Page, Ride } from '@spokewatch/shared';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export const RIDE_LIST_QUERY_KEY = ['rideList'];
export const LAST_RIDE_QUERY_KEY = ['lastRide'];
export const RIDE_QUERY_KEY = ['ride'];
export const STATISTICS_QUERY_KEY = ['statistics'];

const MAX_RETAINED_PAGE_COUNT = 3;

export type RidePages = InfiniteData<Page<Ride>>;

/** Returns the ride without its track, if a list or a last-ride query has it. */
export function findCachedRide(
  queryClient: QueryClient,
  rideId: string
): Ride | undefined {
  const listedRides = queryClient
    .getQueriesData<RidePages>({ queryKey: RIDE_LIST_QUERY_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items);
  const lastRides = queryClient
    .getQueriesData<Ride | null>({ queryKey: LAST_RIDE_QUERY_KEY })
    .flatMap(([, ride]) => ride ?? []);
  return [...listedRides, ...lastRides].find(ride => ride.id === rideId);
}

/** Edits the cache instead of only refetching, so that the ride stays absent if the phone goes offline. */
export function removeCachedRide(
  queryClient: QueryClient,
  rideId: string
): void {
  queryClient.setQueriesData<RidePages>(
    { queryKey: RIDE_LIST_QUERY_KEY },
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.filter(ride => ride.id !== rideId),
        })),
      }
  );
  for (const queryKey of [LAST_RIDE_QUERY_KEY, [...RIDE_QUERY_KEY, rideId]]) {
    queryClient.setQueriesData<Ride | null>({ queryKey }, ride =>
      ride?.id === rideId ? null : ride
    );
  }
  // Also cancels a refetch that started before the deletion, whose response may contain the ride.
  void queryClient.invalidateQueries({ queryKey: RIDE_LIST_QUERY_KEY });
  void queryClient.resetQueries({ queryKey: STATISTICS_QUERY_KEY });
}

/** A list refetches its cached pages one by one, so a long list would delay the next visit's new rides. */
export function truncateCachedRideLists(queryClient: QueryClient): void {
  queryClient.setQueriesData<RidePages>(
    { queryKey: RIDE_LIST_QUERY_KEY },
    list =>
      list && list.pages.length > MAX_RETAINED_PAGE_COUNT
        ? {
            pages: list.pages.slice(0, MAX_RETAINED_PAGE_COUNT),
            pageParams: list.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
          }
        : undefined
  );
}
