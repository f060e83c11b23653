import { useMemo } from 'react';

import { type Chart, listUnseatedParticipants } from '../../../../entities/chart';
import type { StudentId } from '../../../../entities/ids';
import { isSeat } from '../../../../entities/layout';
import type { Frame, GridItem, RoomGeometry } from '../../../components/RoomGrid/geometry';
import { useRoomGeometry } from '../../../components/RoomGrid/useRoomGeometry';

export type OccupiedSeat = { studentId: StudentId; frame: Frame };

type ChartSeats = {
  geometry: RoomGeometry;
  /** Seats and tray slots that hold a student, by grid item, in display order. */
  occupiedSeats: Map<GridItem, OccupiedSeat>;
};

export const useChartSeats = ({ layout, participants, section }: Chart): ChartSeats => {
  const tray = useMemo(() => listUnseatedParticipants(participants), [participants]);
  const geometry = useRoomGeometry('seating', { layout, isRotated: section.isViewedFromDesk, trayCount: tray.length });

  const occupiedSeats = useMemo(() => {
    const studentIdsBySeatNo = new Map(participants.map(({ seatNo, id }) => [seatNo, id]));
    const findOccupantId = (item: GridItem): StudentId | undefined => {
      if ('trayIndex' in item) return tray[item.trayIndex]?.id;
      return isSeat(item.cell) ? studentIdsBySeatNo.get(item.cell.seatNo) : undefined;
    };

    const seats = new Map<GridItem, OccupiedSeat>();
    for (const item of geometry.items) {
      const studentId = findOccupantId(item);
      if (studentId) seats.set(item, { studentId, frame: item.frame });
    }
    return seats;
  }, [geometry, participants, tray]);

  return { geometry, occupiedSeats };
};
