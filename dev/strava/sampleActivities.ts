import dayjs from 'dayjs';
import type { StravaActivity } from './fakeStravaState';

/** The athlete whom the consent page offers by default. */
export const SAMPLE_ATHLETE_ID = 1;

const SAMPLES = [
  { daysAgo: 0, type: 'Run', sportType: 'Run', meters: 5_200, minutes: 29 },
  {
    daysAgo: 1,
    type: 'Ride',
    sportType: 'GravelRide',
    meters: 24_600,
    minutes: 71,
  },
  {
    daysAgo: 3,
    type: 'Run',
    sportType: 'TrailRun',
    meters: 8_400,
    minutes: 58,
  },
  {
    daysAgo: 4,
    type: 'EBikeRide',
    sportType: 'EBikeRide',
    meters: 12_000,
    minutes: 30,
  },
  { daysAgo: 6, type: 'Ride', sportType: 'Ride', meters: 41_300, minutes: 104 },
];

/** Returns a week of activities that ends today. */
export function createSampleActivities(): StravaActivity[] {
  return SAMPLES.map(({ daysAgo, type, sportType, meters, minutes }, index) => {
    const startedAt = dayjs().subtract(daysAgo, 'day').subtract(2, 'hour');
    return {
      id: index + 1,
      type,
      sport_type: sportType,
      distance: meters,
      elapsed_time: minutes * 60,
      start_date: startedAt.toISOString(),
      // Strava appends "Z" to the wall-clock time.
      start_date_local: startedAt.format('YYYY-MM-DDTHH:mm:ss[Z]'),
    };
  });
}
