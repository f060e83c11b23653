import { type ReactNode, useState } from 'react';

import type { SectionId } from '../../entities/ids';
import { formatStudentList, type Student } from '../../entities/student';
import { formatCount } from '../../entities/text';
import type { SeatingOrder } from '../../usecases/seatingService';
import { useServices } from '../contexts/ServicesContext';
import { useAction } from '../queries/useAction';
import { Banner } from './Banner';
import { QuestionSheet } from './sheets/QuestionSheet';

export const AutoAssignSheet = ({ sectionId, onClose }: { sectionId: SectionId; onClose: () => void }): ReactNode => {
  const { seatingService } = useServices();
  const { runTask, errorMessage } = useAction();
  const [unseatedStudents, setUnseatedStudents] = useState<Student[]>([]);

  const assignSeats = (order: SeatingOrder): Promise<boolean> =>
    runTask(async () => {
      const students = await seatingService.autoAssignSeats(sectionId, order);
      if (students.length === 0) onClose();
      else setUnseatedStudents(students);
    });

  if (unseatedStudents.length > 0) {
    return (
      <QuestionSheet
        title={`${formatCount(unseatedStudents.length, 'student has', 'students have')} no seat`}
        message={`Every seat is taken. You can still mark these students under the chart: ${formatStudentList(unseatedStudents)}.`}
        answers={[]}
        closeLabel="Done"
        onClose={onClose}
      />
    );
  }
  return (
    <QuestionSheet
      title="Auto-assign seats"
      message="Empty seats are filled from the front. Students who have a seat stay in it."
      answers={[
        { label: 'Alphabetical', onPress: () => assignSeats('alphabetical') },
        { label: 'Random', variant: 'outlined', onPress: () => assignSeats('random') },
      ]}
      onClose={onClose}
    >
      <Banner tone="error" message={errorMessage} />
    </QuestionSheet>
  );
};
