import type { AlertPref, AlertPrefRequest } from '@spokewatch/shared';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '../config/timing';
import { useAppServices } from '../context/AppServicesContext';
import {
  fetchAlertPref,
  saveAlertPref,
  setMovedAlertSuppression,
} from '../services/alerts';

export type AlertToggleName = keyof AlertPrefRequest;

interface AlertSettings {
  query: UseQueryResult<AlertPref>;
  /** Includes a change that is still being saved. Undefined until the query has data. */
  toggles: AlertPrefRequest | undefined;
  setToggle(name: AlertToggleName, isEnabled: boolean): void;
  /** Starts or ends "It's me". */
  setSuppression(isSuppressed: boolean): void;
  isSavingSuppression: boolean;
  saveError: Error | null;
}

export function useAlertSettings(bikeId: string): AlertSettings {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['alertPref', bikeId],
    queryFn: () => fetchAlertPref(apiClient, bikeId),
    // The server ends a suppression when a ride starts.
    refetchInterval: ({ state }) =>
      state.data?.movedAlertSuppressedUntil ? POLL_INTERVAL_MS : false,
  });

  const mutationOptions = {
    // Mutations in one scope run in order, so the last change is the one that is stored.
    scope: { id: 'alertPref' },
    async onSuccess(alertPref: AlertPref): Promise<void> {
      const queryKey = ['alertPref', alertPref.bikeId];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, alertPref);
    },
  };
  const toggleMutation = useMutation({
    ...mutationOptions,
    mutationFn: (alertPref: AlertPref) =>
      saveAlertPref(apiClient, alertPref.bikeId, alertPref),
  });
  const suppressionMutation = useMutation({
    ...mutationOptions,
    mutationFn: (isSuppressed: boolean) =>
      setMovedAlertSuppression(apiClient, bikeId, isSuppressed),
  });

  const toggles =
    toggleMutation.isPending && toggleMutation.variables.bikeId === bikeId
      ? toggleMutation.variables
      : query.data;
  return {
    query,
    toggles,
    setToggle(name, isEnabled) {
      if (toggles) {
        toggleMutation.mutate({ ...toggles, [name]: isEnabled });
      }
    },
    setSuppression: suppressionMutation.mutate,
    isSavingSuppression: suppressionMutation.isPending,
    saveError: toggleMutation.error ?? suppressionMutation.error,
  };
}
