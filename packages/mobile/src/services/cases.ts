import {
  type Case,
  CaseListSchema,
  CaseSchema,
  type CreateCaseRequest,
  type UpdateCaseRequest,
} from '@spokewatch/shared';
import type { ApiClient } from './apiClient';

export async function fetchCases(
  apiClient: ApiClient,
  bikeId: string
): Promise<Case[]> {
  const { items } = await apiClient.sendRequest({
    method: 'GET',
    path: '/cases',
    query: { bikeId },
    responseSchema: CaseListSchema,
  });
  return items;
}

export function submitCase(
  apiClient: ApiClient,
  body: CreateCaseRequest
): Promise<Case> {
  return apiClient.sendRequest({
    method: 'POST',
    path: '/cases',
    body,
    responseSchema: CaseSchema,
  });
}

export function updateCase(
  apiClient: ApiClient,
  caseId: string,
  body: UpdateCaseRequest
): Promise<Case> {
  return apiClient.sendRequest({
    method: 'PATCH',
    path: `/cases/${caseId}`,
    body,
    responseSchema: CaseSchema,
  });
}

export function withdrawCase(
  apiClient: ApiClient,
  caseId: string
): Promise<Case> {
  return apiClient.sendRequest({
    method: 'POST',
    path: `/cases/${caseId}/withdraw`,
    responseSchema: CaseSchema,
  });
}
