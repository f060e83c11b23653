import { z } from 'zod';

import {
  type Cell,
  type CellKind,
  type CellPosition,
  createCell,
  createLayout,
  findCell,
  type Layout,
  listSeats,
  MAX_GRID_SIZE,
  numberSeats,
  type SeatCell,
} from './layout';
import { createTextSchema } from './text';

export const PAINT_SCOPES = ['Cell', 'Row', 'Column'] as const;

export type PaintScope = (typeof PAINT_SCOPES)[number];

const DEFAULT_SEAT_COUNT = 30;
const COLUMNS_PER_ROW = 1.2;
const MAX_SEAT_NUMBER_LENGTH = 6;

const isSamePosition = (a: CellPosition, b: CellPosition): boolean => a.r === b.r && a.c === b.c;

const mapCells = (layout: Layout, mapCell: (cell: Cell) => Cell): Layout => ({
  ...layout,
  cells: numberSeats(layout.cells.map(mapCell)),
});

/** Returns null unless `text` is a whole number from 1 to `MAX_GRID_SIZE`. */
export const parseGridSize = (text: string): number | null => {
  const size = /^\d+$/.test(text) ? Number(text) : 0;
  return size >= 1 && size <= MAX_GRID_SIZE ? size : null;
};

/** Returns a room of seats, slightly wider than deep, that holds `studentCount` students, up to the size limit. */
export const suggestLayout = (studentCount: number): Layout => {
  const seatCount = studentCount || DEFAULT_SEAT_COUNT;
  const cols = Math.min(MAX_GRID_SIZE, Math.ceil(Math.sqrt(seatCount * COLUMNS_PER_ROW)));
  return createLayout(Math.min(MAX_GRID_SIZE, Math.ceil(seatCount / cols)), cols);
};

/** Added cells are seats, except where they extend a row or column that is all aisle. */
export const resizeLayout = (layout: Layout, rows: number, cols: number): Layout => {
  const otherCells = layout.cells.filter((cell) => cell.kind !== 'Aisle');
  const mixedRows = new Set(otherCells.map((cell) => cell.r));
  const mixedColumns = new Set(otherCells.map((cell) => cell.c));
  return createLayout(rows, cols, ({ r, c }) => {
    const extendsAisle = (r < layout.rows && !mixedRows.has(r)) || (c < layout.cols && !mixedColumns.has(c));
    return findCell(layout, { r, c }) ?? createCell({ r, c }, extendsAisle ? 'Aisle' : 'Seat');
  });
};

export const paintCells = (layout: Layout, target: CellPosition, scope: PaintScope, kind: CellKind): Layout =>
  mapCells(layout, (cell) => {
    const isInScope = (scope === 'Column' || cell.r === target.r) && (scope === 'Row' || cell.c === target.c);
    return isInScope && cell.kind !== kind ? createCell(cell, kind) : cell;
  });

/** An empty `seatNo` restores automatic numbering. */
export const setSeatNumber = (layout: Layout, { r, c }: CellPosition, seatNo: string): Layout => {
  const seat: Cell = seatNo ? { r, c, kind: 'Seat', seatNo, isCustomNumber: true } : createCell({ r, c }, 'Seat');
  return mapCells(layout, (cell) => (isSamePosition(cell, seat) ? seat : cell));
};

/** Accepts a number that no other seat of `layout` has, ignoring case. */
export const createSeatNumberSchema = (layout: Layout, seat: SeatCell): z.ZodString => {
  const otherSeats = listSeats(layout).filter((other) => !isSamePosition(other, seat));
  return createTextSchema(MAX_SEAT_NUMBER_LENGTH).refine(
    (seatNo) => otherSeats.every((other) => other.seatNo.toLowerCase() !== seatNo.toLowerCase()),
    'Another seat already has this number',
  );
};
