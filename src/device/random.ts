export type RandomCapability = {
  /** Returns a uniformly distributed number in [0, 1). Not for cryptographic use. */
  getNumber: () => number;
};

export const nativeRandom: RandomCapability = {
  getNumber: () => Math.random(),
};
