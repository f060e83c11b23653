import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import type { SectionId } from '../../../entities/ids';
import { listSeats } from '../../../entities/layout';
import { formatCount } from '../../../entities/text';
import type { SeatingPlan } from '../../../usecases/seatingService';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonGrid } from '../../components/ButtonGrid';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { SeatingGrid } from '../../components/SeatingGrid';
import { useStackNavigation } from '../../navigation/routes';
import { useSeatingPlan } from '../../queries/useSeatingPlan';

const formatOccupancy = ({ layout, students }: SeatingPlan): string => {
  const seatedCount = students.filter((student) => student.seatNo !== null).length;
  return `${formatCount(listSeats(layout).length, 'seat')} · ${seatedCount} of ${formatCount(students.length, 'student')} seated`;
};

export const LayoutTab = ({ sectionId }: { sectionId: SectionId }): ReactNode => {
  const navigation = useStackNavigation();
  const openEditor = (): void => navigation.navigate('LayoutEditor', { sectionId });
  const actions = [
    { label: 'Edit room', onPress: openEditor },
    { label: 'Seat students', onPress: () => navigation.navigate('Seating', { sectionId }) },
  ];

  return (
    <QueryContent query={useSeatingPlan(sectionId)}>
      {(plan) =>
        plan.layout ? (
          <>
            <Banner tone="secondary" message={formatOccupancy(plan)} />
            <SeatingGrid plan={plan} />
            <ButtonGrid actions={actions} />
          </>
        ) : (
          <EmptyState
            icon={LayoutGrid}
            title="No room yet"
            message="Draw the seats, aisles, doors and your desk once. The room is kept for the whole term."
          >
            <ActionButton variant="outlined" label="Draw room" onPress={openEditor} />
          </EmptyState>
        )
      }
    </QueryContent>
  );
};
