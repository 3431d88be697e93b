import {
  type SignInRequest,
  type SignInResponse,
  SignInResponseSchema,
  type SignOutRequest,
} from '@spokewatch/shared';
import { type ApiClient, IgnoredBodySchema } from './apiClient';

export function requestPasscode(
  apiClient: ApiClient,
  email: string
): Promise<void> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/auth/request-code',
    body: { email },
    responseSchema: IgnoredBodySchema,
  });
}

export function verifyPasscode(
  apiClient: ApiClient,
  body: SignInRequest
): Promise<SignInResponse> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/auth/verify',
    body,
    responseSchema: SignInResponseSchema,
  });
}

export function revokeSession(
  apiClient: ApiClient,
  body: SignOutRequest
): Promise<void> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/auth/sign-out',
    body,
    responseSchema: IgnoredBodySchema,
  });
}
