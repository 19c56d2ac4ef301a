const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns an integer from 0 to `limit` - 1. */
export type RandomIntegerSource = (limit: number) => number;

/** The Park–Miller generator, which repeats its sequence for a given positive `seed`. */
export function createRandomIntegerSource(seed: number): RandomIntegerSource {
  let state = seed % MODULUS;
  return (limit) => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  };
}
