import { readRoster } from '../../../test/support/readRoster';

const readRows = (...rows) => readRoster(['Name,Student ID,Email', 'Ann Lee,S1,ann@example.edu', ...rows].join('\n'));

test.each([
  ['007', '007'],
  ['#007', '007'],
  ['="007"', '007'],
  ["'007", '007'],
  ['21E1042', '21E1042'],
  ['\u200b007\u3000', '007'],
  ['740115.0', '740115'],
  ['"740,115"', '740115'],
  ['12.345.678', '12.345.678'],
])('reads the ID %s as %s', (cell, expected) => {
  expect(readRows(`Ben Adler,${cell},`).students[1].studentId).toBe(expected);
});

test.each([
  ['an ID in scientific notation', 'Ben Adler,2.02E+11,'],
  ['an ID in scientific notation with a decimal comma', 'Ben Adler,"2,02E+11",'],
  ['a placeholder ID', 'Ben Adler,N/A,'],
  ['a spreadsheet error as ID', 'Ben Adler,#REF!,'],
  ['an overlong name', `${'x'.repeat(201)},S2,`],
  ['a repeated header', 'Name,Student ID,Email'],
  ['a total', 'Total,30,'],
  ['an unquoted comma in the name', 'Adler, Ben,S2,ben@example.edu'],
])('rejects %s', (_, row) => {
  expect(readRows(row).rejectedRows).toEqual([3]);
});

test('imports a student with a malformed address without one, and warns', () => {
  const { students, warnings } = readRows('Ben Adler,S2,ben@');
  expect(students[1].email).toBeNull();
  expect(warnings).toEqual([{ row: 3, message: '“ben@” is not an address; imports without one' }]);
});

test('warns about one ID under two names', () => {
  expect(readRows('Ben Adler,s1,').warnings).toEqual([
    { row: 3, message: 'ID s1 is “Ann Lee” in row 2; this name replaces it' },
  ]);
});

test('warns about a value beyond the header', () => {
  expect(readRoster('ID,Name\nS1,Lee, Ann').warnings[0].message).toMatch(/more values than the header/);
});

test('accepts a trailing delimiter', () => {
  expect(readRows('Ben Adler,S2,ben@example.edu,')).toMatchObject({ rejectedRows: [], warnings: [] });
});

test.each([
  ['민준', '김', '김 민준'],
  ['太郎', '山田', '山田 太郎'],
  ['Min-jun', 'Kim', 'Min-jun Kim'],
])('joins %s and %s as %s', (given, family, expected) => {
  expect(readRoster(`First name,Last name,ID\n${given},${family},S1`).students[0].fullName).toBe(expected);
});
