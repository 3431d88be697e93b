import {
  type PaymentResponse,
  PaymentResponseSchema,
  type Plan,
  PlanListSchema,
  type Policy,
  PolicyListSchema,
  PolicySchema,
  type QuoteRequest,
} from '@spokewatch/shared';
import type { ApiClient } from './apiClient';

/** `policyId` can come from a deep link, so it is encoded. */
function getPolicyPath(policyId: string): string {
  return `/policies/${encodeURIComponent(policyId)}`;
}

export async function fetchPlans(apiClient: ApiClient): Promise<Plan[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: '/plans',
    responseSchema: PlanListSchema,
  });
  return items;
}

export async function fetchPolicies(apiClient: ApiClient): Promise<Policy[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: '/policies',
    responseSchema: PolicyListSchema,
  });
  return items;
}

export function fetchPolicy(
  apiClient: ApiClient,
  policyId: string
): Promise<Policy> {
  return apiClient.sendRequest({
    method: 'GET',
    path: getPolicyPath(policyId),
    responseSchema: PolicySchema,
  });
}

export function requestQuote(
  apiClient: ApiClient,
  body: QuoteRequest
): Promise<Policy> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/policies/quote',
    body,
    responseSchema: PolicySchema,
  });
}

export function payPolicy(
  apiClient: ApiClient,
  policyId: string
): Promise<PaymentResponse> {
  return apiClient.sendRequest({
    method: 'POST',
    path: `${getPolicyPath(policyId)}/pay`,
    responseSchema: PaymentResponseSchema,
  });
}
