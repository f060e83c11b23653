import fc from 'fast-check';

import { listMonthWeeks } from './calendar';
import { addDays, getWeekday, listWeekdays } from './time';

test('a month with a daylight-saving change has each day once', () => {
  expect(new Set(listMonthWeeks('2027-10-15', 1).flat().filter(Boolean)).size).toBe(31);
});

test('every day is in the column of its weekday, for any week start', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(6), (dayOffset, weekStart) => {
      const weekdays = listWeekdays(weekStart);
      const weeks = listMonthWeeks(addDays('2026-01-01', dayOffset), weekStart);
      expect(
        weeks.flatMap((week) => week.filter((date, index) => date && getWeekday(date) !== weekdays[index])),
      ).toEqual([]);
    }),
  );
});
