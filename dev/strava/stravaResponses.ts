import type { StravaFailure } from './fakeStravaState';

export interface StravaRequest {
  /** Query parameters, overlaid with the fields of a form body. */
  parameters: URLSearchParams;
  authorization: string;
  body: string;
}

export interface StravaResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

/** Handlers keyed by method and path, such as `POST /oauth/token`. */
export type StravaRoutes = Record<
  string,
  (request: StravaRequest) => StravaResponse | Promise<StravaResponse>
>;

export function createJsonResponse(
  body: unknown,
  status = 200,
): StravaResponse {
  return {
    status,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

const ERROR_MESSAGES = {
  400: 'Bad Request',
  401: 'Authorization Error',
  403: 'Forbidden',
  404: 'Record Not Found',
  429: 'Rate Limit Exceeded',
};

export function createErrorResponse(
  status: keyof typeof ERROR_MESSAGES,
  resource: string,
  field: string,
  code = 'invalid',
): StravaResponse {
  return createJsonResponse(
    { message: ERROR_MESSAGES[status], errors: [{ resource, field, code }] },
    status,
  );
}

export function createFailureResponse(failure: StravaFailure): StravaResponse {
  switch (failure) {
    case 'outage':
      return { status: 503 };
    case 'inactiveApplication':
      return createErrorResponse(403, 'Application', 'Status', 'Inactive');
    case 'rateLimit': {
      const response = createErrorResponse(
        429,
        'Application',
        'read rate limit',
        'exceeded',
      );
      return {
        ...response,
        headers: {
          ...response.headers,
          'X-RateLimit-Limit': '200,2000',
          'X-RateLimit-Usage': '101,101',
          'X-ReadRateLimit-Limit': '100,1000',
          'X-ReadRateLimit-Usage': '101,101',
        },
      };
    }
  }
}
