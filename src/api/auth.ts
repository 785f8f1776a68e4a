import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type Tokens = ResponseData<'post', '/auth/refresh'>;
export type Credentials = RequestData<'post', '/auth/login'>['body'];
/** The token of an e-mailed link, or an address with its e-mailed code. */
export type EmailSecret = RequestData<'post', '/auth/magic/verify'>['body'];

export function logIn(api: ApiClient, body: Credentials): Promise<Tokens> {
  return api.post('/auth/login', { body });
}

export function sendSignInEmail(api: ApiClient, email: string): Promise<void> {
  return api.post('/auth/magic', { body: { email } });
}

export function verifyEmailSecret(
  api: ApiClient,
  body: EmailSecret,
): Promise<Tokens> {
  return api.post('/auth/magic/verify', { body });
}
