export const MARKED_STATUSES = ['P', 'A', 'L', 'E'] as const;
export const STATUSES = [...MARKED_STATUSES, 'Unmarked'] as const;

export type MarkedStatus = (typeof MARKED_STATUSES)[number];
export type Status = (typeof STATUSES)[number];
export type BulkStatus = 'P' | 'A';
export type StatusCounts = Record<Status, number>;

type CycleSettings = { statusOrder: MarkedStatus[]; excusedEnabled: boolean };

export const STATUS_NAMES: Record<Status, string> = {
  P: 'Present',
  A: 'Absent',
  L: 'Late',
  E: 'Excused',
  Unmarked: 'Unmarked',
};

export const createStatusCounts = (): StatusCounts => ({ P: 0, A: 0, L: 0, E: 0, Unmarked: 0 });

export const getTapCycle = (settings: CycleSettings): MarkedStatus[] =>
  settings.statusOrder.filter((status) => status !== 'E' || settings.excusedEnabled);

/** Returns `statusOrder` with `status` moved by `offset` positions within the tap cycle. Other statuses go last. */
export const moveStatus = (settings: CycleSettings, status: MarkedStatus, offset: number): MarkedStatus[] => {
  const cycle = getTapCycle(settings);
  const movedCycle = cycle.filter((other) => other !== status);
  movedCycle.splice(Math.max(0, cycle.indexOf(status) + offset), 0, status);
  return [...movedCycle, ...settings.statusOrder.filter((other) => !movedCycle.includes(other))];
};

/** Returns the status after one tap. The last status of `cycle`, and any status outside it, leads to the first. */
export const getNextStatus = (current: Status, cycle: readonly MarkedStatus[]): MarkedStatus => {
  const currentIndex = cycle.findIndex((status) => status === current);
  const next = cycle[(currentIndex + 1) % cycle.length];
  if (!next) throw new Error('cycle must contain at least one status');
  return next;
};

/** "15 Present, 2 Absent, 1 Late, 0 Excused" */
export const formatStatusTotals = (totals: Record<MarkedStatus, number>): string =>
  MARKED_STATUSES.map((status) => `${totals[status]} ${STATUS_NAMES[status]}`).join(', ');

export const formatStatusLetter = (status: Status): string => (status === 'Unmarked' ? '–' : status);
