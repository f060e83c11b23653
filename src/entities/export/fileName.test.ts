import { buildFileName } from './fileName';

test('removes the characters that paths and URIs reserve', () => {
  expect(buildFileName(['../C# 100%: a/b? · 실험', 'attendance'], 'csv')).toBe('C-100-a-b-실험-attendance.csv');
});

test('stays under 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName(['🎓'.repeat(200), 'seating chart', '2027-01-12'], 'pdf'))).toBeLessThan(255);
});
