// The app's only HTTP client.

import axios from 'axios';
import * as v from 'valibot';
import { REQUEST_TIMEOUT_MS } from '../config/timing';
import {
  convertToRequestError,
  isServerFailure,
  RequestError,
} from './requestError';

/** For a response whose body the caller does not use, such as a 204. */
export const IgnoredBodySchema = v.pipe(
  v.unknown(),
  v.transform((): void => undefined)
);

interface ApiRequest<Output> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  responseSchema: v.GenericSchema<unknown, Output>;
}

export interface ApiClient {
  /** Resolves to the validated response body. Rejects only with a RequestError. */
  sendRequest<Output>(request: ApiRequest<Output>): Promise<Output>;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  onUnauthorized(): void;
  onReachabilityChange(isServerReachable: boolean): void;
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
  onReachabilityChange,
}: ApiClientOptions): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function fetchBody<Output>(
    request: ApiRequest<Output>,
    token: string | null
  ): Promise<Output> {
    try {
      const response = await httpClient.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      });
      const body = v.parse(request.responseSchema, response.data);
      onReachabilityChange(true);
      return body;
    } catch (error) {
      const requestError = convertToRequestError(error);
      onReachabilityChange(!isServerFailure(requestError));
      // A 401 for an earlier session's token must not end the current session.
      if (
        requestError.code === 'unauthorized' &&
        token !== null &&
        token === getToken()
      ) {
        onUnauthorized();
      }
      throw requestError;
    }
  }

  return {
    async sendRequest(request) {
      const token = getToken();
      const body = await fetchBody(request, token);
      // Keeps one account's data out of the next account's cache.
      if (token !== getToken()) {
        throw new RequestError(
          'unauthorized',
          `The session ended during ${request.method} ${request.path}`
        );
      }
      return body;
    },
  };
}
