import { type ReactNode, useState } from 'react';

import { type Layout, listSeats } from '../../../entities/layout';
import { listDisplacedStudents } from '../../../entities/seating';
import { formatStudentList } from '../../../entities/student';
import { formatCount } from '../../../entities/text';
import type { SeatingPlan } from '../../../usecases/seatingService';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/useAction';

/** `children` are rendered between the seat count and the Save button. */
type Props = { plan: SeatingPlan; layout: Layout; isSizeValid: boolean; children: ReactNode };

export const SaveRoomBar = ({ plan, layout, isSizeValid, children }: Props): ReactNode => {
  const { layoutService } = useServices();
  const navigation = useStackNavigation();
  const { runTask, errorMessage } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const displacedStudents = listDisplacedStudents(plan.layout, layout, plan.students);
  const displacesStudents = displacedStudents.length > 0;
  const warning = formatCount(displacedStudents.length, 'student loses their seat', 'students lose their seats');
  const seatCount = formatCount(listSeats(layout).length, 'seat');

  const saveRoom = async (): Promise<void> => {
    const sectionId = plan.section.id;
    await layoutService.saveLayout(sectionId, layout);
    const needsSeating = displacesStudents || (plan.layout === null && plan.students.length > 0);
    navigation.popTo(needsSeating ? 'Seating' : 'Section', { sectionId });
  };

  return (
    <>
      <Banner
        tone={displacesStudents ? 'warning' : 'secondary'}
        message={`${seatCount} · ${displacesStudents ? warning : `${formatCount(plan.students.length, 'student')} on the roster`}`}
      />
      <Banner tone="error" message={errorMessage} />
      {children}
      <ButtonRow>
        <ActionButton
          label="Save room"
          isDisabled={!isSizeValid}
          onPress={() => (displacesStudents ? setIsConfirming(true) : runTask(saveRoom))}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={warning}
          message={`${formatStudentList(displacedStudents)}. They stay on the roster, and past sessions keep their charts.`}
          answers={[{ label: 'Save and unseat', onPress: saveRoom }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
