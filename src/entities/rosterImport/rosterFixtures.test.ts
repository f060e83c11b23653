import { readFileSync } from 'node:fs';

import expectedResults from '../../../test/fixtures/rosters/expected.json';
import { readRoster } from '../../../test/support/readRoster';

const REFUSAL_MESSAGES = {
  'empty.csv': /is empty/,
  'french-windows-1252.csv': /not UTF-8.*CSV UTF-8/,
  'google-classroom-grades.csv': /No student ID column/,
  'header-only.csv': /no student rows/,
  'no-header.csv': /no header row/,
  'unclosed-quote.csv': /unclosed quote.* row 4/,
  'xlsx-renamed.csv': /Excel workbook/,
};

const fileNames = Object.keys(expectedResults);
const isRefused = (fileName) => expectedResults[fileName].refused || expectedResults[fileName].mayRefuse;
const readFixture = (fileName) => readRoster(readFileSync(`test/fixtures/rosters/${fileName}`));

test.each(fileNames.filter((fileName) => !isRefused(fileName)))('reads %s', (fileName) => {
  const { students, rejectedRows } = expectedResults[fileName];
  expect(readFixture(fileName)).toMatchObject({ students, rejectedRows });
});

test.each(fileNames.filter(isRefused))('refuses %s and names the cause', (fileName) => {
  expect(readFixture(fileName).refused).toMatch(REFUSAL_MESSAGES[fileName]);
});
