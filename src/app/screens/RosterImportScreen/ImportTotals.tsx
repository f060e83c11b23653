import type { ReactNode } from 'react';

import { isRejectedRow } from '../../../entities/rosterImport/checkRows';
import { filterEntries, type ImportPlan } from '../../../entities/rosterImport/planImport';
import { formatStudentList } from '../../../entities/student';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';

const MAX_NAMED_STUDENTS = 40;

export const ImportTotals = ({ plan }: { plan: ImportPlan }): ReactNode => {
  const returningStudents = filterEntries(plan, 'returning').map((entry) => entry.details);
  const totals = [
    { title: 'New students', count: filterEntries(plan, 'new').length },
    { title: 'Returning students', count: returningStudents.length, students: returningStudents },
    { title: 'Updated students', count: filterEntries(plan, 'updated').length },
    { title: 'Already up to date', count: filterEntries(plan, 'unchanged').length },
    { title: 'Duplicate rows merged', count: plan.entries.reduce((total, { rows }) => total + rows.length - 1, 0) },
    { title: 'Rows rejected', count: plan.rows.filter(isRejectedRow).length },
    { title: 'Rows left out', count: plan.rows.filter((row) => row.isOmitted).length },
    {
      title: 'Not in the file, kept on the roster',
      count: plan.missingStudents.length,
      students: plan.missingStudents,
    },
  ];

  return totals
    .filter(({ count }) => count > 0)
    .map(({ title, count, students }) => (
      <ListRow
        key={title}
        title={title}
        subtitle={students && formatStudentList(students, MAX_NAMED_STUDENTS)}
        trailing={<AppText variant="heading">{count}</AppText>}
      />
    ));
};
