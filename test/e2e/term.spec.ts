import { generateRosterCsv } from '../../dev/samples/generateRosterCsv';
import { createCsvFile } from '../../dev/scripts/createAppDriver';
import { expect, test } from './fixtures';

const SEMINAR_NAMES = 'Ann Ben Cy Di Eve Fay Gil Hal Ivy Jo Kit Lou'.split(' ');

const createSeminarFile = (names) =>
  createCsvFile(
    [
      'First name;Last name;Student number;E-mail',
      ...names.map((name) => `${name};Sato;7${name};${name}@example.edu`),
    ].join('\r\n'),
  );

test('a whole term, from an empty install to a restored backup', async ({ app }) => {
  test.slow();

  await test.step('set up a 240-seat hall and hold its first lecture', async () => {
    await app.addCourse('Economics', 'ECON 101', 'Lecture');
    await app.importRoster(createCsvFile(generateRosterCsv(240, 8, 'term')));
    await app.tapControl('Seat new students');
    await app.fillFields({ Rows: '12', Columns: '21' });
    await app.tapControl('Column', 'radio');
    await app.tapButtons(/^Row 1, column 6,/, 'Save room', 'Auto-assign', 'Random');
    await expect(app.findText('Everyone has a seat')).toBeVisible();
    await app.tapControl('Done');
    await app.holdSession(2, 23, 23);
    await expect(app.findControl(/238 Present, 1 Absent, 1 Late/)).toBeVisible();
    await app.tapControl('Back');
  });

  await test.step('set up a 12-student seminar, which Ann and Ben miss twice', async () => {
    await app.setUpSection(createSeminarFile(SEMINAR_NAMES), 'Ethics', 'PHIL 310', 'Seminar');
    await app.holdSession(1, 2);
    await app.setTime('2027-01-19T09:00:00');
    await app.holdSession(1, 2, 12, 12);
  });

  await test.step('Lou drops out, and a re-import adds Max as a late joiner', async () => {
    await app.tapControl('Roster', 'tab');
    await app.tapButtons(/^Lou Sato/, 'Remove from roster', 'Remove student');
    await app.importRoster(createSeminarFile([...SEMINAR_NAMES.slice(0, -1), 'Max']));
    await app.tapButtons('Seat new students', 'Auto-assign', 'Alphabetical');
    await expect(app.findControl('Seat 12, Max Sato')).toBeVisible();
    await app.tapControl('Done');
  });

  await test.step('the room changes, and Ann moves to a new row', async () => {
    await app.tapControl('Layout', 'tab');
    await app.tapButtons('Edit room', 'More rows');
    await app.tapControl('Door', 'radio');
    await app.tapButtons(/^Row 1, column 1,/, 'Save room', 'Save and unseat');
    await app.tapControl('Ann Sato', 'radio');
    await app.tapButtons('Seat 15, empty', 'Done');
    await app.setTime('2027-01-26T09:00:00');
    await app.holdSession();
  });

  await test.step('Ann disputes her first absence, on the chart as it was', async () => {
    await app.tapControl('Sessions', 'tab');
    await app.tapControl(/^Tue 12 Jan 2027/);
    await expect(app.findControl('Seat 12, Lou Sato (removed), Present')).toBeVisible();
    await app.longPressButton('Seat 1, Ann Sato, Absent');
    await app.tapControl('Edit status');
    await app.tapControl('Excused', 'radio');
    await app.tapButtons('Save', 'Done', 'Back');
  });

  await test.step('only Ben gets a notice', async () => {
    await app.tapButtons('Section options', 'Send absence notices');
    await app.setUpResend();
    await app.tapButtons('Send 1 notice…', 'Send', 'Done', 'Back');
    await expect(app.page.locator('#panel pre')).toHaveText([/^To: Ben@example\.edu.*absence count at 2/s]);
  });

  await app.tapButtons('Section options', 'Export');
  const csv = (await app.downloadFile('Share CSV')).buffer.toString();
  expect(csv.split('\r\n')).toEqual(
    expect.arrayContaining([
      '7Ann,Ann Sato,E,A,P,1,1,0,1,1',
      '7Ben,Ben Sato,A,A,P,1,2,0,0,2',
      '7Lou,Lou Sato (removed),P,L,,1,0,1,0,0',
      '7Max,Max Sato,E,E,P,1,0,0,2,0',
    ]),
  );

  await test.step('a backup brings the deleted seminar back', async () => {
    const backup = await app.downloadFile('Share backup');
    await app.tapButtons('Back', 'Section options', 'Delete section');
    await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
    await app.tapControl('Delete section');
    await app.openArea('Export');
    await app.pickFile('Restore backup', backup);
    await app.tapButtons('Replace all data', /^Seminar, 12 students/, 'Section options', 'Export');
    expect((await app.downloadFile('Share CSV')).buffer.toString()).toBe(csv);
  });
});
