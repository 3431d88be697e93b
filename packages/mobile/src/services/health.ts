import * as v from 'valibot';
import type { ApiClient } from './apiClient';

// A captive portal also answers 200, so the body is validated.
const HealthSchema = v.object({ status: v.literal('ok') });

export async function isServerHealthy(apiClient: ApiClient): Promise<boolean> {
  try {
    await apiClient.sendRequest({
      method: 'GET',
      path: '/health',
      responseSchema: HealthSchema,
    });
    return true;
  } catch {
    return false;
  }
}
