import type {
  ApiPath,
  ApiSchemas,
  HttpMethod,
  Operation,
  PathParamsOf,
  QueryOf,
  RequestBodyOf,
  ResponseBodyOf,
} from '@/services/api/api-types';

export interface FakeRequest<Body = unknown, Query = unknown, PathParams = unknown> {
  body: Body;
  query: Query;
  pathParams: PathParams;
  accessToken: string | undefined;
}

export interface FakeRoute {
  method: HttpMethod;
  path: string;
  /** Returns the response's body, or undefined for 204. Throws a `FakeHttpError` to refuse. */
  handle: (request: FakeRequest) => unknown;
}

type RouteHandler<Op> = (
  request: FakeRequest<RequestBodyOf<Op>, QueryOf<Op>, PathParamsOf<Op>>,
) => ResponseBodyOf<Op> extends undefined ? unknown : ResponseBodyOf<Op>;

/** Checks `handle` against the types that are generated from the server's OpenAPI file. */
export function defineRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handle: RouteHandler<Operation<Method, Path>>,
): FakeRoute {
  return { method, path, handle: handle as FakeRoute['handle'] };
}

export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas['ErrorCode'],
    readonly retryAfterSeconds?: number,
  ) {
    super(`The fake server answered ${status} ${code}.`);
  }
}
