import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type PasswordChange = RequestData<'put', '/me/password'>['body'];

export function setPassword(
  api: ApiClient,
  body: PasswordChange,
): Promise<void> {
  return api.put('/me/password', { body });
}

export function requestEmailChange(
  api: ApiClient,
  email: string,
): Promise<void> {
  return api.post('/me/email', { body: { email } });
}

export function confirmEmailChange(
  api: ApiClient,
  code: string,
): Promise<void> {
  return api.post('/me/email/verify', { body: { code } });
}

export function fetchAccountExport(
  api: ApiClient,
): Promise<ResponseData<'get', '/me/export'>> {
  return api.get('/me/export');
}

/** The server holds no Strava token, and needs one to revoke the grant. */
export function deleteAccount(
  api: ApiClient,
  stravaRefreshToken?: string,
): Promise<void> {
  return api.delete('/me', { body: { stravaRefreshToken } });
}
