const STEP_MULTIPLIERS = [1, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Zero, a round whole step and twice that step, which is at least `maximum`. */
export function getAxisTicks(maximum: number): [number, number, number] {
  const minimumStep = Math.max(maximum / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const steps = STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude);
  const step =
    steps.find(
      candidate => candidate >= minimumStep && Number.isInteger(candidate),
    ) ?? minimumStep;
  return [0, step, 2 * step];
}
