import fc from 'fast-check';

import { computeStanding, formatRate } from './standing';
import { sortStandings } from './standingOrder';

const rules = { latesPerAbsence: 3, warningThreshold: 3 };
const createTotals = (totals) => ({ P: 0, A: 0, L: 0, E: 0, ...totals });

test('1 absence and 4 lates are 2 effective absences when N is 3', () => {
  expect(computeStanding(createTotals({ A: 1, L: 4 }), 5, rules).effectiveAbsences).toBe(2);
});

test.each([
  [1, 'none'],
  [2, 'atRisk'],
  [3, 'over'],
  [4, 'over'],
])('%d absences give the flag %s at threshold 3', (absenceCount, expected) => {
  expect(computeStanding(createTotals({ A: absenceCount }), 10, rules).flag).toBe(expected);
});

test('the rate counts lates as attended and leaves excused sessions out', () => {
  expect(formatRate(computeStanding({ P: 1, L: 1, A: 1, E: 2 }, 5, rules))).toBe('67%');
});

test('the rate is a dash when every session is excused', () => {
  expect(formatRate(computeStanding(createTotals({ E: 2 }), 2, rules))).toBe('—');
});

test('N more lates weigh as much as one more absence', () => {
  fc.assert(
    fc.property(fc.nat(50), fc.nat(50), fc.integer({ min: 1, max: 9 }), (A, L, latesPerAbsence) => {
      const countEffective = (totals) =>
        computeStanding(createTotals(totals), 200, { ...rules, latesPerAbsence }).effectiveAbsences;
      expect(countEffective({ A, L: L + latesPerAbsence })).toBe(countEffective({ A: A + 1, L }));
    }),
  );
});

test.each([
  [false, [0, 50, 100, null]],
  [true, [100, 50, 0, null]],
])('a missing rate sorts last when isDescending is %s', (isDescending, expected) => {
  const standings = [50, null, 100, 0].map((ratePercent) => ({ ratePercent }));
  expect(sortStandings(standings, { key: 'rate', isDescending }).map(({ ratePercent }) => ratePercent)).toEqual(
    expected,
  );
});
