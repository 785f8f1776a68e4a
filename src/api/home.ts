import type { ApiClient } from './client';
import type { ResponseData } from './types';

export type Home = ResponseData<'get', '/home'>;
export type HomeChallenge = Home['challenges'][number];

export function fetchHome(api: ApiClient): Promise<Home> {
  return api.get('/home');
}
