import { type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { isSeat } from '../../../entities/layout';
import type { Student } from '../../../entities/student';
import type { SeatingPlan } from '../../../usecases/seatingService';
import { ActionButton } from '../../components/ActionButton';
import { AutoAssignSheet } from '../../components/AutoAssignSheet';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import type { RoomGridHandle } from '../../components/RoomGrid';
import type { Point } from '../../components/RoomGrid/geometry';
import { SeatingGrid } from '../../components/SeatingGrid';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/useAction';
import { GUTTER } from '../../styles/metrics';
import { DragPreview } from './DragPreview';
import { StudentChip } from './StudentChip';

const getInstruction = (studentCount: number, unseatedCount: number): string => {
  if (studentCount === 0) return 'The roster is empty. Add students under Roster first.';
  if (unseatedCount === 0) return 'Everyone has a seat. To move someone, tap them and then another seat.';
  return `${unseatedCount} without a seat. Drag a name onto a seat, or tap a name and then a seat.`;
};

export const SeatingEditor = ({ plan }: { plan: SeatingPlan }): ReactNode => {
  const { seatingService, hapticService } = useServices();
  const navigation = useStackNavigation();
  const { runTask, errorMessage } = useAction();
  const gridRef = useRef<RoomGridHandle>(null);
  const dragPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedStudent, setDraggedStudent] = useState<Student | null>(null);
  const [selectedStudent, setSelectedStudent] = useState<Student | null>(null);
  const [isAutoAssigning, setIsAutoAssigning] = useState(false);
  const unseatedStudents = plan.students.filter((student) => student.seatNo === null);

  const assignSeat = async (student: Student, seatNo: string | null): Promise<void> => {
    hapticService.triggerPulse();
    setSelectedStudent(null);
    await runTask(() => seatingService.assignSeat(plan.section.id, student.id, seatNo));
  };

  const handleSeatPress = async (seatNo: string, occupant: Student | undefined): Promise<void> => {
    if (!selectedStudent) setSelectedStudent(occupant ?? null);
    else if (selectedStudent.id === occupant?.id) setSelectedStudent(null);
    else await assignSeat(selectedStudent, seatNo);
  };

  const handleDragEnd = async (student: Student, dropPoint: Point | null): Promise<void> => {
    setDraggedStudent(null);
    const item = dropPoint && (await gridRef.current?.findItemAtAbsolutePoint(dropPoint));
    if (item && 'cell' in item && isSeat(item.cell)) await assignSeat(student, item.cell.seatNo);
  };

  return (
    <>
      <SeatingGrid ref={gridRef} plan={plan} selectedStudentId={selectedStudent?.id} onSeatPress={handleSeatPress} />
      <Banner tone="error" message={errorMessage} />
      {selectedStudent ? (
        <Banner
          message={`Tap a seat for ${selectedStudent.fullName}. A taken seat swaps.`}
          action={
            selectedStudent.seatNo === null
              ? undefined
              : { label: 'Unseat', onPress: () => assignSeat(selectedStudent, null) }
          }
        />
      ) : (
        <Banner tone="secondary" message={getInstruction(plan.students.length, unseatedStudents.length)} />
      )}
      <FlatList
        horizontal
        data={unseatedStudents}
        windowSize={5}
        style={styles.chipList}
        contentContainerStyle={styles.chips}
        renderItem={({ item: student }) => (
          <StudentChip
            name={student.fullName}
            isSelected={student.id === selectedStudent?.id}
            dragPoint={dragPoint}
            onPress={() => setSelectedStudent(student.id === selectedStudent?.id ? null : student)}
            onDragStart={() => setDraggedStudent(student)}
            onDragEnd={(dropPoint) => handleDragEnd(student, dropPoint)}
          />
        )}
      />
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label="Auto-assign"
          isDisabled={unseatedStudents.length === 0}
          onPress={() => setIsAutoAssigning(true)}
        />
        <ActionButton label="Done" onPress={navigation.goBack} />
      </ButtonRow>
      {draggedStudent && <DragPreview name={draggedStudent.fullName} dragPoint={dragPoint} />}
      {isAutoAssigning && <AutoAssignSheet sectionId={plan.section.id} onClose={() => setIsAutoAssigning(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  chipList: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 8 },
});
