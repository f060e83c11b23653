import type { StudentStanding } from './standing';

export type StandingSortKey = 'name' | 'rate' | 'lates' | 'absences' | 'effectiveAbsences';
export type StandingOrder = { key: StandingSortKey; isDescending: boolean };

const SORT_VALUES: Record<StandingSortKey, (standing: StudentStanding, alphabeticalIndex: number) => number | null> = {
  name: (_, alphabeticalIndex) => alphabeticalIndex,
  rate: ({ ratePercent }) => ratePercent,
  lates: ({ totals }) => totals.L,
  absences: ({ totals }) => totals.A,
  effectiveAbsences: ({ effectiveAbsences }) => effectiveAbsences,
};

/** `standings` must be alphabetical, which is the order of ties. A missing rate sorts last in both directions. */
export const sortStandings = (
  standings: readonly StudentStanding[],
  { key, isDescending }: StandingOrder,
): StudentStanding[] =>
  standings
    .map((standing, index) => {
      const value = SORT_VALUES[key](standing, index);
      return { standing, index, rank: value === null ? Number.MAX_VALUE : value * (isDescending ? -1 : 1) };
    })
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ standing }) => standing);
