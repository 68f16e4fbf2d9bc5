export interface Random {
  /** From `min` up to and including `max`. */
  getInteger(min: number, max: number): number;
  getChance(probability: number): boolean;
  pickOne<T>(items: readonly T[]): T;
}

/** The Park-Miller generator, so that a seed always gives the same table. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = ((seed + 1) ** 2 * 2_654_435) % modulus;
  const getFraction = () => (state = (state * 48_271) % modulus) / modulus;
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getChance: (probability) => getFraction() < probability,
    pickOne: <T>(items: readonly T[]) => items[getInteger(0, items.length - 1)] as T,
  };
}
