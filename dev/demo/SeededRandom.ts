import {
  unsafeUniformIntDistribution,
  xoroshiro128plus,
  type RandomGenerator,
} from 'pure-rand';

const RESOLUTION = 1_000_000;

/** A random sequence that is the same on every run. */
export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number {
    return unsafeUniformIntDistribution(minimum, maximum, this.generator);
  }

  nextFloat(minimum: number, maximum: number): number {
    const fraction = this.nextInteger(0, RESOLUTION) / RESOLUTION;
    return minimum + fraction * (maximum - minimum);
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat(0, 1) < probability;
  }
}
