import fc from 'fast-check';

import { getNextStatus, getTapCycle, MARKED_STATUSES, moveStatus, STATUSES } from './status';

const settings = { statusOrder: ['P', 'A', 'L', 'E'], excusedEnabled: false };
const cycleArbitrary = fc.shuffledSubarray([...MARKED_STATUSES], { minLength: 3 });

test.each([
  ['Unmarked', 'P'],
  ['P', 'A'],
  ['A', 'L'],
  ['L', 'P'],
  ['E', 'P'],
])('the default cycle leads from %s to %s', (current, expected) => {
  expect(getNextStatus(current, getTapCycle(settings))).toBe(expected);
});

test('the Excused toggle puts E in the cycle', () => {
  expect(getTapCycle({ ...settings, excusedEnabled: true })).toEqual(['P', 'A', 'L', 'E']);
});

test('a tap always leads to a status of the cycle', () => {
  fc.assert(
    fc.property(fc.constantFrom(...STATUSES), cycleArbitrary, (status, cycle) => {
      expect(cycle).toContain(getNextStatus(status, cycle));
    }),
  );
});

test('taps from Unmarked visit the cycle in order and wrap', () => {
  fc.assert(
    fc.property(cycleArbitrary, (cycle) => {
      let status = 'Unmarked';
      const visited = [...cycle, ...cycle].map(() => (status = getNextStatus(status, cycle)));
      expect(visited).toEqual([...cycle, ...cycle]);
    }),
  );
});

test.each([
  ['L', -1, 'PLAE'],
  ['L', -9, 'LPAE'],
  ['P', 1, 'APLE'],
  ['P', 9, 'ALPE'],
])('moving %s by %d gives %s', (status, offset, expected) => {
  expect(moveStatus(settings, status, offset).join('')).toBe(expected);
});
