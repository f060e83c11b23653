import { expect, SMALL_ROSTER, test } from './fixtures';

const openNewRoom = async (app, rows, columns) => {
  await app.addCourse();
  await app.tapControl('Layout', 'tab');
  await app.tapControl('Draw room');
  await app.fillFields({ Rows: rows, Columns: columns });
};

const renumberFirstSeat = async (app, seatNo) => {
  await app.tapControl('Seat number', 'radio');
  await app.tapControl(/^Row 1, column 1,/);
  await app.fillFields({ 'Seat number': seatNo });
  await app.tapControl('Save');
};

test('acceptance 2: a 5x6 room with an aisle in column 3 has seats 1 to 25 that skip the aisle', async ({ app }) => {
  await openNewRoom(app, '5', '6');
  await app.tapControl('Aisle', 'radio');
  await app.tapControl('Column', 'radio');
  await app.tapButtons(/^Row 2, column 3,/, 'Save room', 'Edit room');

  const expectedCells = [0, 5, 10, 15, 20].flatMap((offset) =>
    [offset + 1, offset + 2, 'Aisle', offset + 3, offset + 4, offset + 5].map(String),
  );
  await expect(app.findControl(/^Row \d/)).toHaveText(expectedCells);
});

test('the suggested room fits the roster that was just imported', async ({ app }) => {
  await app.addCourse();
  await app.importRoster(SMALL_ROSTER);
  await app.tapControl('Seat new students');
  await expect(app.findText('4 seats · 3 students on the roster')).toBeVisible();
});

test('a room without a seat is refused', async ({ app }) => {
  await openNewRoom(app, '1', '1');
  await app.tapButtons(/^Row 1, column 1,/, 'Save room');
  await expect(app.findText('needs at least one seat')).toBeVisible();
});

test('a size over 30 cannot be saved', async ({ app }) => {
  await openNewRoom(app, '31', '6');
  await expect(app.findText('Enter 1 to 30')).toBeVisible();
  await expect(app.findControl('Save room')).toBeDisabled();
});

test('an edited seat number is saved', async ({ app }) => {
  await openNewRoom(app, '1', '2');
  await renumberFirstSeat(app, 'A1');
  await app.tapControl('Save room');
  await expect(app.findControl(/^Seat /, 'group')).toHaveText(['A1', '2']);
});

test('a duplicate seat number is refused', async ({ app }) => {
  await openNewRoom(app, '1', '2');
  await renumberFirstSeat(app, '2');
  await expect(app.findText('Another seat already has this number')).toBeVisible();
});

test('shrinking the room warns by name before it unseats anyone', async ({ app }) => {
  await app.setUpSection();
  await app.tapControl('Layout', 'tab');
  await app.tapButtons('Edit room', 'Fewer rows', 'Save room');
  await expect(app.findControl('1 student loses their seat', 'dialog')).toContainText('Cy Okafor');
});

test('leaving with unsaved changes asks first', async ({ app }) => {
  await openNewRoom(app, '2', '2');
  await app.tapButtons('Back', 'Discard');
  await expect(app.findText('No room yet')).toBeVisible();
});
