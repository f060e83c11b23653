import { type ReactNode, useState } from 'react';

import type { SessionId } from '../../entities/ids';
import type { Session } from '../../entities/session';
import { formatShortDate } from '../../entities/time';
import { Banner } from './Banner';
import { EndSessionSheet } from './EndSessionSheet';

/** Names each open session that totals leave out, and offers to end it. */
export const OpenSessionNotice = ({ openSessions }: { openSessions: Session[] }): ReactNode => {
  const [endingSessionId, setEndingSessionId] = useState<SessionId | null>(null);
  return (
    <>
      {openSessions.map(({ id, date }) => (
        <Banner
          key={id}
          tone="warning"
          message={`${formatShortDate(date)} is still open and not counted.`}
          action={{
            label: 'End it',
            accessibilityLabel: `End the session of ${formatShortDate(date)}`,
            onPress: () => setEndingSessionId(id),
          }}
        />
      ))}
      {endingSessionId && <EndSessionSheet sessionId={endingSessionId} onClose={() => setEndingSessionId(null)} />}
    </>
  );
};
