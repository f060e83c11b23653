import fc from 'fast-check';
import Papa from 'papaparse';

import { readRoster } from '../../../test/support/readRoster';

const buildFile = (rowCount, lineEnd = '\n') =>
  `Name,ID\n${Array.from({ length: rowCount }, (_, index) => `Ann Lee,S${index}`).join(lineEnd)}`;

test('accepts 2,000 students, not counting blank rows', () => {
  expect(readRoster(buildFile(2000, '\n,\n')).students).toHaveLength(2000);
});

test('reads quoted names after a space', () => {
  expect(readRoster('ID, Name\nS1, "Lee, Ann"').students[0].fullName).toBe('Lee, Ann');
});

test('reads a last row that ends in a space after a quote', () => {
  expect(readRoster('Name,ID\n"Ann" ,"S1" ').students).toHaveLength(1);
});

test('finds semicolons when every line also has a comma', () => {
  expect(readRoster('Last, First;ID\nLee, Ann;S1\nAdler, Ben;S2\n').students[1]).toMatchObject({
    fullName: 'Adler, Ben',
    studentId: 'S2',
  });
});

test('ignores a million trailing blank rows', () => {
  expect(readRoster(`${buildFile(3)}\n${',,,,,,\r\n'.repeat(1_048_000)}`).students).toHaveLength(3);
});

test.each([
  ['2,001 students', buildFile(2001), /more than 2,000/],
  ['50,000 students', buildFile(50_000), /more than 2,000/],
  ['more than 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), /larger than 10 MB/],
  ['millions of columns', `Name,ID\nAnn${','.repeat(7_000_000)}x`, /too many rows or columns/],
  ['an HTML page', '<!DOCTYPE html><table><tr><td>Ann</td></tr></table>', /HTML/],
  ['a PDF', '%PDF-1.7\n', /PDF/],
  ['JSON', '[{"name":"Ann","id":1}]', /JSON/],
  ['an old Excel workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], /Excel workbook/],
  ['UTF-16 without a byte-order mark', Buffer.from(buildFile(1), 'utf16le'), /CSV UTF-8/],
  ['only blank rows', ',,\r\n \r\n', /is empty/],
  [
    'students whose cells are header words',
    'Ann,Lee,4401,Student\nSid,Rao,4402,Student\nBen,Adler,4403,Student',
    /no header row/,
  ],
  ['students with a missing score and no header', 'Ann Lee,4401,n/a,7.5\nBen Adler,4402,8,9', /no header row/],
  ['rows packed into one cell', '"Name,ID"\n"Ann Lee,4401"', /packed into one cell/],
  ['millions of line breaks', `Name,ID${'\r'.repeat(7_000_000)}x`, /too many rows or columns/],
  ['a stray quote', 'Name,ID\nAnn,S1\n"Bob" Lee,S2\nCy,S3', /quote.* row 3/],
  ['students under a title without a header', 'Class list\nAnn Lee,4401\nBen Adler,4402', /no header row/],
])('refuses %s', (_, content, expectedMessage) => {
  expect(readRoster(content).refused).toMatch(expectedMessage);
});

test('a roster reads back the same in any dialect, encoding and column order', () => {
  const word = fc.constantFrom('Ann', 'O’Neil', 'Lee,', '"Teddy"', 'Zoë', 'a;b', '林砚岫', 'نور', 'van');
  const fullName = fc.array(word, { minLength: 2, maxLength: 4 }).map((words) => words.join(' '));
  const encoders = {
    utf8: (text) => Buffer.from(text),
    utf8Bom: (text) => Buffer.from(`\uFEFF${text}`),
    utf16le: (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
    utf16be: (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  };
  const headers = { fullName: 'Name', studentId: 'Student ID', email: 'Email', other: 'Remarks' };
  const dialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    hasSeparatorLine: fc.boolean(),
    encoding: fc.constantFrom(...Object.keys(encoders)),
    fields: fc.shuffledSubarray(Object.keys(headers), { minLength: 4 }),
    titleRows: fc.array(fc.constantFrom([''], ['Class list, spring; 2027'], ['CRN', '20871']), { maxLength: 4 }),
  });

  fc.assert(
    fc.property(
      fc.array(fullName, { minLength: 1 }),
      dialect,
      (names, { fields, titleRows, encoding, hasSeparatorLine, ...config }) => {
        const students = names.map((name, index) => ({
          fullName: name,
          studentId: `00${index}7`,
          email: `s${index}@example.edu`,
        }));
        const rows = [headers, ...students, { fullName: 'No Number' }].map((row) =>
          fields.map((field) => row[field] ?? ''),
        );
        const text =
          (hasSeparatorLine ? `sep=${config.delimiter}${config.newline}` : '') +
          Papa.unparse([...titleRows, ...rows], config);
        expect(readRoster(encoders[encoding](text))).toEqual({
          students,
          rejectedRows: [titleRows.length + rows.length],
          warnings: [],
        });
      },
    ),
    { numRuns: 400 },
  );
});

test('arbitrary content gives a result or a refusal', () => {
  const token = fc.constantFrom(
    'Name',
    'ID',
    'Email',
    'sep=',
    ',',
    ';',
    '\t',
    '"',
    '\n',
    '\r',
    ' ',
    '=',
    '#',
    '1',
    'a@b.co',
    '\uFEFF',
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array({ maxLength: 200 }), fc.string({ unit: token, maxLength: 60, size: 'max' })),
      (content) => {
        expect(Object.keys(readRoster(content))[0]).toMatch(/^(students|refused)$/);
      },
    ),
    { numRuns: 2000 },
  );
});
