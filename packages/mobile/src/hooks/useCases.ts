import { useIsFocused } from '@react-navigation/native';
import type {
  Case,
  CreateCaseRequest,
  UpdateCaseRequest,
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
import { useAppServices } from '../context/AppServicesContext';
import type { ApiClient } from '../services/apiClient';
import {
  fetchCases,
  submitCase,
  updateCase,
  withdrawCase,
} from '../services/cases';
import { hasErrorCode } from '../services/requestError';
import { BIKES_QUERY_KEY } from './useBikes';
import { POLICIES_QUERY_KEY } from './usePolicies';

const CASES_QUERY_KEY = ['cases'];

function getCasesQueryKey(bikeId: string): QueryKey {
  return [...CASES_QUERY_KEY, bikeId];
}

/** Newest first. Polls while the screen is visible in the foreground. */
export function useCases(bikeId: string): UseQueryResult<Case[]> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const casesQuery = useQuery({
    queryKey: getCasesQueryKey(bikeId),
    queryFn: () => fetchCases(apiClient, bikeId),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });

  // A new stolen case, and each outcome, changes the bike's state.
  const stolenCase = casesQuery.data?.find(({ kind }) => kind === 'stolen');
  useEffect(() => {
    if (stolenCase?.id !== undefined) {
      void queryClient.invalidateQueries({ queryKey: BIKES_QUERY_KEY });
    }
  }, [queryClient, stolenCase?.id, stolenCase?.outcome]);

  return casesQuery;
}

function upsertCase(cases: Case[], savedCase: Case): Case[] {
  return cases.some(({ id }) => id === savedCase.id)
    ? cases.map(bikeCase =>
        bikeCase.id === savedCase.id ? savedCase : bikeCase
      )
    : [savedCase, ...cases];
}

function useCaseMutation<Variables>(
  sendRequest: (apiClient: ApiClient, variables: Variables) => Promise<Case>
): UseMutationResult<Case, Error, Variables> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(apiClient, variables),
    onSuccess(savedCase) {
      queryClient.setQueryData<Case[]>(
        getCasesQueryKey(savedCase.bikeId),
        (cases = []) => upsertCase(cases, savedCase)
      );
    },
    onError(error) {
      if (hasErrorCode(error, 'insurance_required')) {
        void queryClient.invalidateQueries({ queryKey: POLICIES_QUERY_KEY });
      }
    },
    // Also after an error: a request that timed out may have taken effect.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: CASES_QUERY_KEY }),
  });
}

export function useSubmitCase(): UseMutationResult<
  Case,
  Error,
  CreateCaseRequest
> {
  return useCaseMutation(submitCase);
}

export function useUpdateCase(
  caseId: string
): UseMutationResult<Case, Error, UpdateCaseRequest> {
  return useCaseMutation((apiClient, changes) =>
    updateCase(apiClient, caseId, changes)
  );
}

export function useWithdrawCase(): UseMutationResult<Case, Error, string> {
  return useCaseMutation(withdrawCase);
}
