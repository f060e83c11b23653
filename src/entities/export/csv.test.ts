import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv } from './csv';

const parseCsv = (text) => Papa.parse(text.slice(0, -2), { delimiter: ',', newline: '\r\n' }).data;

test('writes a byte-order mark, CRLF and RFC 4180 quoting', () => {
  expect(formatCsv([['a,b', 'say "hi"', 'x\ny', 3]])).toBe('\uFEFF"a,b","say ""hi""","x\ny",3\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '＝1'])('neutralises the formula %j', (field) => {
  expect(parseCsv(formatCsv([[field]]))).toEqual([[`'${field}`]]);
});

test('any text that is not a formula reads back unchanged', () => {
  const field = fc.string({ unit: fc.constantFrom(...'a,;"\r\n\t =学é<') }).map((text) => `x${text}`);
  fc.assert(
    fc.property(fc.array(fc.array(field, { minLength: 1 }), { minLength: 1 }), (rows) => {
      expect(parseCsv(formatCsv(rows))).toEqual(rows);
    }),
  );
});
