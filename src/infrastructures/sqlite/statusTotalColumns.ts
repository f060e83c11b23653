import { MARKED_STATUSES } from '../../entities/status';

/** Aggregate result columns `P`, `A`, `L` and `E` over `marks.status`. */
export const STATUS_TOTAL_COLUMNS: string = MARKED_STATUSES.map(
  (status) => `SUM(marks.status IS '${status}') AS ${status}`,
).join(', ');
