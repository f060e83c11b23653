import type { ReactNode } from 'react';

import type { SessionId } from '../../entities/ids';
import type { BulkStatus } from '../../entities/status';
import { formatCount } from '../../entities/text';
import { useServices } from '../contexts/ServicesContext';
import { useUnmarkedCount } from '../queries/useSessions';
import { ConfirmSheet } from './sheets/ConfirmSheet';

type Props = { sessionId: SessionId; onClose: () => void };

export const EndSessionSheet = ({ sessionId, onClose }: Props): ReactNode => {
  const { sessionService } = useServices();
  const { data: unmarkedCount, isPending } = useUnmarkedCount(sessionId);
  const endSession = (remainingStatus?: BulkStatus): Promise<void> =>
    sessionService.endSession(sessionId, remainingStatus);

  if (isPending) return null;
  if (unmarkedCount === 0) {
    const answers = [{ label: 'End session', onPress: () => endSession() }];
    return <ConfirmSheet title="End session?" message="Everyone is marked." answers={answers} onClose={onClose} />;
  }

  const subject =
    unmarkedCount === undefined ? 'Some students may be' : formatCount(unmarkedCount, 'student is', 'students are');
  return (
    <ConfirmSheet
      title="End session?"
      message={`${subject} still unmarked. Leaving them unmarked adds no absence, but lowers their attendance rate.`}
      answers={[
        { label: 'Mark them Absent', onPress: () => endSession('A') },
        { label: 'Mark them Present', variant: 'outlined', onPress: () => endSession('P') },
        { label: 'Leave them unmarked', variant: 'outlined', onPress: () => endSession() },
      ]}
      onClose={onClose}
    />
  );
};
