import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ApiError, type Problem } from '../../src/api/ApiError';
import type {
  ApiPath,
  HttpMethod,
  RequestData,
  ResponseData,
} from '../../src/api/types';

type Handler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: Required<RequestData<Method, Path>>,
) => ResponseData<Method, Path> | Promise<ResponseData<Method, Path>>;

export interface RecordedRequest {
  method: string;
  /** The path, without the query. */
  url: string;
  query: Record<string, unknown>;
  body: unknown;
  accessToken: string | null;
}

interface Route {
  method: HttpMethod;
  pattern: RegExp;
  handler: (request: never) => unknown;
}

/** Returns the error that a handler throws to respond with a problem document. */
export function createProblem(
  status: number,
  code: string,
  problem: Omit<Problem, 'code'> = {},
): ApiError {
  return new ApiError(status, { code, ...problem });
}

/** Returns the error for a request whose `field` is invalid. */
export function createFieldProblem(field: string, message: string): ApiError {
  return createProblem(422, 'validationFailed', {
    errors: { [field]: message },
  });
}

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const authorization = config.headers.get('Authorization');
  return {
    method: config.method ?? 'get',
    url: config.url ?? '',
    query: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : undefined,
    accessToken: authorization
      ? `${authorization}`.replace('Bearer ', '')
      : null,
  };
}

/** Handles the app's HTTP requests in memory, as an axios adapter. */
export class Router {
  /** When false, requests fail as they do without a network. */
  isReachable = true;
  /** The requests that reached the server, oldest first. */
  readonly requests: RecordedRequest[] = [];
  private readonly routes: Route[] = [];
  private readonly guards: ((request: RecordedRequest) => void)[] = [];

  /** Adds a route. It takes precedence over earlier routes for the same URL. */
  route<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    template: Path,
    handler: NoInfer<Handler<Method, Path>>,
  ): void {
    const source = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    this.routes.unshift({
      method,
      pattern: new RegExp(`^${source}$`),
      handler,
    });
  }

  /** Adds a check that runs before every handler and can throw a problem. */
  addGuard(guard: (request: RecordedRequest) => void): void {
    this.guards.push(guard);
  }

  findRequests(method: HttpMethod, url: string): RecordedRequest[] {
    return this.requests.filter(
      request => request.method === method && request.url === url,
    );
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const createResponse = (status: number, body: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      return createResponse(
        200,
        await this.handleRequest(recordRequest(config)),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { status, code, message: detail, fieldErrors: errors } = error;
      const response = status
        ? createResponse(status, { code, detail, errors })
        : undefined;
      throw new AxiosError(detail, undefined, config, undefined, response);
    }
  };

  private handleRequest(request: RecordedRequest): unknown {
    this.requests.push(request);
    this.guards.forEach(guard => guard(request));
    const { method, url, query, body } = request;
    const route = this.routes.find(
      candidate => candidate.method === method && candidate.pattern.test(url),
    );
    if (!route) {
      throw createProblem(404, 'notFound', {
        detail: `The in-memory server has no route for ${method} ${url}`,
      });
    }
    const path = { ...route.pattern.exec(url)?.groups };
    return route.handler({ path, query, body } as never);
  }
}
