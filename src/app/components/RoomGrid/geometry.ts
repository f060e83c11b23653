import { groupItems } from '../../../entities/collections';
import type { Cell, Layout } from '../../../entities/layout';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Frame = Size & { left: number; top: number };

export type CellItem = { key: string; frame: Frame; cell: Cell };
export type TrayItem = { key: string; frame: Frame; trayIndex: number };
export type GridItem = CellItem | TrayItem;

export type RoomGeometry = {
  /** In display order: the room's cells row by row, then the tray. */
  items: GridItem[];
  cellSize: Size;
  roomSize: Size;
  /** The room and the tray. */
  contentSize: Size;
};

export type GeometryOptions = {
  layout: Layout | null;
  viewportWidth: number;
  /** The room fills the viewport's width if its cells can be at least this wide. */
  minCellWidth: number;
  /** The cell width of a room that pans, and the minimum cell height. */
  baseCellSize: number;
  /** Rotates the room by 180 degrees. */
  isRotated?: boolean;
  hasNarrowAisles?: boolean;
  trayCount?: number;
};

type Track = { start: number; size: number };

export const GRID_PADDING = 12;
const TRAY_LABEL_HEIGHT = 36;
const CELL_GAP = 4;
const NARROW_AISLE_SIZE = 10;
const MAX_HEIGHT_FACTOR = 1.5;
const MOUNT_STEP = 66;
const OVERSCAN = 2 * MOUNT_STEP;

const sumSizes = (sizes: number[]): number => sizes.reduce((total, size) => total + size + CELL_GAP, -CELL_GAP);

const isAisleTrack = (cells: Cell[]): boolean =>
  cells.every(({ kind }) => kind !== 'Seat' && kind !== 'Desk') &&
  cells.filter(({ kind }) => kind === 'Aisle').length * 2 >= cells.length;

/** Returns, for each row (`axis` r) or column (`axis` c), whether it is drawn narrow. */
const findNarrowTracks = ({ layout, hasNarrowAisles = false }: GeometryOptions, axis: 'r' | 'c'): boolean[] =>
  [...groupItems(layout?.cells ?? [], (cell) => cell[axis]).values()].map(
    (cells) => hasNarrowAisles && isAisleTrack(cells),
  );

const getTrackSizes = (narrowTracks: boolean[], cellSize: number): number[] =>
  narrowTracks.map((isNarrow) => (isNarrow ? NARROW_AISLE_SIZE : cellSize));

const positionTracks = (sizes: number[], isReversed: boolean): Track[] =>
  sizes.map((size, index) => {
    const precedingSizes = isReversed ? sizes.slice(index + 1) : sizes.slice(0, index);
    return { start: GRID_PADDING + sumSizes(precedingSizes) + CELL_GAP, size };
  });

const countFittingCells = (width: number, cellWidth: number): number =>
  Math.max(1, Math.floor((width - 2 * GRID_PADDING + CELL_GAP) / (cellWidth + CELL_GAP)));

const computeCellSize = (options: GeometryOptions, narrowColumns: boolean[]): Size => {
  const { viewportWidth, minCellWidth, baseCellSize } = options;
  // Without a room, the tray's columns fill the width.
  const columns = options.layout
    ? narrowColumns
    : new Array<boolean>(countFittingCells(viewportWidth, baseCellSize)).fill(false);
  const availableWidth = viewportWidth - 2 * GRID_PADDING - sumSizes(getTrackSizes(columns, 0));
  const fittedWidth = Math.floor(availableWidth / Math.max(1, columns.filter((isNarrow) => !isNarrow).length));
  const width = fittedWidth >= minCellWidth ? fittedWidth : baseCellSize;
  return { width, height: Math.min(Math.max(width, baseCellSize), baseCellSize * MAX_HEIGHT_FACTOR) };
};

export const computeRoomGeometry = (options: GeometryOptions): RoomGeometry => {
  const { layout, viewportWidth, isRotated = false, trayCount = 0 } = options;
  const narrowColumns = findNarrowTracks(options, 'c');
  const cellSize = computeCellSize(options, narrowColumns);
  const columnSizes = getTrackSizes(narrowColumns, cellSize.width);
  const rowSizes = getTrackSizes(findNarrowTracks(options, 'r'), cellSize.height);
  const columns = positionTracks(columnSizes, isRotated);
  const rows = positionTracks(rowSizes, isRotated);

  const cellItems = (layout?.cells ?? []).map((cell): CellItem => {
    const [column, row] = [columns[cell.c], rows[cell.r]];
    if (!column || !row) throw new Error(`Cell (${cell.r}, ${cell.c}) is outside the layout`);
    const frame = { left: column.start, top: row.start, width: column.size, height: row.size };
    return { key: `${cell.r}:${cell.c}`, frame, cell };
  });
  if (isRotated) cellItems.reverse();

  const roomSize = {
    width: Math.max(viewportWidth, sumSizes(columnSizes) + 2 * GRID_PADDING),
    height: layout ? sumSizes(rowSizes) + 2 * GRID_PADDING : 0,
  };

  const trayColumnCount = countFittingCells(viewportWidth, cellSize.width);
  const trayItems = Array.from({ length: trayCount }, (_, trayIndex): TrayItem => {
    const left = GRID_PADDING + (trayIndex % trayColumnCount) * (cellSize.width + CELL_GAP);
    const top =
      roomSize.height + TRAY_LABEL_HEIGHT + Math.floor(trayIndex / trayColumnCount) * (cellSize.height + CELL_GAP);
    return { key: `tray:${trayIndex}`, frame: { left, top, ...cellSize }, trayIndex };
  });

  const lastTrayFrame = trayItems.at(-1)?.frame;
  const height = lastTrayFrame ? lastTrayFrame.top + lastTrayFrame.height + GRID_PADDING : roomSize.height;
  return { items: [...cellItems, ...trayItems], cellSize, roomSize, contentSize: { width: roomSize.width, height } };
};

/** Pads `viewport` and rounds it to steps, so that panning re-renders once per step instead of once per frame. */
export const computeMountedArea = ({ left, top, width, height }: Frame): Frame => {
  const roundToStep = (value: number): number => Math.round(value / MOUNT_STEP) * MOUNT_STEP;
  return {
    left: roundToStep(left) - OVERSCAN,
    top: roundToStep(top) - OVERSCAN,
    width: width + 2 * OVERSCAN,
    height: height + 2 * OVERSCAN,
  };
};

export const areFramesEqual = (a: Frame, b: Frame): boolean =>
  a.left === b.left && a.top === b.top && a.width === b.width && a.height === b.height;

const areFramesIntersecting = (a: Frame, b: Frame): boolean =>
  a.left <= b.left + b.width && b.left <= a.left + a.width && a.top <= b.top + b.height && b.top <= a.top + a.height;

/** The gap between two items counts as part of them. */
export const findItemAtPoint = ({ items }: RoomGeometry, { x, y }: Point): GridItem | undefined => {
  const target = { left: x - CELL_GAP / 2, top: y - CELL_GAP / 2, width: CELL_GAP, height: CELL_GAP };
  return items.find(({ frame }) => areFramesIntersecting(frame, target));
};

export const getFrameCenter = ({ left, top, width, height }: Frame): Point => ({
  x: left + width / 2,
  y: top + height / 2,
});
