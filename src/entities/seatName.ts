import { groupItems } from './collections';
import type { StudentId } from './ids';
import type { Student } from './student';

/** The two short lines that a seat has room for. */
export type SeatName = { primary: string; secondary: string };

type NameParts = { given: string; middle: string; family: string };
type Entry = NameParts & { student: Student };

/** The number of characters per line that the smallest seat shows before truncating. */
const VISIBLE_LENGTH = 6;
const GENERATION_SUFFIX = /,? (?:Jr|Sr|II|III|IV)\.?(?=,|$)/;
/** A word, or an Arabic compound name such as "عبد الله", whose first word is no name on its own. */
const NAME_WORD = /(?:عبد )?\S+/g;
const FAMILY_PARTICLES = /^(?:[a-z]{1,3} )+(?=[^a-z])/;

/** Accepts "Given Middle Family" and "Family, Given Middle". */
const splitName = (fullName: string): NameParts => {
  const [beforeComma = '', afterComma = ''] = fullName.replace(GENERATION_SUFFIX, '').split(/ ?[,，،] ?/);
  const [given = '', ...otherWords] = (afterComma || beforeComma).match(NAME_WORD) ?? [];
  const family = afterComma ? beforeComma.replace(FAMILY_PARTICLES, '') : (otherWords.pop() ?? '');
  return { given, middle: otherWords.join(' '), family };
};

const getVisiblePrefix = (line: string): string => line.slice(0, VISIBLE_LENGTH).toLowerCase();

/** In order of preference. */
const SECONDARY_LINE_FORMATS: ((entry: Entry) => string)[] = [
  ({ family }) => family,
  ({ middle, family }) => `${middle} ${family}`.trim(),
  ({ student }) => `#${student.studentNumber.slice(1 - VISIBLE_LENGTH)}`,
];

/** Students whose seats would look alike get the first secondary line that tells all of them apart. */
export const buildSeatNames = (students: readonly Student[]): Map<StudentId, SeatName> => {
  const entries = students.map((student) => ({ student, ...splitName(student.fullName) }));
  const groups = groupItems(entries, ({ given, family }) => `${getVisiblePrefix(given)}\n${getVisiblePrefix(family)}`);
  const seatNames = new Map<StudentId, SeatName>();
  for (const group of groups.values()) {
    const formatLine = SECONDARY_LINE_FORMATS.find(
      (format) => group.length === 1 || new Set(group.map(format).map(getVisiblePrefix)).size === group.length,
    );
    for (const entry of group) {
      const { id, isRemoved, studentNumber } = entry.student;
      const secondary = formatLine?.(entry) ?? studentNumber;
      seatNames.set(id, { primary: entry.given, secondary: isRemoved ? '(removed)' : secondary });
    }
  }
  return seatNames;
};
