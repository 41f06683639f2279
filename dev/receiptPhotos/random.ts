export interface Random {
  getNumber(min: number, max: number): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
}

/** A seeded generator (Park–Miller), so that a seed always gives the same photo. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = 1 + Math.floor(Math.abs(Math.sin(seed + 1)) * (modulus - 2));
  function getNumber(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  }
  return {getNumber, getInteger: (min, max) => Math.floor(getNumber(min, max + 1))};
}
