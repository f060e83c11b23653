import { createTestSection } from '../../test/support/createTestSection';
import { createCell, createLayout } from '../entities/layout';
import { paintCells } from '../entities/layoutEditing';

let app;
beforeEach(async () => {
  app = await createTestSection();
});

test('a taken seat swaps', async () => {
  await app.seatingService.assignSeat(app.sectionId, app.ann.id, '3');
  expect(await app.getSeats()).toEqual({ Ann: '3', Ben: '2', Cy: '1', Di: null });
});

test('an unseated student who takes a seat unseats its occupant', async () => {
  await app.seatingService.assignSeat(app.sectionId, app.di.id, '1');
  expect(await app.getSeats()).toMatchObject({ Ann: null, Di: '1' });
});

test.each(['alphabetical', 'random'])('%s auto-assign moves no seated student', async (order) => {
  await app.layoutService.saveLayout(app.sectionId, createLayout(1, 5));
  await app.seatingService.assignSeat(app.sectionId, app.ann.id, '5');
  await app.seatingService.autoAssignSeats(app.sectionId, order);
  expect(await app.getSeats()).toEqual({ Ann: '5', Ben: '2', Cy: '3', Di: '1' });
});

test('auto-assign reports who is left over', async () => {
  expect(await app.seatingService.autoAssignSeats(app.sectionId, 'alphabetical')).toMatchObject([
    { fullName: 'Di Rao' },
  ]);
});

test('students keep their cell when seats are renumbered', async () => {
  await app.layoutService.saveLayout(app.sectionId, paintCells(createLayout(1, 3), { r: 0, c: 0 }, 'Cell', 'Door'));
  expect(await app.getSeats()).toEqual({ Ann: null, Ben: '1', Cy: '2', Di: null });
});

test('a room without a seat is refused', async () => {
  const layout = createLayout(2, 2, (position) => createCell(position, 'Empty'));
  await expect(app.layoutService.saveLayout(app.sectionId, layout)).rejects.toThrow('at least one seat');
});
