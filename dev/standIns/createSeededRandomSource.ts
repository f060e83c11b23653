import uuid from 'react-native-uuid';
import seedrandom from 'seedrandom';

import type { RandomSource } from '../../src/clients/randomSource';

export const createSeededRandomSource = (seed: string): RandomSource => {
  const generateFraction = seedrandom.alea(seed);
  const generateBytes = (): number[] => Array.from({ length: 16 }, () => Math.floor(generateFraction() * 256));
  return { generateFraction, generateId: <Id extends string>() => uuid.v4({ random: generateBytes() }) as Id };
};
