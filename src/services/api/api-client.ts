import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, convertAxiosError } from './api-error';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  PathParamsOf,
  QueryOf,
  RequestBodyOf,
  ResponseBodyOf,
} from './api-types';
import type { ServerConnection } from './server-connection';

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestOptions<Op> extends Pick<
  AxiosRequestConfig,
  'responseType' | 'signal' | 'timeout'
> {
  pathParams?: PathParamsOf<Op>;
  query?: QueryOf<Op>;
  body?: RequestBodyOf<Op>;
  accessToken?: string;
}

/** Calls the server and resolves to the response's body. Rejects with an `ApiError`. */
export type SendRequest = <Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  options?: RequestOptions<Operation<Method, Path>>,
) => Promise<ResponseBodyOf<Operation<Method, Path>>>;

export interface ApiClient {
  request: SendRequest;
}

export function createApiClient({ baseUrl, httpAdapter }: ServerConnection): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  http.interceptors.response.use(
    (response) => {
      // Axios leaves a body that is not JSON as text: a Wi-Fi login page, or a truncated reply.
      if (response.status !== 204 && typeof response.data === 'string') {
        throw new ApiError('server', { status: response.status });
      }
      return response;
    },
    (error: unknown) => {
      throw axios.isAxiosError<undefined>(error) ? convertAxiosError(error) : error;
    },
  );

  return {
    async request(method, path, { pathParams, query, body, accessToken, ...config } = {}) {
      const response = await http.request<ResponseBodyOf<Operation<typeof method, typeof path>>>({
        ...config,
        method,
        url: fillPath(path, pathParams ?? {}),
        params: query,
        data: body,
        headers: accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` },
      });
      return response.data;
    },
  };
}

function fillPath(template: string, pathParams: object): string {
  let path = template;
  for (const [name, value] of Object.entries(pathParams)) {
    path = path.replace(`{${name}}`, encodeURIComponent(String(value)));
  }
  return path;
}
