import { type AxiosAdapter, type AxiosInstance, type AxiosResponse, create as createAxios } from 'axios';
import { z } from 'zod';

import { MS_PER_SECOND } from '@/constants/time';

import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 15 * MS_PER_SECOND;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** Its requests reject only with `ApiError` or `NetworkError`. */
export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  /** A client has one token for its lifetime, so a request can never be sent as another user. */
  token?: string;
  onUnauthorized?: () => void;
  onServerTime?: (epochMs: number, requestDurationMs: number) => void;
}

export function createApiClient({
  baseUrl,
  adapter,
  token,
  onUnauthorized,
  onServerTime,
}: ApiClientOptions): ApiClient {
  const client = createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
  });

  const startTimesByRequest = new WeakMap<AxiosResponse['config'], number>();

  function reportServerTime({ config, headers }: AxiosResponse): void {
    const serverTime = Date.parse(headers.date);
    const startTime = startTimesByRequest.get(config);
    if (startTime && !Number.isNaN(serverTime)) onServerTime?.(serverTime, Date.now() - startTime);
  }

  function checkResponse(response: AxiosResponse): AxiosResponse {
    if (isApiSuccess(response)) {
      reportServerTime(response);
      return response;
    }
    const { data: errorBody } = errorBodySchema.safeParse(response.data);
    if (!errorBody) throw new NetworkError(`Response with status ${response.status} is not from the API`);
    if (response.status === 401) onUnauthorized?.();
    throw new ApiError(response.status, errorBody);
  }

  client.interceptors.request.use((config) => {
    startTimesByRequest.set(config, Date.now());
    return config;
  });
  // An AxiosError holds the request's headers and body, so only its message is passed on.
  client.interceptors.response.use(checkResponse, (error: Error) =>
    Promise.reject(new NetworkError(error.message)),
  );
  return client;
}

/** A captive portal responds with status 200 and HTML, which axios leaves as a string. */
function isApiSuccess({ status, data }: AxiosResponse): boolean {
  return status === 204 || (status >= 200 && status < 300 && typeof data === 'object' && data !== null);
}
