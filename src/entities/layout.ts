export const MAX_GRID_SIZE = 30;
export const CELL_KINDS = ['Seat', 'Aisle', 'Door', 'Desk', 'Empty'] as const;

export type CellKind = (typeof CELL_KINDS)[number];

/** Zero-based row and column. */
export type CellPosition = { r: number; c: number };
export type SeatCell = CellPosition & { kind: 'Seat'; seatNo: string; isCustomNumber?: true };
export type FixtureCell = CellPosition & { kind: Exclude<CellKind, 'Seat'> };
export type Cell = SeatCell | FixtureCell;

/** `cells` holds exactly `rows * cols` entries in row-major order. Row 0 is the front of the room. */
export type Layout = { rows: number; cols: number; cells: Cell[] };

export const isSeat = (cell: Cell): cell is SeatCell => cell.kind === 'Seat';

export const listSeats = (layout: Layout | null): SeatCell[] => layout?.cells.filter(isSeat) ?? [];

/**
 * Numbers seats row-major. A seat with a custom number keeps it and still consumes one automatic number, so editing
 * a number does not shift the others. Automatic numbers skip every value that a custom number uses.
 */
export const numberSeats = (cells: Cell[]): Cell[] => {
  const customNumbers = new Set(cells.filter(isSeat).flatMap((seat) => (seat.isCustomNumber ? [seat.seatNo] : [])));
  let counter = 0;
  return cells.map((cell) => {
    if (!isSeat(cell)) return cell;
    counter += 1;
    if (cell.isCustomNumber) return cell;
    while (customNumbers.has(String(counter))) counter += 1;
    return { ...cell, seatNo: String(counter) };
  });
};

/** A seat's `seatNo` is empty until the cell has passed through `numberSeats`. */
export const createCell = ({ r, c }: CellPosition, kind: CellKind): Cell =>
  kind === 'Seat' ? { r, c, kind, seatNo: '' } : { r, c, kind };

export const createLayout = (
  rows: number,
  cols: number,
  getCell: (position: CellPosition) => Cell = (position) => createCell(position, 'Seat'),
): Layout => {
  const cells = Array.from({ length: rows * cols }, (_, index) =>
    getCell({ r: Math.floor(index / cols), c: index % cols }),
  );
  return { rows, cols, cells: numberSeats(cells) };
};

export const findCell = (layout: Layout, { r, c }: CellPosition): Cell | undefined =>
  c < layout.cols ? layout.cells[r * layout.cols + c] : undefined;
