import Users from 'lucide-react-native/icons/users';
import { type ReactNode, type Ref, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { isAwaitingMark } from '../../../../entities/chart';
import type { StudentId } from '../../../../entities/ids';
import { isSeat } from '../../../../entities/layout';
import { buildSeatNames } from '../../../../entities/seatName';
import { EmptyState } from '../../../components/EmptyState';
import { RoomGrid, type RoomGridHandle } from '../../../components/RoomGrid';
import { FixtureTile } from '../../../components/RoomGrid/FixtureTile';
import { type Frame, getFrameCenter, type GridItem } from '../../../components/RoomGrid/geometry';
import { formatSeatLabel, SeatTile } from '../../../components/RoomGrid/SeatTile';
import type { ChartCache } from '../../../queries/createChartCache';
import { ChartSeat, formatParticipantLabel, type SeatHandlers } from './ChartSeat';
import { OverviewMap } from './OverviewMap';
import { type OccupiedSeat, useChartSeats } from './useChartSeats';

export type ChartGridHandle = {
  revealStudent: (studentId: StudentId) => void;
  /** Continues in display order after the last revealed student, and wraps around. */
  revealNextUnmarked: () => void;
};

type Props = SeatHandlers & { ref: Ref<ChartGridHandle>; cache: ChartCache };

// The approximate height of the bars around the grid. Measuring it would toggle the map, and so move the seats under
// the user's thumb, whenever an error banner appears.
const SURROUNDING_BARS_HEIGHT = 250;

export const ChartGrid = ({ ref, cache, onTap, onShowDetail }: Props): ReactNode => {
  const { participants } = cache.chart;
  const windowSize = useWindowDimensions();
  const gridRef = useRef<RoomGridHandle>(null);
  const viewport = useSharedValue<Frame>({ left: 0, top: 0, width: 0, height: 0 });
  const [revealedId, setRevealedId] = useState<StudentId | null>(null);
  const { geometry, occupiedSeats } = useChartSeats(cache.chart);
  const seats = useMemo(() => [...occupiedSeats.values()], [occupiedSeats]);
  const seatNames = useMemo(() => buildSeatNames(participants), [participants]);

  const revealSeat = (seat: OccupiedSeat | undefined): void => {
    if (!seat) return;
    setRevealedId(seat.studentId);
    gridRef.current?.centerOnPoint(getFrameCenter(seat.frame));
    AccessibilityInfo.announceForAccessibility(formatParticipantLabel(cache.getParticipant(seat.studentId)));
  };

  useImperativeHandle(ref, () => ({
    revealStudent: (studentId) => revealSeat(seats.find((seat) => seat.studentId === studentId)),
    revealNextUnmarked: () => {
      const startIndex = seats.findIndex((seat) => seat.studentId === revealedId) + 1;
      const candidates = [...seats.slice(startIndex), ...seats.slice(0, startIndex)];
      revealSeat(candidates.find((seat) => isAwaitingMark(cache.getParticipant(seat.studentId))));
    },
  }));

  const renderItem = useCallback(
    (item: GridItem) => {
      const seat = occupiedSeats.get(item);
      if (seat) {
        const { studentId } = seat;
        return (
          <ChartSeat
            {...seat}
            cache={cache}
            name={seatNames.get(studentId)}
            isHighlighted={studentId === revealedId}
            onTap={onTap}
            onShowDetail={onShowDetail}
          />
        );
      }
      if (!('cell' in item)) return null;
      const { cell, frame } = item;
      if (!isSeat(cell)) return <FixtureTile kind={cell.kind} frame={frame} />;
      return (
        <SeatTile accessibilityLabel={`${formatSeatLabel(cell.seatNo)}, empty`} frame={frame} seatNo={cell.seatNo} />
      );
    },
    [cache, occupiedSeats, seatNames, revealedId, onTap, onShowDetail],
  );

  if (participants.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Nobody to mark"
        message="This session has no students. Go back and add them under Roster."
      />
    );
  }

  const { roomSize } = geometry;
  const needsOverview =
    roomSize.width > windowSize.width || roomSize.height > windowSize.height - SURROUNDING_BARS_HEIGHT;
  return (
    <>
      {needsOverview && (
        <OverviewMap
          cache={cache}
          seats={seats}
          roomSize={roomSize}
          viewport={viewport}
          onJump={(point) => gridRef.current?.centerOnPoint(point)}
        />
      )}
      <RoomGrid
        ref={gridRef}
        geometry={geometry}
        renderItem={renderItem}
        onViewportChange={(frame) => viewport.set(frame)}
      />
    </>
  );
};
