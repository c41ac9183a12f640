import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'delete';

/** The paths on which the server accepts `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

export type QueryOf<Op> = Op extends { parameters: { query: infer Query } } ? Query : undefined;

export type PathParamsOf<Op> = Op extends { parameters: { path: infer Params } }
  ? Params
  : undefined;

export type RequestBodyOf<Op> = Op extends { requestBody: { content: infer Content } }
  ? JsonOr<Content, FormData>
  : undefined;

export type ResponseBodyOf<Op> = Op extends { responses: infer Responses }
  ? BodyOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type BodyOf<Response> = Response extends { content: infer Content }
  ? JsonOr<Content, ArrayBuffer>
  : undefined;

type JsonOr<Content, Other> = Content extends { 'application/json': infer Body } ? Body : Other;
