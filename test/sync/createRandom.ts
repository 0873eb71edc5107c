export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park–Miller generator. seed is a positive integer. */
export function createRandom(seed: number) {
  let state = (seed * MULTIPLIER ** 2) % MODULUS;
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const getInteger = (limit: number) => Math.floor(getFraction() * limit);
  return {
    /** In 0..limit - 1. */
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)],
  };
}
