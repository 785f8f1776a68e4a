import type { Router } from './Router';

export function registerAchievementRoutes(router: Router): void {
  router.route('get', '/me/achievements', () => ({
    streakDays: 11,
    longestStreakDays: 12,
    goalsMetCount: 4,
    cheerCount: 3,
    badges: [
      { kind: 'firstActivity', isEarned: true },
      { kind: 'weekStreak', isEarned: true },
      { kind: 'monthStreak', isEarned: false },
    ],
  }));
}
