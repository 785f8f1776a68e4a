import dayjs from 'dayjs';
import type { Home } from '../../src/api/home';
import { addDays, getToday } from '../../src/lib/dates';
import type { Challenges } from './challenges';
import type { Entries } from './entries';
import type { Router } from './Router';

/** Returns an object whose fields replace those of the response. */
export function registerHomeRoute(
  router: Router,
  challenges: Challenges,
  entries: Entries,
): Partial<Home> {
  const overrides: Partial<Home> = {};
  router.route('get', '/home', () => {
    const today = getToday();
    const monday = addDays(today, -((dayjs().day() + 6) % 7));
    return {
      today,
      streakDays: 0,
      launchChecklist: null,
      unreadNotificationCount: 0,
      week: Array.from({ length: 7 }, (_, index) => ({
        date: addDays(monday, index),
        progress: 0,
      })),
      challenges: challenges.items.flatMap(({ participation, ...challenge }) =>
        participation?.isJoined
          ? {
              ...challenge,
              total: participation.total,
              todayValue:
                entries.findDay(challenge.id, today)?.countedValue ?? 0,
              rank: participation.rank,
              teamName: 'Sales',
              teamRank: 2,
              isExcluded: participation.exclusionReason !== null,
            }
          : [],
      ),
      ...overrides,
    };
  });
  return overrides;
}
