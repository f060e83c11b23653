import { type ReactNode, useCallback } from 'react';

import { STATUS_NAMES } from '../../../entities/status';
import { formatCount } from '../../../entities/text';
import { formatTimeWithSeconds } from '../../../entities/time';
import { Banner } from '../../components/Banner';
import { useServices } from '../../contexts/ServicesContext';
import type { ChartCache } from '../../queries/createChartCache';
import { useAction } from '../../queries/useAction';
import { useChartSummary } from '../../queries/useChart';
import { useSettings } from '../../queries/useSettings';

export const LastActionBar = ({ cache }: { cache: ChartCache }): ReactNode => {
  const { attendanceService } = useServices();
  const { clock } = useSettings();
  const { lastAction } = useChartSummary(cache);
  const { runTask, errorMessage } = useAction('That could not be undone. Try again.');
  const undoLastAction = useCallback(
    () => runTask(() => attendanceService.undoLastAction(cache.chart.session.id)),
    [attendanceService, cache, runTask],
  );

  const [event] = lastAction;
  if (!event) return <Banner tone="secondary" message="Tap a seat to mark it. Hold it for details." />;

  const subject =
    lastAction.length === 1
      ? cache.getParticipant(event.studentId).fullName
      : formatCount(lastAction.length, 'student');
  const suffix = ` · ${STATUS_NAMES[event.to]} · ${formatTimeWithSeconds(event.at, clock)}`;

  return (
    <>
      <Banner tone="error" message={errorMessage} />
      <Banner
        message={event.isUndo ? `Undone: ${subject}` : subject}
        suffix={suffix}
        action={event.isUndo ? undefined : { label: 'Undo', onPress: undoLastAction }}
      />
    </>
  );
};
