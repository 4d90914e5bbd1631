import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 } from 'uuid';

import type { Id } from '@domain/records/ids';

/** Reproducible random values for generated accounts. */
export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  nextInt(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  nextBoolean(probability: number): boolean {
    return this.nextInt(0, 999) < probability * 1000;
  }

  nextId(): Id {
    return v4({ random: Uint8Array.from({ length: 16 }, () => this.nextInt(0, 255)) });
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInt(0, items.length - 1)] as Item;
  }
}
