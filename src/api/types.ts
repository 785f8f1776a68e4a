import type { components, paths } from './generated/schema';

/** A named schema of the server's OpenAPI document. */
export type Schema<Name extends keyof components['schemas']> =
  components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type Parameters<Definition> = Definition extends { parameters: infer All }
  ? Pick<All, keyof All & ('path' | 'query')>
  : never;

type OptionalBody<Definition> = Definition extends {
  requestBody?: infer Content;
}
  ? Exclude<JsonContent<Content>, void>
  : never;

type Body<Definition> = Definition extends {
  requestBody: { content: { 'application/json': infer Json } };
}
  ? { body: Json }
  : { body?: OptionalBody<Definition> };

/** The `path`, `query` and `body` of an operation's request. */
export type RequestData<
  Method extends HttpMethod,
  Path extends keyof paths,
> = Parameters<Operation<Method, Path>> & Body<Operation<Method, Path>>;

type JsonContent<Response> = Response extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : void;

/** The body of an operation's successful response. */
export type ResponseData<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
