import { ApiError, hasStatus } from './ApiError';
import type { Session } from './Session';
import type { HttpRequest, RequestSettings, Transport } from './transport';
import type { ApiPath, HttpMethod, RequestData, ResponseData } from './types';

/** Makes the options argument optional when all of its members are. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  template: Path,
  ...options: OptionsArgument<RequestData<Method, Path> & RequestSettings>
) => Promise<ResponseData<Method, Path>>;

/** The server's API, typed by its OpenAPI document. Rejects with `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> } & {
  baseUrl: string;
  /** Returns an unexpired access token, for requests that bypass this client. */
  getAccessToken(): Promise<string>;
};

export function createApiClient(
  baseUrl: string,
  transport: Transport,
  session: Session,
): ApiClient {
  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    const accessToken = await session.getAccessToken();
    if (accessToken === null) {
      return transport(request);
    }
    const body = await transport<Body>({ ...request, accessToken }).catch(
      async error => {
        if (!hasStatus(error, 401)) {
          throw error;
        }
        const newToken = await session.replaceAccessToken(accessToken);
        return transport<Body>({ ...request, accessToken: newToken });
      },
    );
    // A slow response must not be cached or shared under the next account.
    session.assertNoOtherAccount(accessToken);
    return body;
  }

  function createMethod<Method extends HttpMethod>(
    method: Method,
  ): ApiMethod<Method> {
    return (template, ...[options]) =>
      sendRequest({ ...(options as object), method, template });
  }

  return {
    baseUrl,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    async getAccessToken() {
      const accessToken = await session.getAccessToken();
      if (accessToken === null) {
        throw new ApiError(401, { detail: 'No account is signed in' });
      }
      return accessToken;
    },
  };
}
