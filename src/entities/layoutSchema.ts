import { z } from 'zod';

import { CELL_KINDS, listSeats, MAX_GRID_SIZE } from './layout';

const gridSizeSchema = z.int().min(1).max(MAX_GRID_SIZE);
const positionSchema = z.object({ r: z.int(), c: z.int() });
const cellSchema = z.discriminatedUnion('kind', [
  positionSchema.extend({
    kind: z.literal('Seat'),
    seatNo: z.string().min(1),
    isCustomNumber: z.literal(true).optional(),
  }),
  positionSchema.extend({ kind: z.enum(CELL_KINDS).exclude(['Seat']) }),
]);

export const layoutSchema = z
  .object({ rows: gridSizeSchema, cols: gridSizeSchema, cells: z.array(cellSchema) })
  .refine(({ rows, cols, cells }) => cells.length === rows * cols, 'cells must have rows * cols entries')
  .refine(
    ({ cols, cells }) => cells.every(({ r, c }, index) => r === Math.floor(index / cols) && c === index % cols),
    'cells must be in row-major order',
  )
  .refine((layout) => {
    const seatNos = listSeats(layout).map((seat) => seat.seatNo);
    return new Set(seatNos).size === seatNos.length;
  }, 'seatNo must be unique');
