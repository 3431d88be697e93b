import type { Alert, AlertPage } from '@spokewatch/shared';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppServices } from '../context/AppServicesContext';
import {
  fetchAlertPage,
  markAlertRead,
  markAllAlertsRead,
} from '../services/alerts';
import { useIsOffline } from './useIsOffline';

/** The prefix of the inbox's key and the unread count's. */
export const ALERTS_QUERY_KEY = ['alerts'];
const INBOX_QUERY_KEY = [...ALERTS_QUERY_KEY, 'inbox'];
const UNREAD_COUNT_QUERY_KEY = [...ALERTS_QUERY_KEY, 'unreadCount'];

export function useAlertInbox(): UseInfiniteQueryResult<
  InfiniteData<AlertPage>
> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();

  // A refetch requests every cached page, so only the first is kept after the screen closes.
  useEffect(
    () => () => {
      queryClient.setQueryData<InfiniteData<AlertPage>>(
        INBOX_QUERY_KEY,
        inbox =>
          inbox && {
            pages: inbox.pages.slice(0, 1),
            pageParams: inbox.pageParams.slice(0, 1),
          }
      );
    },
    [queryClient]
  );

  return useInfiniteQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      fetchAlertPage(apiClient, { cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
}

export function useUnreadAlertCount(): number {
  const { apiClient } = useAppServices();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: async () =>
      (await fetchAlertPage(apiClient, { limit: 1 })).unreadCount,
  });
  return unreadCount;
}

/** Marks `alert` as read when the caller mounts, or as soon as the phone is online again. */
export function useMarkAlertRead({ id, read }: Alert): void {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { mutate } = useMutation({
    mutationFn: (alertId: string) => markAlertRead(apiClient, alertId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });

  useEffect(() => {
    if (!read && !isOffline) {
      mutate(id);
    }
  }, [id, read, isOffline, mutate]);
}

/** The mutation's variable is the id of the newest alert on the screen. */
export function useMarkAllAlertsRead(): UseMutationResult<void, Error, string> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: newestAlertId => markAllAlertsRead(apiClient, newestAlertId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}
