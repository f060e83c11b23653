import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { SectionId } from '../../../../entities/ids';
import { type Student, type StudentInput, studentInputSchema } from '../../../../entities/student';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { ExcusePastSessionsRow } from '../../../components/ExcusePastSessionsRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { StudentFields } from '../../../components/StudentFields';
import { useServices } from '../../../contexts/ServicesContext';

/** Edits `student`, or adds one to the section if it is omitted. */
type Props = { sectionId: SectionId; student?: Student; onClose: () => void };

export const StudentFormSheet = ({ sectionId, student, onClose }: Props): ReactNode => {
  const { rosterService } = useServices();
  const [excusePastSessions, setExcusePastSessions] = useState(true);
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({
    resolver: zodResolver(studentInputSchema),
    defaultValues: {
      fullName: student?.fullName ?? '',
      studentNumber: student?.studentNumber ?? '',
      email: student?.email ?? '',
    },
  });

  const saveStudent = (input: StudentInput): Promise<unknown> =>
    student
      ? rosterService.editStudent(sectionId, student.id, input)
      : rosterService.addStudent(sectionId, input, { excusePastSessions });

  if (student && isRemoving) {
    return (
      <ConfirmSheet
        title={`Remove ${student.fullName}?`}
        message="Their seat is freed and they leave the dashboard. Their past marks stay in charts and exports, labelled “(removed)”. Adding the same ID brings them back."
        answers={[
          { label: 'Remove student', tone: 'error', onPress: () => rosterService.removeStudent(sectionId, student.id) },
        ]}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet title={student ? 'Edit student' : 'Add student'} form={form} onSubmit={saveStudent} onClose={onClose}>
      <StudentFields control={form.control} />
      {student ? (
        <ButtonRow>
          <ActionButton
            variant="outlined"
            tone="error"
            label="Remove from roster"
            onPress={() => setIsRemoving(true)}
          />
        </ButtonRow>
      ) : (
        <ExcusePastSessionsRow sectionId={sectionId} value={excusePastSessions} onChange={setExcusePastSessions} />
      )}
    </FormSheet>
  );
};
