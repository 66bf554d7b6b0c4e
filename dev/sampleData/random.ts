/** Returns a number in [0, 1). */
export type Random = () => number;

/** The Park-Miller generator: equal seeds give equal sample data. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<T>(random: Random, items: T[]): T {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
