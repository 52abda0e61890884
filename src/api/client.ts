import { isAxiosError } from 'axios';

import { AppError } from '@/inspection/AppError';

import { createClient, type Client } from './generated/client';
import type { ErrorResponse } from './generated/types.gen';

const REQUEST_TIMEOUT_MS = 30_000;

/** The server answered with an error status. */
export class ApiError extends AppError {
  constructor(
    readonly status: number,
    body: unknown,
  ) {
    // A proxy's error page has no `reason`.
    const { reason, message } = Object(body) as Partial<ErrorResponse>;
    super(reason ?? 'service_unavailable', `Request failed with status=${status}: ${message ?? 'no message'}`);
    this.name = 'ApiError';
  }
}

/** Whether the server itself refused the request, so that repeating it cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.reason !== 'service_unavailable' &&
    [400, 404, 409, 413, 422].includes(error.status)
  );
}

export function createOfflineError(cause: unknown): AppError {
  return new AppError('offline', 'The request got no response.', { cause });
}

export interface Credentials {
  token: string;
  /** Aborts every request of this client. */
  signal: AbortSignal;
  onUnauthorized(): void;
}

export function getAuthorizationHeader({ token }: Credentials): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Creates the client for the generated operations. They reject with an `ApiError`, or an `offline` `AppError`. */
export function createApiClient(apiUrl: string, credentials?: Credentials): Client {
  const client = createClient({
    baseURL: apiUrl,
    headers: credentials && getAuthorizationHeader(credentials),
    signal: credentials?.signal,
    throwOnError: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw createOfflineError(error);
    if (error.response.status === 401) credentials?.onUnauthorized();
    throw new ApiError(error.response.status, error.response.data);
  });
  return client;
}
