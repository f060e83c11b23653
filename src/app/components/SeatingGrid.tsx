import { type ReactNode, type Ref, useCallback, useMemo } from 'react';

import type { StudentId } from '../../entities/ids';
import { isSeat } from '../../entities/layout';
import { buildSeatNames } from '../../entities/seatName';
import type { Student } from '../../entities/student';
import type { SeatingPlan } from '../../usecases/seatingService';
import { RoomGrid, type RoomGridHandle } from './RoomGrid';
import { FixtureTile } from './RoomGrid/FixtureTile';
import type { GridItem } from './RoomGrid/geometry';
import { formatSeatLabel, SeatTile } from './RoomGrid/SeatTile';
import { useRoomGeometry } from './RoomGrid/useRoomGeometry';

type Props = {
  ref?: Ref<RoomGridHandle>;
  plan: SeatingPlan;
  selectedStudentId?: StudentId;
  /** Without it, the grid is read-only. */
  onSeatPress?: (seatNo: string, occupant: Student | undefined) => void;
};

/** A section's room with its current seating. */
export const SeatingGrid = ({
  ref,
  plan: { section, layout, students },
  selectedStudentId,
  onSeatPress,
}: Props): ReactNode => {
  const geometry = useRoomGeometry('seating', { layout, isRotated: section.isViewedFromDesk });
  const seatNames = useMemo(() => buildSeatNames(students), [students]);
  const occupants = useMemo(() => new Map(students.map((student) => [student.seatNo, student])), [students]);

  const renderItem = useCallback(
    (item: GridItem) => {
      if (!('cell' in item)) return null;
      const { cell, frame } = item;
      if (!isSeat(cell)) return <FixtureTile kind={cell.kind} frame={frame} />;
      const occupant = occupants.get(cell.seatNo);
      return (
        <SeatTile
          accessibilityLabel={`${formatSeatLabel(cell.seatNo)}, ${occupant?.fullName ?? 'empty'}`}
          frame={frame}
          seatNo={cell.seatNo}
          name={occupant && seatNames.get(occupant.id)}
          isHighlighted={occupant !== undefined && occupant.id === selectedStudentId}
          onPress={onSeatPress && (() => onSeatPress(cell.seatNo, occupant))}
        />
      );
    },
    [occupants, seatNames, selectedStudentId, onSeatPress],
  );

  return <RoomGrid ref={ref} geometry={geometry} renderItem={renderItem} />;
};
