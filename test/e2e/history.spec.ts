import { getCenterPoint } from '../../dev/scripts/createAppDriver';
import { expect, test } from './fixtures';

const THREE_TAPS = [
  '09:01:07, Unmarked to Present, Tap',
  '09:01:08, Present to Absent, Tap',
  '09:14:52, Absent to Late, Tap',
];

test.beforeEach(async ({ app }) => {
  await app.setUpSection();
  await app.tapControl('Start session');
  for (const time of ['09:01:07', '09:01:08', '09:14:52']) {
    await app.setTime(`2027-01-12T${time}`);
    await app.tapSeats(1);
  }
});

const excuseStudent = async (app) => {
  await app.openDetail(1);
  await app.tapControl('Edit status');
  await app.tapControl('Excused', 'radio');
  await app.fillFields({ 'Reason (optional)': 'medical' });
  await app.tapControl('Save');
};

const expectHistory = (app, ...laterEntries) => expect.poll(app.listHistory).toEqual([...THREE_TAPS, ...laterEntries]);

test('acceptance 4: three taps show L and three Tap events timed to the second', async ({ app }) => {
  await expect(app.findControl('Seat 1, Ann Lee, Late').getByText('L', { exact: true })).toBeVisible();
  await app.openDetail(1);
  await expectHistory(app);
});

test('acceptance 5: editing to E with a reason adds an Edit entry and keeps the earlier events', async ({ app }) => {
  await excuseStudent(app);
  await expectHistory(app, '09:14:52, Late to Excused, Edit, Reason: medical');
  await expect(app.findControl('Seat 1, Ann Lee, Excused')).toBeVisible();
});

test('a dispute after the session shows its date', async ({ app }) => {
  await app.tapButtons('End session', 'Mark them Present');
  await expect(app.findControl('Reopen session')).toBeVisible();
  await app.setTime('2027-02-03T16:30:05');
  await excuseStudent(app);
  await expectHistory(app, '09:14:52, Session ended', '3 Feb 2027, 16:30:05, Late to Excused, Edit, Reason: medical');
});

test('an arrival edit shows the new time and keeps the old one', async ({ app }) => {
  await app.openDetail(1);
  await app.tapControl('Edit arrival time');
  await app.fillFields({ Minute: '05' });
  await app.tapControl('Save');
  await expect(app.page.getByTestId('arrival-time')).toHaveText('09:05');
  await expectHistory(app, '09:14:52, Arrival set to 09:05, Edit, Was: 09:14:52');
});

test('the arrival time is a dash while the student is excused', async ({ app }) => {
  await excuseStudent(app);
  await expect(app.page.getByTestId('arrival-time')).toHaveText('—');
});

test('a half-typed note is saved when the sheet is dismissed', async ({ app }) => {
  await app.openDetail(1);
  await app.tapControl('Edit note');
  await app.fillFields({ 'Note for this session': 'Left for the' });
  await app.page.touchscreen.tap(195, 20);
  await expectHistory(app, '09:14:52, Note added, Edit, “Left for the”');
});

test('dismissing the sheet over a seat does not mark that seat', async ({ app }) => {
  const { x, y } = await getCenterPoint(app.findSeat(2));
  await app.openDetail(1);
  await app.page.touchscreen.tap(x, y);
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.findControl('Seat 2, Ben Adler, Unmarked')).toBeVisible();
});

test('the session log lists the whole class with End and Reopen', async ({ app }) => {
  await app.tapSeats(2);
  await app.tapButtons('End session', 'Mark them Absent', 'Reopen session', 'Session options', 'Session log');
  await expect
    .poll(async () => (await app.listHistory()).slice(2))
    .toEqual([
      '09:14:52, Ann Lee, Absent to Late, Tap',
      '09:14:52, Ben Adler, Unmarked to Present, Tap',
      '09:14:52, Cy Okafor, Unmarked to Absent, Bulk',
      '09:14:52, Session ended',
      '09:14:52, Session reopened',
    ]);
});

test('times recorded on both sides of a daylight-saving change stay as the clock showed them', async ({ app }) => {
  for (const utcTime of ['2027-03-28T00:59:59Z', '2027-03-28T01:00:01Z']) {
    await app.page.clock.setFixedTime(utcTime);
    await app.tapSeats(1);
  }
  await app.openDetail(1);
  await expectHistory(
    app,
    '28 Mar 2027, 01:59:59, Late to Present, Tap',
    '28 Mar 2027, 03:00:01, Present to Absent, Tap',
  );
});
