import uuid from 'react-native-uuid';

import type { RandomSource } from '../../clients/randomSource';

export const createRandomSource = (): RandomSource => ({
  generateId: <Id extends string>() => uuid.v4() as Id,
  generateFraction: () => Math.random(),
});
