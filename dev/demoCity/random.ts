export interface Random {
  /** Returns a number from `min` (inclusive) to `max` (exclusive). */
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a Mulberry32 generator: the same seed always yields the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getNumber(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(getNumber(0, items.length))];
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }

  return { getNumber, pickItem, getBoolean: (probability) => getNumber(0, 1) < probability };
}
