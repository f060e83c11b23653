import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import type { SectionId } from '../../../../entities/ids';
import type { SeatingPlan } from '../../../../usecases/seatingService';
import { ActionButton, type ActionButtonProps } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { useStackNavigation } from '../../../navigation/routes';
import { useSeatingPlan } from '../../../queries/useSeatingPlan';

type SetupStep = { message: string; label: string; routeName: 'RosterImport' | 'LayoutEditor' | 'Seating' };

const findSetupStep = ({ students, layout }: SeatingPlan): SetupStep | null => {
  if (students.length === 0) {
    return {
      message: 'Begin with your class list, or add students one by one under Roster.',
      label: 'Import CSV',
      routeName: 'RosterImport',
    };
  }
  if (!layout) {
    return {
      message: 'Draw the room to mark students where they sit. You can also start without one.',
      label: 'Draw room',
      routeName: 'LayoutEditor',
    };
  }
  if (students.every((student) => student.seatNo === null)) {
    return {
      message: 'Give your students their seats, then start the first session.',
      label: 'Seat students',
      routeName: 'Seating',
    };
  }
  return null;
};

type Props = { sectionId: SectionId; addPastSessionAction: ActionButtonProps };

export const NextStep = ({ sectionId, addPastSessionAction }: Props): ReactNode => {
  const navigation = useStackNavigation();
  return (
    <QueryContent query={useSeatingPlan(sectionId)}>
      {(plan) => {
        const step = findSetupStep(plan);
        return (
          <EmptyState
            icon={CalendarCheck}
            title="No sessions yet"
            message={step?.message ?? 'Everything is ready. Start a session when the class begins.'}
          >
            {step && (
              <ActionButton
                variant="outlined"
                label={step.label}
                onPress={() => navigation.navigate(step.routeName, { sectionId })}
              />
            )}
            {plan.students.length > 0 && <ActionButton variant="outlined" tone="secondary" {...addPastSessionAction} />}
          </EmptyState>
        );
      }}
    </QueryContent>
  );
};
