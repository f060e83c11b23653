import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import type { SectionId } from '../../../../entities/ids';
import { ActionButton } from '../../../components/ActionButton';
import { AutoAssignSheet } from '../../../components/AutoAssignSheet';
import { ButtonGrid } from '../../../components/ButtonGrid';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { useStackNavigation } from '../../../navigation/routes';
import { useSeatingPlan } from '../../../queries/useSeatingPlan';
import { RosterList } from './RosterList';
import { StudentFormSheet } from './StudentFormSheet';

export const RosterTab = ({ sectionId }: { sectionId: SectionId }): ReactNode => {
  const navigation = useStackNavigation();
  const [sheet, setSheet] = useState<'add' | 'autoAssign' | null>(null);

  const rosterActions = [
    { label: 'Import CSV', onPress: () => navigation.navigate('RosterImport', { sectionId }) },
    { label: 'Add student', onPress: () => setSheet('add') },
  ];
  const seatingActions = [
    { label: 'Auto-assign', onPress: () => setSheet('autoAssign') },
    { label: 'Seat students', onPress: () => navigation.navigate('Seating', { sectionId }) },
  ];

  return (
    <>
      <QueryContent query={useSeatingPlan(sectionId)}>
        {({ students, layout }) =>
          students.length === 0 ? (
            <EmptyState
              icon={Users}
              title="No students yet"
              message="Import the class list from your university’s system, or add students one by one."
            >
              {rosterActions.map((action) => (
                <ActionButton key={action.label} variant="outlined" {...action} />
              ))}
            </EmptyState>
          ) : (
            <RosterList
              students={students}
              toolbar={<ButtonGrid actions={layout ? [...rosterActions, ...seatingActions] : rosterActions} />}
            />
          )
        }
      </QueryContent>
      {sheet === 'add' && <StudentFormSheet sectionId={sectionId} onClose={() => setSheet(null)} />}
      {sheet === 'autoAssign' && <AutoAssignSheet sectionId={sectionId} onClose={() => setSheet(null)} />}
    </>
  );
};
