// A Lehmer generator: the same seed gives the same numbers, from 0 up to 1.
export function seededRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = 1 + ((seed * 1_000_003) % (MODULUS - 1));
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
