import { createHash } from 'node:crypto';
import { deriveId } from '@fti/domain/primitives/ids';

/** A deterministic source of numbers, choices and UUIDs. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string | number) {}

  /** Returns a number in [0, 1). */
  nextFraction(): number {
    return createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  nextId(): string {
    return deriveId(this.seed, this.drawCount++);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('pickItem needs at least one item');
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }

  /** Returns up to `count` distinct items. */
  pickItems<Item>(items: readonly Item[], count: number): Item[] {
    const remainingItems = [...items];
    return Array.from({ length: Math.min(count, items.length) }).flatMap(() =>
      remainingItems.splice(this.nextInteger(0, remainingItems.length - 1), 1),
    );
  }
}
