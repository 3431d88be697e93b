import {
  type Plan,
  type Policy,
  type QuoteRequest,
  SECOND_MS,
} from '@spokewatch/shared';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { POLL_INTERVAL_MS } from '../config/timing';
import { useAppDependencies } from '../context/AppDependenciesContext';
import { useAppServices } from '../context/AppServicesContext';
import {
  fetchPlans,
  fetchPolicies,
  fetchPolicy,
  payPolicy,
  requestQuote,
} from '../services/policies';

const PAYMENT_POLL_INTERVAL_MS = 3 * SECOND_MS;

export const POLICIES_QUERY_KEY = ['policies'];

function getPolicyQueryKey(policyId: string): QueryKey {
  return ['policy', policyId];
}

function hasPendingPayment(policy: Policy | undefined): boolean {
  return policy?.paymentStatus === 'pending';
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => fetchPlans(apiClient),
  });
}

/** Latest first. */
export function useBikePolicies(bikeId: string): UseQueryResult<Policy[]> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: POLICIES_QUERY_KEY,
    queryFn: () => fetchPolicies(apiClient),
    select: policies => policies.filter(policy => policy.bikeId === bikeId),
    refetchInterval: ({ state }) =>
      state.data?.some(hasPendingPayment) ? POLL_INTERVAL_MS : false,
  });
}

/** Follows the policy's payment: on each return to the foreground, and by polling while it is unsettled. */
export function usePolicy(policyId: string): UseQueryResult<Policy> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const policyQuery = useQuery({
    queryKey: getPolicyQueryKey(policyId),
    queryFn: () => fetchPolicy(apiClient, policyId),
    refetchInterval: ({ state }) =>
      hasPendingPayment(state.data) ? PAYMENT_POLL_INTERVAL_MS : false,
  });

  // An upgrade or a renewal changes the bike's other policies too.
  const { status, paymentStatus } = policyQuery.data ?? {};
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: POLICIES_QUERY_KEY });
  }, [queryClient, status, paymentStatus]);

  return policyQuery;
}

export function useRequestQuote(): UseMutationResult<
  Policy,
  Error,
  QuoteRequest
> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => requestQuote(apiClient, request),
    onSuccess(policy) {
      queryClient.setQueryData(getPolicyQueryKey(policy.id), policy);
    },
    // Also after an error: a 409 means that the cached policies are out of date.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: POLICIES_QUERY_KEY }),
  });
}

/** Starts or resumes the payment, and opens the card processor's page in the browser. */
export function usePayPolicy(
  policyId: string
): UseMutationResult<void, Error, void> {
  const { apiClient } = useAppServices();
  const { systemUi } = useAppDependencies();
  const queryClient = useQueryClient();
  const queryKey = getPolicyQueryKey(policyId);
  return useMutation({
    async mutationFn() {
      const { policy, checkoutUrl } = await payPolicy(apiClient, policyId);
      queryClient.setQueryData(queryKey, policy);
      if (checkoutUrl !== null) {
        await systemUi.openUrl(checkoutUrl);
      }
    },
    // Also after an error: a request that timed out may have started the payment.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
