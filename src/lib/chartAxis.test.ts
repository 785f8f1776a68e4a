import { getAxisTicks } from './chartAxis';

test.each([
  [1, [0, 1, 2]],
  [5, [0, 3, 6]],
  [97, [0, 50, 100]],
  [142, [0, 80, 160]],
  [1_240_000, [0, 800_000, 1_600_000]],
])('a maximum of %d gives the ticks %j', (maximum, ticks) => {
  expect(getAxisTicks(maximum)).toEqual(ticks);
});
