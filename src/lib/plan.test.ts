import dayjs from 'dayjs';
import { countDaysLeft } from './plan';

test.each([
  ['a new trial on a phone whose clock is slow', 14 * 24 * 60 + 5, 14],
  ['a day and a half', 36 * 60, 2],
  ['the last minutes', 10, 1],
])('counts %s', (_name, minuteCount, expected) => {
  expect(countDaysLeft(dayjs().add(minuteCount, 'minute').toISOString())).toBe(
    expected,
  );
});
