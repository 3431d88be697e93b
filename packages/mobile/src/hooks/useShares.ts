import type {
  CreatedShare,
  LocationShare,
  ShareDurationHours,
} from '@spokewatch/shared';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../config/timing';
import { useAppServices } from '../context/AppServicesContext';
import { createShare, fetchShares, revokeShare } from '../services/shares';

const CREATE_SHARE_MUTATION_KEY = ['createShare'];

function getSharesQueryKey(bikeId: string): QueryKey {
  return ['shares', bikeId];
}

/** Polls, so that a share leaves the list when it expires by the server's clock. */
export function useShares(bikeId: string): UseQueryResult<LocationShare[]> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: getSharesQueryKey(bikeId),
    queryFn: () => fetchShares(apiClient, bikeId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useCreateShare(
  bikeId: string
): UseMutationResult<CreatedShare, Error, ShareDurationHours> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const queryKey = getSharesQueryKey(bikeId);
  return useMutation({
    mutationKey: CREATE_SHARE_MUTATION_KEY,
    mutationFn: durationHours =>
      createShare(apiClient, { bikeId, durationHours }),
    // Keeps the result for useShareUrl until the app closes or the owner signs out.
    gcTime: Infinity,
    // Queries are persisted and mutations are not, so `token` and `url` stay out of the query.
    onSuccess({ token, url, ...share }) {
      queryClient.setQueryData<LocationShare[]>(queryKey, (shares = []) => [
        share,
        ...shares.filter(({ id }) => id !== share.id),
      ]);
    },
    // Also after an error: a request that timed out may have created the share.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

/** Returns the URL of a share that was created since the app started. The server cannot return it again. */
export function useShareUrl(shareId: string): string | undefined {
  const createdShares = useMutationState({
    filters: { mutationKey: CREATE_SHARE_MUTATION_KEY, status: 'success' },
    select: mutation => mutation.state.data as CreatedShare,
  });
  return createdShares.find(share => share.id === shareId)?.url;
}

export function useRevokeShare(
  share: LocationShare
): UseMutationResult<void, Error, void> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const queryKey = getSharesQueryKey(share.bikeId);
  return useMutation({
    mutationFn: () => revokeShare(apiClient, share.id),
    onSuccess() {
      queryClient.setQueryData<LocationShare[]>(queryKey, shares =>
        shares?.filter(({ id }) => id !== share.id)
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
