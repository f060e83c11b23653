import { memo, type ReactNode, useCallback, useDeferredValue, useSyncExternalStore } from 'react';
import { Path } from 'react-native-svg';

import type { Status } from '../../../../entities/status';
import { usePalette } from '../../../contexts/PaletteContext';
import type { ChartCache } from '../../../queries/createChartCache';
import type { OccupiedSeat } from './useChartSeats';

/** Widens the gaps between seats so that they stay visible at the map's scale. */
const SEAT_INSET = 8;

const buildSeatPath = ({ frame: { left, top, width, height } }: OccupiedSeat): string =>
  `M${left} ${top}h${width - SEAT_INSET}v${height - SEAT_INSET}H${left}z`;

/** `statusList` holds the status of each of `seats`, joined by commas so that it compares by value. */
const StatusPaths = memo(({ seats, statusList }: { seats: OccupiedSeat[]; statusList: string }): ReactNode => {
  const palette = usePalette();
  const statuses = statusList.split(',') as Status[];
  return [...new Set(statuses)].map((status) => {
    const statusSeats = seats.filter((_, index) => statuses[index] === status);
    return <Path key={status} d={statusSeats.map(buildSeatPath).join('')} fill={palette.status[status].marker} />;
  });
});

/** A tap redraws one row of the map whatever the room's size, and only after the seat itself has rendered. */
export const OverviewRow = memo(({ cache, seats }: { cache: ChartCache; seats: OccupiedSeat[] }): ReactNode => {
  const subscribe = useCallback(
    (listener: () => void) =>
      cache.subscribeToStudents(
        seats.map(({ studentId }) => studentId),
        listener,
      ),
    [cache, seats],
  );
  const statusList = useSyncExternalStore(subscribe, () =>
    seats.map(({ studentId }) => cache.getParticipant(studentId).status).join(),
  );
  return <StatusPaths seats={seats} statusList={useDeferredValue(statusList)} />;
});
