import fc from 'fast-check';

import { CELL_KINDS, createCell, createLayout } from '../../../entities/layout';
import { paintCells } from '../../../entities/layoutEditing';
import { computeRoomGeometry, findItemAtPoint, getFrameCenter } from './geometry';

const computeGeometry = (layout, options) =>
  computeRoomGeometry({
    layout,
    viewportWidth: 390,
    minCellWidth: 52,
    baseCellSize: 62,
    hasNarrowAisles: true,
    ...options,
  });

const geometryArbitrary = fc
  .record({
    rows: fc.integer({ min: 1, max: 8 }),
    cols: fc.integer({ min: 1, max: 30 }),
    kinds: fc.array(fc.constantFrom(...CELL_KINDS), { minLength: 1 }),
    options: fc.record({
      viewportWidth: fc.integer({ min: 280, max: 1400 }),
      isRotated: fc.boolean(),
      trayCount: fc.nat(12),
    }),
  })
  .map(({ rows, cols, kinds, options }) =>
    computeGeometry(
      createLayout(rows, cols, (position) =>
        createCell(position, kinds[(position.r * cols + position.c) % kinds.length]),
      ),
      options,
    ),
  );

test('a small room fills the width', () => {
  const { left, width } = computeGeometry(createLayout(2, 5)).items.at(-1).frame;
  expect(left + width).toBe(378);
});

test('an aisle column is narrow', () => {
  const { items } = computeGeometry(paintCells(createLayout(1, 3), { r: 0, c: 1 }, 'Column', 'Aisle'));
  expect(items.map(({ frame }) => frame.width)).toEqual([174, 10, 174]);
});

test('the view from the desk is a rotation, not a mirror image', () => {
  const { items } = computeGeometry(createLayout(2, 2), { isRotated: true });
  const readingOrder = [...items].sort((a, b) => a.frame.top - b.frame.top || a.frame.left - b.frame.left);
  expect(readingOrder.map(({ cell }) => cell.seatNo)).toEqual(['4', '3', '2', '1']);
});

test('no seat is ever under 44 points', () => {
  fc.assert(
    fc.property(geometryArbitrary, ({ items }) => {
      const seats = items.filter(({ cell }) => !cell || cell.kind === 'Seat');
      expect(seats.filter(({ frame }) => Math.min(frame.width, frame.height) < 44)).toEqual([]);
    }),
  );
});

test('the centre of each item hits that item', () => {
  fc.assert(
    fc.property(geometryArbitrary, (geometry) => {
      expect(geometry.items.filter((item) => findItemAtPoint(geometry, getFrameCenter(item.frame)) !== item)).toEqual(
        [],
      );
    }),
  );
});
