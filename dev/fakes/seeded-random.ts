import type { RandomGenerator } from '@/shared/random/shuffle';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Park–Miller generator, for repeatable tests and benchmarks. `seed` is a positive integer. */
export function createSeededRandom(seed: number): RandomGenerator {
  let state = (seed * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
