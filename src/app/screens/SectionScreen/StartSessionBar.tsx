import { type ReactNode, useState } from 'react';

import type { SectionId, SessionId } from '../../../entities/ids';
import type { Session } from '../../../entities/session';
import { formatShortDate } from '../../../entities/time';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { EndSessionSheet } from '../../components/EndSessionSheet';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/useAction';
import { useOpenSessions } from '../../queries/useSessions';

export const StartSessionBar = ({ sectionId }: { sectionId: SectionId }): ReactNode => {
  const { sessionService } = useServices();
  const navigation = useStackNavigation();
  const { data: openSessions } = useOpenSessions(sectionId);
  const { runTask, errorMessage } = useAction('The session could not be started. Try again.');
  const [olderSession, setOlderSession] = useState<Session | null>(null);
  const [endingSessionId, setEndingSessionId] = useState<SessionId | null>(null);

  const openChart = (sessionId: SessionId): void => {
    setOlderSession(null);
    navigation.navigate('Session', { sessionId });
  };

  const startToday = async (): Promise<void> => {
    setOlderSession(null);
    openChart(await sessionService.startSession(sectionId));
  };

  // Reads the sessions again, because the date may have changed since this screen was rendered.
  const startOrAsk = async (): Promise<void> => {
    const { current, older } = await sessionService.findOpenSessions(sectionId);
    if (older && !current) setOlderSession(older);
    else await startToday();
  };

  const endOlderSession = (sessionId: SessionId): void => {
    setOlderSession(null);
    setEndingSessionId(sessionId);
  };

  return (
    <>
      <Banner tone="error" message={errorMessage} />
      <ButtonRow>
        <ActionButton
          label={openSessions?.current ? 'Resume session' : 'Start session'}
          onPress={() => runTask(startOrAsk)}
        />
      </ButtonRow>
      {olderSession && (
        <QuestionSheet
          title="A session is still open"
          message={`The session of ${formatShortDate(olderSession.date)} has not been ended. It does not count in totals until it is.`}
          answers={[
            { label: 'End it first', onPress: () => endOlderSession(olderSession.id) },
            { label: 'Leave it open and start today’s', variant: 'outlined', onPress: () => runTask(startToday) },
            { label: 'Resume it', variant: 'outlined', onPress: () => openChart(olderSession.id) },
          ]}
          onClose={() => setOlderSession(null)}
        />
      )}
      {endingSessionId && <EndSessionSheet sessionId={endingSessionId} onClose={() => setEndingSessionId(null)} />}
    </>
  );
};
