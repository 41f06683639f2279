import type {paths} from '../../types/api.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that support `Method`, such as `/documents/{id}`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends {responses: unknown} ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Message> = Message extends {content: {'application/json': infer Body}}
  ? Body
  : void;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {requestBody?: infer Body}
    ? [NonNullable<Body>] extends [never]
      ? undefined
      : NonNullable<Body> extends {content: {'application/json': infer Json}}
        ? Json
        : FormData
    : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {responses: infer Responses}
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** The `path` and `query` parameters, each required only when the operation requires it. */
export type RequestParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends {parameters: infer Parameters}
    ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
    : never;

export type RequestInput<Method extends HttpMethod, Path extends keyof paths> = RequestParameters<
  Method,
  Path
> &
  (undefined extends RequestBody<Method, Path>
    ? {body?: undefined}
    : {body: RequestBody<Method, Path>});
