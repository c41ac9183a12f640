import type { AxiosError } from 'axios';

import { parseJson } from '@/utils/parse-json';
import { MS_PER_SECOND } from '@/utils/time-units';

import type { ApiSchemas } from './api-types';

type ErrorBody = Partial<ApiSchemas['ErrorBody']> | null | undefined;

/** Request Timeout and Too Many Requests. */
const TEMPORARY_STATUSES = new Set<unknown>([408, 429]);

/**
 * - `offline`: no reply arrived, which includes a timeout. The server may have acted on the request.
 * - `unauthorized`: the rider is not signed in, or the server refused the token.
 * - `refused`: any other 4xx status.
 * - `server`: a 5xx status, or a reply that is not the API's.
 */
type ApiErrorKind = 'offline' | 'unauthorized' | 'refused' | 'server';

interface ApiErrorDetails {
  status?: number;
  code?: ApiSchemas['ErrorCode'];
  retryAfterMs?: number;
}

/** A failed API call. It holds no request or response, so it cannot leak a token or a record. */
export class ApiError extends Error {
  readonly status: number | undefined;
  readonly code: ApiSchemas['ErrorCode'] | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly kind: ApiErrorKind,
    { status, code, retryAfterMs }: ApiErrorDetails = {},
  ) {
    super(`The API call failed: kind ${kind}, status ${status ?? 'none'}, code ${code ?? 'none'}.`);
    // A crash report keeps only an error's name.
    this.name = `ApiError(${status ?? kind})`;
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

/** Whether the server refused the request itself, so that waiting and repeating it cannot help. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return isApiError(error, 'refused') && !TEMPORARY_STATUSES.has(error.status);
}

export function convertAxiosError({ response }: AxiosError<ErrorBody | ArrayBuffer>): ApiError {
  // React Native reports a connection that failed midway as a response with status 0.
  if (!response?.status) return new ApiError('offline');
  const { status, headers } = response;
  // A request for a file also receives its error as bytes.
  const data =
    response.data instanceof ArrayBuffer
      ? (parseJson(new TextDecoder().decode(response.data)) as ErrorBody)
      : response.data;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(getErrorKind(status, data?.code), {
    status,
    code: data?.code,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * MS_PER_SECOND : undefined,
  });
}

function getErrorKind(status: number, code: string | undefined): ApiErrorKind {
  // A 401 without the API's code comes from a proxy, and says nothing about the rider's token.
  if (status === 401) return code === 'unauthorized' ? 'unauthorized' : 'server';
  return status >= 400 && status < 500 ? 'refused' : 'server';
}
