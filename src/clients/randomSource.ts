/** Not cryptographically secure. */
export type RandomSource = {
  /** Returns a version 4 UUID. */
  generateId: <Id extends string>() => Id;
  /** Returns a number in [0, 1). */
  generateFraction: () => number;
};
