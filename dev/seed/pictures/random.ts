import { createHash } from 'node:crypto';

export interface Random {
  nextFloat(minimum: number, maximum: number): number;
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator. `seed` is hashed so that similar seeds are uncorrelated. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function nextFloat(minimum: number, maximum: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  }

  function nextInteger(minimum: number, maximum: number): number {
    return Math.floor(nextFloat(minimum, maximum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('pickItem requires a non-empty `items` array');
    return item;
  }

  return { nextFloat, nextInteger, pickItem };
}
