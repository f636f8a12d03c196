import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

export class Dice {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    this.generator.unsafeJump?.();
  }

  /** Both ends are included. */
  between(least: number, most: number): number {
    return unsafeUniformIntDistribution(least, most, this.generator);
  }

  percent(likelihood: number): boolean {
    return this.between(1, 100) <= likelihood;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Dice of its own keep one story's choices apart from the order in which the others run. */
  split(): Dice {
    return new Dice(this.between(0, 2 ** 31 - 1));
  }
}
