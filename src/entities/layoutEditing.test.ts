import fc from 'fast-check';

import { CELL_KINDS, createLayout, listSeats } from './layout';
import {
  createSeatNumberSchema,
  PAINT_SCOPES,
  paintCells,
  parseGridSize,
  resizeLayout,
  setSeatNumber,
  suggestLayout,
} from './layoutEditing';
import { layoutSchema } from './layoutSchema';

const formatCells = (layout) => layout.cells.map((cell) => cell.seatNo ?? cell.kind).join(' ');

test('seat numbers skip a painted column', () => {
  expect(formatCells(paintCells(createLayout(2, 3), { r: 0, c: 1 }, 'Column', 'Aisle'))).toBe('1 Aisle 2 3 Aisle 4');
});

test('painting a row changes only that row', () => {
  expect(formatCells(paintCells(createLayout(2, 2), { r: 0, c: 1 }, 'Row', 'Empty'))).toBe('Empty Empty 1 2');
});

test('editing a number does not shift the others', () => {
  expect(formatCells(setSeatNumber(createLayout(1, 3), { r: 0, c: 1 }, 'B7'))).toBe('1 B7 3');
});

test('an edited number survives renumbering', () => {
  const layout = setSeatNumber(createLayout(1, 4), { r: 0, c: 2 }, 'B7');
  expect(formatCells(paintCells(layout, { r: 0, c: 0 }, 'Cell', 'Door'))).toBe('Door 1 B7 3');
});

test('an empty number restores automatic numbering', () => {
  const layout = setSeatNumber(createLayout(1, 2), { r: 0, c: 0 }, 'X');
  expect(formatCells(setSeatNumber(layout, { r: 0, c: 0 }, ''))).toBe('1 2');
});

test('a number that another seat has is rejected', () => {
  const layout = createLayout(1, 2);
  expect(createSeatNumberSchema(layout, layout.cells[0]).safeParse('2').success).toBe(false);
});

test('added rows extend an aisle', () => {
  const layout = paintCells(createLayout(1, 3), { r: 0, c: 1 }, 'Column', 'Aisle');
  expect(formatCells(resizeLayout(layout, 2, 3))).toBe('1 Aisle 2 3 Aisle 4');
});

test.each([
  ['1', 1],
  ['30', 30],
  ['0', null],
  ['31', null],
  ['', null],
  ['2.', null],
])('the size "%s" parses to %s', (text, expected) => {
  expect(parseGridSize(text)).toBe(expected);
});

test('the suggested room seats the roster with less than a row to spare', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 900 }), (studentCount) => {
      const layout = suggestLayout(studentCount);
      expect(listSeats(layout).length).toBeGreaterThanOrEqual(studentCount);
      expect(listSeats(layout).length).toBeLessThan(studentCount + layout.cols);
    }),
  );
});

test('any sequence of edits keeps the layout valid and its seat numbers unique', () => {
  const size = fc.integer({ min: 1, max: 5 });
  const edit = fc.record({
    rows: size,
    cols: size,
    index: fc.nat(),
    scope: fc.constantFrom(...PAINT_SCOPES),
    kind: fc.constantFrom(...CELL_KINDS),
    seatNo: fc.nat(26).map(String),
  });
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      let layout = createLayout(3, 3);
      for (const { rows, cols, index, scope, kind, seatNo } of edits) {
        const cell = layout.cells[index % layout.cells.length];
        const canRenumber = cell.kind === 'Seat' && createSeatNumberSchema(layout, cell).safeParse(seatNo).success;
        layout = resizeLayout(
          canRenumber ? setSeatNumber(layout, cell, seatNo) : paintCells(layout, cell, scope, kind),
          rows,
          cols,
        );
        expect(layoutSchema.safeParse(layout).error).toBeUndefined();
      }
    }),
  );
});
