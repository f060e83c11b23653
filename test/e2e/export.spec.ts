import JSZip from 'jszip';

import { createCsvFile } from '../../dev/scripts/createAppDriver';
import { createApp, expect, test } from './fixtures';

const readBackupContents = async ({ buffer }) => {
  const files = Object.values((await JSZip.loadAsync(buffer)).files).filter(({ name }) => name !== 'manifest.json');
  return Object.fromEntries(await Promise.all(files.map(async (file) => [file.name, await file.async('string')])));
};

const readFirstSeatHistory = async (app) => {
  await app.tapControl('Resume Lab A');
  await app.openDetail(1);
  const history = await app.listHistory();
  await app.tapButtons('Done', 'Back');
  return history;
};

test('acceptance 8: the CSV of three closed sessions has their dates, letters and totals', async ({ app }) => {
  await app.setUpSection();
  for (const [day, taps] of [
    [12, [1]],
    [14, [2, 2]],
    [19, [1, 3]],
  ]) {
    await app.setTime(`2027-01-${day}T09:00:00`);
    await app.holdSession(...taps);
  }
  await app.tapButtons('Section options', 'Export');

  expect((await app.downloadFile('Share CSV')).buffer.toString().split('\r\n')).toEqual([
    '\uFEFFID,Name,2027-01-12,2027-01-14,2027-01-19,P,A,L,E,Effective absences',
    'S1,Ann Lee,A,P,A,1,2,0,0,2',
    'S2,Ben Adler,P,L,P,2,0,1,0,0',
    'S3,Cy Okafor,P,P,A,2,1,0,0,1',
    '',
  ]);
});

test('acceptance 9: a backup restored on a fresh device matches in every table and in the order of history', async ({
  app,
  browser,
}) => {
  await app.page.goto('/?sample=class');
  await app.tapControl('Resume Lab A');
  await app.tapSeats(1, 1);
  await app.setTime('2027-01-12T08:30:00');
  await app.tapSeats(1);
  await app.tapControl('Back');
  await app.openArea('Export');
  const backup = await app.downloadFile('Share backup');

  const otherContext = await browser.newContext({ timezoneId: 'Pacific/Auckland' });
  const otherApp = await createApp(await otherContext.newPage());
  await otherApp.page.goto('/');
  await otherApp.openArea('Export');
  await otherApp.pickFile('Restore backup', backup);
  await otherApp.tapControl('Replace all data');

  expect(await readFirstSeatHistory(otherApp)).toEqual([
    '09:00:00, Unmarked to Present, Tap',
    '09:00:00, Present to Absent, Tap',
    '08:30:00, Absent to Late, Tap',
  ]);
  await otherApp.openArea('Export');
  expect(await readBackupContents(await otherApp.downloadFile('Share backup'))).toEqual(
    await readBackupContents(backup),
  );
  await otherContext.close();
});

test.describe('with an existing course', () => {
  test.beforeEach(async ({ app }) => {
    await app.addCourse('Algebra');
    await app.tapButtons('Section options', 'Export');
  });

  const expectCourses = (app, names) => expect(app.page.getByRole('heading')).toHaveText(['Courses', ...names]);

  test('a corrupt backup is refused and changes nothing', async ({ app }) => {
    await app.pickFile('Restore backup', createCsvFile('not a zip'));
    await expect(app.page.getByRole('alert')).toHaveText('Backup could not be read');
    await app.tapButtons('Back', 'Back');
    await expectCourses(app, ['Algebra']);
  });

  test('a restore shows the file’s contents and can be cancelled', async ({ app }) => {
    await app.pickFile('Restore backup', 'test/fixtures/v1/backup.zip');
    await expect(app.page.getByRole('dialog')).toContainText('2 sessions with 10 history entries');
    await app.tapButtons('Cancel', 'Back', 'Back');
    await expectCourses(app, ['Algebra']);
  });

  test('a restore replaces the course at once', async ({ app }) => {
    await app.pickFile('Restore backup', 'test/fixtures/v1/backup.zip');
    await app.tapControl('Replace all data');
    await expectCourses(app, ['Cell Biology']);
  });
});

test('the hall’s chart prints on as many pages as it numbers', async ({ app, context }) => {
  await app.page.goto('/?sample=hall');
  await app.openArea('Export');
  const [printView] = await Promise.all([context.waitForEvent('page'), app.tapControl('Share PDF')]);
  await expect(printView.getByText('page 4 of 4')).toBeAttached();
  const pdf = await printView.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(4);
});
