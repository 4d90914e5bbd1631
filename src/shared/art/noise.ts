import type { Random } from '@domain/random';

/** A smooth function of `x` with values in [-1, 1]. */
type Noise = (x: number) => number;

const NOISE_PERIOD = 256;
const OCTAVE_WEIGHTS = [0.58, 0.26, 0.11, 0.05];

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
