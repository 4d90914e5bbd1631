/** Returns the next number of a deterministic sequence, in [`min`, `max`). */
export type Random = (min?: number, max?: number) => number;

/** A smooth function of `x` with values in [-1, 1]. */
type Noise = (x: number) => number;

const NOISE_PERIOD = 256;
const OCTAVE_WEIGHTS = [0.58, 0.26, 0.11, 0.05];

/** Mulberry32, seeded with the FNV-1a hash of `seed`. */
export function createRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }

  return (min = 0, max = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}

/** Fractal value noise whose largest features are `wavelength` wide. */
export function createNoise(random: Random, wavelength: number): Noise {
  const lattice = Array.from({ length: NOISE_PERIOD }, () => random(-1, 1));
  const getLatticeValue = (index: number) => lattice[index & (NOISE_PERIOD - 1)] ?? 0;

  function interpolateLattice(position: number): number {
    const index = Math.floor(position);
    const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
    return getLatticeValue(index) * (1 - weight) + getLatticeValue(index + 1) * weight;
  }

  return (x) =>
    OCTAVE_WEIGHTS.reduce(
      (total, weight, octave) =>
        total + weight * interpolateLattice((x / wavelength) * 2.3 ** octave + octave * 37),
      0,
    );
}
