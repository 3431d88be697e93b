import type { UpdateUserRequest, User } from '@spokewatch/shared';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAppServices } from '../context/AppServicesContext';
import { deleteAccount, fetchUser, updateUser } from '../services/users';

const USER_QUERY_KEY = ['user'];

export function useUser(): UseQueryResult<User> {
  const { apiClient } = useAppServices();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: () => fetchUser(apiClient),
  });
}

export function useUpdateUser(): UseMutationResult<
  User,
  Error,
  UpdateUserRequest
> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updateUser(apiClient, changes),
    onSuccess: user => queryClient.setQueryData(USER_QUERY_KEY, user),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { apiClient, sessionService } = useAppServices();
  return useMutation({
    mutationFn: () => deleteAccount(apiClient),
    onSuccess: sessionService.endSession,
  });
}
