import { hash } from 'node:crypto';

/** A stream of values that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    const digest = hash('sha256', `${this.seed}:${this.drawCount++}`, 'buffer');
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(1, 100) <= truePercentage;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty');
    }
    return item;
  }
}
