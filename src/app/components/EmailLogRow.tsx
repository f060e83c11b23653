import type { ReactNode } from 'react';

import type { NamedEmailLog } from '../../entities/emailLog';
import { formatFullDate, formatTime, getLocalDate } from '../../entities/time';
import { useSettings } from '../queries/useSettings';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

export const EmailLogRow = ({ log: { studentName, sentAt, result, error } }: { log: NamedEmailLog }): ReactNode => {
  const { clock } = useSettings();
  return (
    <ListRow
      title={studentName}
      subtitle={`${formatFullDate(getLocalDate(sentAt))} · ${formatTime(sentAt, clock)}`}
      trailing={
        <AppText variant="action" tone={result === 'Sent' ? 'text' : 'error'}>
          {result}
        </AppText>
      }
    >
      {error ? (
        <AppText variant="caption" tone="error">
          {error}
        </AppText>
      ) : null}
    </ListRow>
  );
};
