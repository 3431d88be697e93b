import type { Geofence, GeofenceRequest } from '@spokewatch/shared';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAppServices } from '../context/AppServicesContext';
import {
  createGeofence,
  deleteGeofence,
  fetchGeofences,
  updateGeofence,
} from '../services/geofences';

export function getGeofencesQueryKey(bikeId: string): QueryKey {
  return ['geofences', bikeId];
}

export function useGeofences(bikeId: string): UseQueryResult<Geofence[]> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: getGeofencesQueryKey(bikeId),
    queryFn: () => fetchGeofences(apiClient, bikeId),
  });
}

function upsertGeofence(
  geofences: Geofence[],
  savedGeofence: Geofence
): Geofence[] {
  return geofences.some(({ id }) => id === savedGeofence.id)
    ? geofences.map(geofence =>
        geofence.id === savedGeofence.id ? savedGeofence : geofence
      )
    : [...geofences, savedGeofence];
}

/** Creates a geofence if `geofenceId` is undefined. */
export function useSaveGeofence(
  bikeId: string,
  geofenceId: string | undefined
): UseMutationResult<Geofence, Error, GeofenceRequest> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const queryKey = getGeofencesQueryKey(bikeId);
  return useMutation({
    mutationFn: request =>
      geofenceId === undefined
        ? createGeofence(apiClient, bikeId, request)
        : updateGeofence(apiClient, geofenceId, request),
    onSuccess: geofence =>
      queryClient.setQueryData<Geofence[]>(queryKey, (geofences = []) =>
        upsertGeofence(geofences, geofence)
      ),
    // Also after an error: a request that timed out may have been applied.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

/** The mutation's variable is the geofence's id. */
export function useDeleteGeofence(
  bikeId: string
): UseMutationResult<void, Error, string> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const queryKey = getGeofencesQueryKey(bikeId);
  return useMutation({
    mutationFn: geofenceId => deleteGeofence(apiClient, geofenceId),
    onSuccess: (_body, geofenceId) =>
      queryClient.setQueryData<Geofence[]>(queryKey, geofences =>
        geofences?.filter(({ id }) => id !== geofenceId)
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
