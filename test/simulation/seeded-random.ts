export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** A repeatable source of random numbers: the Park-Miller generator. `seed` must be positive. */
export function createSeededRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function nextUniform(min = 0, max = 1): number {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  }

  const nextIndex = (length: number) => Math.floor(nextUniform(0, length));

  return {
    nextUniform,
    nextIndex,
    nextBytes: (length: number) => Uint8Array.from({ length }, () => nextIndex(256)),
    /** Uses the Box-Muller transform. The mean is 0. */
    nextNormal: (standardDeviation: number) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(nextUniform())) *
      Math.cos(nextUniform(0, 2 * Math.PI)),
  };
}
