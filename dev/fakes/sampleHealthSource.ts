import dayjs from 'dayjs';
import { FakeHealthSource } from '../../test/fakes/FakeHealthSource';

const SAMPLE_DAY_COUNT = 14;

/** Returns a health store with two weeks of steps, sleep and mindful minutes. */
export function createSampleHealthSource(): FakeHealthSource {
  const source = new FakeHealthSource();
  for (let daysAgo = 0; daysAgo < SAMPLE_DAY_COUNT; daysAgo += 1) {
    const midnight = dayjs().startOf('day').subtract(daysAgo, 'day');
    // Values depend on the date alone, so that a reload changes none.
    const variation = (midnight.date() * 7) % 11;
    const wakeTime = midnight.add(390 + variation * 6, 'minute');
    source.setSteps(midnight.format('YYYY-MM-DD'), 5_240 + variation * 613);
    source.sleepSamples.push({
      startedAt: midnight.subtract(30, 'minute').toDate(),
      endedAt: wakeTime.toDate(),
      stage: 'asleep',
    });
    source.mindfulSessions.push({
      startedAt: wakeTime.toDate(),
      endedAt: wakeTime.add(5 + variation, 'minute').toDate(),
    });
  }
  return source;
}
