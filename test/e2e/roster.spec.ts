import { getCenterPoint } from '../../dev/scripts/createAppDriver';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.setUpSection();
  await app.tapControl('Roster', 'tab');
});

const addStudent = async (app, studentNumber) => {
  await app.tapControl('Add student');
  await app.fillFields({ 'Full name': 'Di Rao', 'Student ID': studentNumber });
  await app.tapControl('Save');
};

test('an added student is listed without a seat', async ({ app }) => {
  await addStudent(app, '007');
  await expect(app.findControl('Di Rao, ID 007, No seat')).toBeVisible();
});

test('a duplicate ID names its owner', async ({ app }) => {
  await addStudent(app, 's1');
  await expect(app.findText('Ann Lee already has this student ID')).toBeVisible();
});

test('an edit shows in the list', async ({ app }) => {
  await app.tapControl(/^Ann Lee/);
  await app.fillFields({ 'Full name': 'Ann Park' });
  await app.tapControl('Save');
  await expect(app.findControl('Ann Park, ID S1, Seat 1')).toBeVisible();
});

test('a removed student leaves the dashboard', async ({ app }) => {
  await app.tapButtons(/^Ann Lee/, 'Remove from roster', 'Remove student');
  await app.tapControl('Dashboard', 'tab');
  await expect(app.findControl(/, rate /)).toHaveText([/^Ben/, /^Cy/]);
});

test('dragging a chip onto a seat seats the student', async ({ app }) => {
  await addStudent(app, 'S4');
  await app.tapControl('Seat students');
  await app.dragTouch(await getCenterPoint(app.findControl('Di Rao', 'radio')), await getCenterPoint(app.findSeat(4)));
  await expect(app.findControl('Seat 4, Di Rao')).toBeVisible();
});

test('tapping a name and then a seat seats the student', async ({ app }) => {
  await addStudent(app, 'S4');
  await app.tapControl('Seat students');
  await app.tapControl('Di Rao', 'radio');
  await app.tapSeats(4);
  await expect(app.findControl('Seat 4, Di Rao')).toBeVisible();
});

test('tapping two taken seats swaps their students', async ({ app }) => {
  await app.tapControl('Seat students');
  await app.tapSeats(1, 3);
  await expect(app.findControl(/^Seat [13],/)).toHaveText([/Cy/, /Ann/]);
});
