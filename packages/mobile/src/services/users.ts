import {
  type UpdateUserRequest,
  type User,
  UserSchema,
} from '@spokewatch/shared';
import type { ApiClient } from './apiClient';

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
