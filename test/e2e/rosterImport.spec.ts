import { createCsvFile } from '../../dev/scripts/createAppDriver';
import expectedResults from '../fixtures/rosters/expected.json';
import { ACCEPTANCE_ROSTER, expect, getRosterPath, test } from './fixtures';

const openMapping = async (app, file) => {
  await app.addCourse();
  await app.pickFile('Import CSV', file);
};

const openPreview = async (app, file = ACCEPTANCE_ROSTER) => {
  await openMapping(app, file);
  await app.tapControl(/^Preview \d/);
};

const fixRowNine = async (app) => {
  await app.tapControl('Fix row 9');
  await app.fillFields({ 'Student ID': 'S270008' });
  await app.tapControl('Save');
};

const expectCounts = (app, accepted, rejected) =>
  expect(app.findControl(/accepted|rejected/, 'group')).toHaveText([`${accepted}accepted`, `${rejected}rejected`]);

test('acceptance 3: 30 valid rows are accepted and the 2 without an ID are flagged by number', async ({ app }) => {
  await openPreview(app);
  await expectCounts(app, 30, 2);
  await expect(app.findText(/^Row \d/)).toHaveText([/^Row 9 /, /^Row 24 /]);
  await expect(app.findText('Student ID is missing')).toHaveCount(2);
});

test('a fresh install reaches its first mark in at most 15 taps', async ({ app }) => {
  const tapCount = await app.countTaps(async () => {
    await app.setUpSection(ACCEPTANCE_ROSTER);
    await app.tapControl('Start session');
    await app.tapSeats(1);
  });
  await expect(app.findSeat(1)).toHaveAccessibleName(/Present$/);
  expect(tapCount).toBe(13);
});

for (const fileName of [
  'banner-class-list.csv',
  'blackboard-utf16le-tab.xls',
  'korean-registrar.csv',
  'spanish-sep-line.csv',
]) {
  test(`${fileName} imports with the suggested mapping`, async ({ app }) => {
    await app.addCourse();
    await app.tapControl('Roster', 'tab');
    await app.importRoster(getRosterPath(fileName));
    await app.tapControl('Done');
    const expectedLabels = expectedResults[fileName].students.map(
      ({ fullName, studentId }) => `${fullName}, ID ${studentId}, No seat`,
    );
    await expect
      .poll(async () => (await app.listLabels(app.findControl(/, ID /))).sort())
      .toEqual(expectedLabels.sort());
  });
}

test('a refusal names the cause and offers another file', async ({ app }) => {
  await openMapping(app, getRosterPath('xlsx-renamed.csv'));
  await expect(app.findText(/Excel workbook.*CSV UTF-8/)).toBeVisible();
  await app.pickFile('Choose another file', ACCEPTANCE_ROSTER);
  await expect(app.findControl('Preview 32 rows')).toBeEnabled();
});

test('a missing guess asks for the column', async ({ app }) => {
  await openMapping(app, getRosterPath('google-classroom-grades.csv'));
  await expect(app.findControl('Preview 6 rows')).toBeDisabled();
  await app.tapControl('Student ID: Choose');
  await app.tapControl(/^Email Address/, 'radio');
  await app.tapControl('Preview 6 rows');
  await expectCounts(app, 4, 2);
});

test('the header row can be changed', async ({ app }) => {
  await openMapping(app, getRosterPath('canvas-gradebook.csv'));
  await app.tapControl('Change header row');
  await app.tapControl(/^Row 2,/, 'radio');
  await expect(app.findText('6 rows below it')).toBeVisible();
});

test('the name can be taken from two chosen columns', async ({ app }) => {
  await openMapping(app, createCsvFile('Sukunimi,Etunimi,ID\nLee,Ann,4401\nAdler,Ben,4402'));
  for (const [field, choice] of [
    [/^Name:/, /^Choose two columns/],
    [/^Given name:/, /^Etunimi/],
    [/^Family name:/, /^Sukunimi/],
  ]) {
    await app.tapControl(field);
    await app.tapControl(choice, 'radio');
  }
  await expect(app.findText('Ann Lee · Ben Adler')).toBeVisible();
});

test('fixing a row updates the counts', async ({ app }) => {
  await openPreview(app);
  await fixRowNine(app);
  await expectCounts(app, 31, 1);
});

test('leaving a row out updates the counts', async ({ app }) => {
  await openPreview(app);
  await app.tapControl('New 30', 'tab');
  await app.tapButtons('Edit row 2', 'Leave this row out');
  await expectCounts(app, 29, 2);
});

test('going back to the mapping keeps the fixes', async ({ app }) => {
  await openPreview(app);
  await fixRowNine(app);
  await app.tapButtons('Continue with 31', 'Back', 'Back', 'Preview 32 rows');
  await expectCounts(app, 31, 1);
});

test('merged duplicates name their rows', async ({ app }) => {
  await openPreview(app, getRosterPath('duplicate-ids.csv'));
  await app.tapControl('New 3', 'tab');
  await expect(app.findText(/^Merged from/)).toHaveText(['Merged from rows 2, 4, 7', 'Merged from rows 3, 6']);
});

test('a re-import shows old and new values, and who is missing from the file', async ({ app }) => {
  await app.setUpSection();
  await app.tapControl('Roster', 'tab');
  await app.pickFile('Import CSV', createCsvFile('Name,ID,Email\nAnn Lee,S1,lee@example.edu\nBen Adler,S2,'));
  await app.tapControl('Preview 2 rows');
  await expect(app.findText('E-mail: ann@example.edu → lee@example.edu')).toBeVisible();
  await expect(app.findText('kept on the roster: Cy Okafor')).toBeVisible();
});

test('a failed import can be retried', async ({ app }) => {
  await openPreview(app);
  await app.setPanelSwitch('Database', 'writes fail');
  await app.tapButtons('Continue with 30', 'Import 30 students');
  await expect(app.findText('the roster is unchanged')).toBeVisible();
  await app.setPanelSwitch('Database', 'works');
  await app.tapControl('Import 30 students');
  await expect(app.findText('Roster imported')).toBeVisible();
});
