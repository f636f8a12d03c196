import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

/** Seeded chance. */
export class Dice {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first draws from a small seed are far from random.
    this.generator.unsafeJump?.();
  }

  /** Both ends are included. */
  between(least: number, most: number): number {
    return unsafeUniformIntDistribution(least, most, this.generator);
  }

  /** Above 0 and below 1. */
  fraction(): number {
    return this.between(1, 999_999_999) / 1e9;
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return nth(items, this.between(0, items.length - 1));
  }

  /** One of the items, or else nothing. */
  sometimes<Item>(probability: number, items: readonly Item[]): Item | undefined {
    return this.chance(probability) ? this.pick(items) : undefined;
  }

  normal(): number {
    return Math.sqrt(-2 * Math.log(this.fraction())) * Math.cos(2 * Math.PI * this.fraction());
  }

  /** Dice of its own keep one story's choices apart from the order in which the others run. */
  split(): Dice {
    return new Dice(this.between(0, 2 ** 31 - 1));
  }
}

/** Counts round and round the list. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('The list is empty');
  return item;
}

export const times = (length: number): number[] => Array.from({ length }, (_, index) => index);
