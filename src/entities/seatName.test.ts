import { buildSeatNames } from './seatName';

const formatSeatNames = (...fullNames) => {
  const students = fullNames.map((fullName, index) => ({ id: index, fullName, studentNumber: `2027000${index}` }));
  return [...buildSeatNames(students).values()].map(({ primary, secondary }) => `${primary}|${secondary}`);
};

test.each([
  ['Amara Okafor', 'Amara|Okafor'],
  ['Okafor, Amara R.', 'Amara|Okafor'],
  ['Okafor,Amara', 'Amara|Okafor'],
  ['Anna Lise van der Berg', 'Anna|Berg'],
  ['van der Berg, Anna', 'Anna|Berg'],
  ['Hugo Silva, Jr.', 'Hugo|Silva'],
  ['Silva Jr., Hugo', 'Hugo|Silva'],
  ['عبد الله الهاشمي', 'عبد الله|الهاشمي'],
  ['Wirasemaya', 'Wirasemaya|'],
  ['강누리솔', '강누리솔|'],
])('"%s" is shown as %s', (fullName, expected) => {
  expect(formatSeatNames(fullName)).toEqual([expected]);
});

test('family names tell students with one given name apart', () => {
  expect(formatSeatNames('Wei Zhang', 'Wei Chen')).toEqual(['Wei|Zhang', 'Wei|Chen']);
});

test('middle names tell students with the same given and family names apart', () => {
  expect(formatSeatNames('Ana María López', 'Ana Sofía López')).toEqual(['Ana|María López', 'Ana|Sofía López']);
});

test('the student number tells names apart that differ only after the visible part', () => {
  expect(formatSeatNames('Jo Christiansen', 'Jo Christianson')).toEqual(['Jo|#70000', 'Jo|#70001']);
});
