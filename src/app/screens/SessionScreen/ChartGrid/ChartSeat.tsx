import { memo, type ReactNode, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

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
  const isLongPressRef = useRef(false);

  const handleLongPress = (): void => {
    isLongPressRef.current = true;
    onShowDetail(studentId);
  };

  // Consumes the release of a long press, which would otherwise act on the sheet that has opened under the finger.
  const handlePressOut = (event: GestureResponderEvent): void => {
    if (isLongPressRef.current && event.cancelable) event.preventDefault();
    isLongPressRef.current = false;
  };

  return (
    <SeatTile
      {...tileProps}
      accessibilityLabel={formatParticipantLabel(participant)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      seatNo={participant.seatNo}
      status={participant.status}
      onPress={() => onTap(participant)}
      onLongPress={handleLongPress}
      onPressOut={handlePressOut}
      onAccessibilityAction={() => onShowDetail(studentId)}
    />
  );
});
