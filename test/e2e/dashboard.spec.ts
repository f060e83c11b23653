import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.setUpSection();
  await app.tapControl('Dashboard', 'tab');
});

test('acceptance 6: with N = 3, 1 absence and 4 lates are 2 effective absences', async ({ app }) => {
  for (const taps of [[1], [1, 1], [1, 1], [1, 1], [1, 1]]) await app.holdSession(...taps);
  await expect(app.findControl(/^Ann Lee/)).toHaveAccessibleName(/rate 80%, lates 4, absences 1, effective absences 2/);
});

test('acceptance 7: with threshold 3, 2 effective absences flag the student at risk', async ({ app }) => {
  await app.holdSession(1, 2);
  await app.holdSession(1);
  await expect(app.findControl(/^Ann Lee/)).toContainText('At risk');
  await expect(app.findText('At risk')).toHaveCount(1);
});

test('the section’s threshold can be edited', async ({ app }) => {
  await app.holdSession(1);
  await app.tapControl('Edit absence rules');
  await app.fillFields({ 'Warning threshold': '1' });
  await app.tapControl('Save');
  await expect(app.findControl(/^Ann Lee/)).toContainText('Over');
});

test('sorting by rate puts the lowest first', async ({ app }) => {
  await app.holdSession(3);
  await app.tapControl('Sort by rate');
  await expect(app.findControl(/, rate /)).toHaveText([/^Cy/, /^Ann/, /^Ben/]);
});

test('an open session counts once it is ended from the notice', async ({ app }) => {
  await app.tapControl('Start session');
  await app.tapSeats(1);
  await app.tapControl('Back');
  await expect(app.findControl(/^Ann Lee, rate —/)).toBeVisible();
  await app.tapButtons('End the session of Tue 12 Jan', 'Mark them Absent');
  await expect(app.findControl(/^Ann Lee, rate 100%/)).toBeVisible();
});

test('an edit from the student’s history updates the calendar', async ({ app }) => {
  await app.holdSession(1);
  await app.tapButtons(/^Ann Lee/, 'Tue 12 Jan 2027 · 09:00, Absent', 'Edit status');
  await app.tapControl('Excused', 'radio');
  await app.tapButtons('Save', 'Done');
  await expect(app.findControl('12 Jan 2027, Excused')).toBeVisible();
});
