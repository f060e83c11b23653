import { memo, type ReactNode } from 'react';

import type { Participant } from '../../../../entities/chart';
import type { StudentId } from '../../../../entities/ids';
import type { SeatName } from '../../../../entities/seatName';
import { STATUS_NAMES } from '../../../../entities/status';
import { formatStudentName, type Student } from '../../../../entities/student';
import { formatSeatLabel, SeatTile } from '../../../components/RoomGrid/SeatTile';
import type { ChartCache } from '../../../queries/createChartCache';
import { useParticipant } from '../../../queries/useChart';
import type { OccupiedSeat } from './useChartSeats';

export type SeatHandlers = { onTap: (student: Student) => void; onShowDetail: (studentId: StudentId) => void };

type Props = OccupiedSeat & SeatHandlers & { cache: ChartCache; name: SeatName | undefined; isHighlighted: boolean };

const ACCESSIBILITY_ACTIONS = [{ name: 'showDetail', label: 'Show details and history' }];

export const formatParticipantLabel = (participant: Participant): string =>
  `${formatSeatLabel(participant.seatNo)}, ${formatStudentName(participant)}, ${STATUS_NAMES[participant.status]}`;

export const ChartSeat = memo(({ cache, studentId, onTap, onShowDetail, ...tileProps }: Props): ReactNode => {
  const participant = useParticipant(cache, studentId);
  return (
    <SeatTile
      {...tileProps}
      accessibilityLabel={formatParticipantLabel(participant)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      seatNo={participant.seatNo}
      status={participant.status}
      onPress={() => onTap(participant)}
      onLongPress={() => onShowDetail(studentId)}
      onAccessibilityAction={() => onShowDetail(studentId)}
    />
  );
});
