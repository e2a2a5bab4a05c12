/** Returns a uniform value in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Returns a SplitMix32 generator: equal values of `seed` give equal sequences. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer from `minimum` to `maximum`, both inclusive. */
export function getRandomInteger(minimum: number, maximum: number, random: RandomSource): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function selectRandomItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return selectRandomItems(items, 1, random)[0];
}

/** Samples `count` of `items` without replacement, in random order. */
export function selectRandomItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  if (count > items.length) {
    throw new RangeError(`count (${count}) exceeds items.length (${items.length})`);
  }
  const remainingItems = [...items];
  const selectedItems: Item[] = [];
  while (selectedItems.length < count) {
    const index = getRandomInteger(0, remainingItems.length - 1, random);
    selectedItems.push(...remainingItems.splice(index, 1));
  }
  return selectedItems;
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return selectRandomItems(items, items.length, random);
}
