import fc from 'fast-check';

import { timeInputSchema, toTimeInput } from './timeInput';

test('every minute of the day survives formatting and parsing on both clocks', () => {
  fc.assert(
    fc.property(fc.nat(1439), fc.constantFrom(12, 24), (minuteOfDay, clock) => {
      expect(timeInputSchema.parse(toTimeInput(minuteOfDay, clock))).toBe(minuteOfDay);
    }),
  );
});

test('12:05 AM is five minutes after midnight', () => {
  expect(timeInputSchema.parse({ hour: '12', minute: '05', meridiem: 'AM' })).toBe(5);
});

test.each([
  ['24', '00', null],
  ['13', '00', 'PM'],
  ['0', '00', 'AM'],
  ['9', '60', null],
  ['', '00', null],
])('rejects %s:%s %s', (hour, minute, meridiem) => {
  expect(timeInputSchema.safeParse({ hour, minute, meridiem }).success).toBe(false);
});
