import {
  type UpdateUserRequest,
  type User,
  UserSchema,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';

export function fetchUser(apiClient: ApiClient): Promise<User> {
  return apiClient.sendRequest({
    method: 'GET',
    path: '/me',
    responseSchema: UserSchema,
  });
}

export function updateUser(
  apiClient: ApiClient,
  body: UpdateUserRequest
): Promise<User> {
  return apiClient.sendRequest({
    method: 'PATCH',
    path: '/me',
    body,
    responseSchema: UserSchema,
  });
}

export function deleteAccount(apiClient: ApiClient): Promise<void> {
  return apiClient.sendRequest({
    method: 'DELETE',
    path: '/me',
    responseSchema: IgnoredBodySchema,
  });
}
