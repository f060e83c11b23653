import { memo, type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { Path } from 'react-native-svg';

import { groupItems } from '../../../../entities/collections';
import type { Status } from '../../../../entities/status';
import { usePalette } from '../../../contexts/PaletteContext';
import type { ChartCache } from '../../../queries/createChartCache';
import type { OccupiedSeat } from './useChartSeats';

/** Widens the gaps between seats so that they stay visible at the map's scale. */
const SEAT_INSET = 8;

const buildSeatPath = ({ frame: { left, top, width, height } }: OccupiedSeat): string =>
  `M${left} ${top}h${width - SEAT_INSET}v${height - SEAT_INSET}H${left}z`;

/** One path per status, so that a tap redraws a few paths of one row whatever the room's size. */
export const OverviewRow = memo(({ cache, seats }: { cache: ChartCache; seats: OccupiedSeat[] }): ReactNode => {
  const palette = usePalette();
  const getStatus = ({ studentId }: OccupiedSeat): Status => cache.getParticipant(studentId).status;
  const subscribe = useCallback(
    (listener: () => void) =>
      cache.subscribeToStudents(
        seats.map(({ studentId }) => studentId),
        listener,
      ),
    [cache, seats],
  );
  useSyncExternalStore(subscribe, () => seats.map(getStatus).join());

  return [...groupItems(seats, getStatus)].map(([status, statusSeats]) => (
    <Path key={status} d={statusSeats.map(buildSeatPath).join('')} fill={palette.status[status].marker} />
  ));
});
