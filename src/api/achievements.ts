import type { ApiClient } from './client';
import type { Schema } from './types';

export type Achievements = Schema<'Achievements'>;

export function fetchAchievements(api: ApiClient): Promise<Achievements> {
  return api.get('/me/achievements');
}
