import type { CourseInput } from '../../src/entities/course';
import { type CellKind, createCell, createLayout, type Layout } from '../../src/entities/layout';

export type Sample = {
  seed: string;
  course: CourseInput;
  sectionLabel: string;
  layout: Layout;
  studentCount: number;
  closedSessionCount: number;
};

const KINDS_BY_SYMBOL: Record<string, CellKind> = { s: 'Seat', '|': 'Aisle', D: 'Door', T: 'Desk' };

const parseLayout = (rows: string[]): Layout =>
  createLayout(rows.length, rows[0]?.length ?? 0, (position) =>
    createCell(position, KINDS_BY_SYMBOL[rows[position.r]?.[position.c] ?? ''] ?? 'Empty'),
  );

const SAMPLES: Record<string, Sample> = {
  class: {
    seed: 'class',
    course: { name: 'Cell Biology', code: 'BIO 201', term: 'This term' },
    sectionLabel: 'Lab A',
    layout: parseLayout(['D.|T..', ...new Array(6).fill('ss|sss')]),
    studentCount: 30,
    closedSessionCount: 24,
  },
  hall: {
    seed: 'hall',
    course: { name: 'Principles of Economics', code: 'ECON 101', term: 'This term' },
    sectionLabel: 'Lecture',
    layout: parseLayout(new Array(12).fill('sssss|ssssssssss|sssss')),
    studentCount: 240,
    closedSessionCount: 24,
  },
};

export const getSample = (name: string): Sample => {
  const sample = SAMPLES[name];
  if (!sample) throw new Error(`Unknown sample "${name}". Expected one of: ${Object.keys(SAMPLES).join(', ')}`);
  return sample;
};
