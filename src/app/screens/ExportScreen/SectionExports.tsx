import { type ReactNode, useState } from 'react';

import type { SectionId, SessionId } from '../../../entities/ids';
import { formatSessionStart, isOpenSession } from '../../../entities/session';
import { formatCount } from '../../../entities/text';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ChoiceField } from '../../components/ChoiceField';
import { GroupHeading } from '../../components/GroupHeading';
import { OpenSessionNotice } from '../../components/OpenSessionNotice';
import { Paragraph } from '../../components/Paragraph';
import { ProgressStatus } from '../../components/ProgressStatus';
import { QueryContent } from '../../components/QueryContent';
import { useServices } from '../../contexts/ServicesContext';
import { useProgressAction } from '../../queries/useProgressAction';
import { useSessions } from '../../queries/useSessions';
import { useSettings } from '../../queries/useSettings';

const ShareButton = ({ label, onShare }: { label: string; onShare: () => Promise<void> }): ReactNode => {
  const action = useProgressAction(
    'The file could not be created. Check that the device has free storage and try again.',
  );
  return (
    <>
      <ButtonRow>
        <ActionButton variant="outlined" label={label} onPress={() => action.runTask(onShare)} />
      </ButtonRow>
      <ProgressStatus action={action} label="Preparing the file" />
    </>
  );
};

export const SectionExports = ({ sectionId }: { sectionId: SectionId }): ReactNode => {
  const { exportService } = useServices();
  const { clock } = useSettings();
  const [chosenSessionId, setChosenSessionId] = useState<SessionId>();

  return (
    <QueryContent query={useSessions(sectionId)}>
      {(sessions) => {
        const closedSessions = sessions.filter((session) => !isOpenSession(session));
        const sessionId = chosenSessionId ?? (closedSessions.at(-1) ?? sessions.at(-1))?.id;
        const choices = [...sessions].reverse().map((session) => ({
          value: session.id,
          label: formatSessionStart(session, clock),
          description: isOpenSession(session) ? 'Still open' : undefined,
        }));
        return (
          <>
            <OpenSessionNotice openSessions={sessions.filter(isOpenSession)} />
            <GroupHeading title="CSV matrix" />
            <Paragraph>
              Every student across {formatCount(closedSessions.length, 'ended session')}, with totals.
            </Paragraph>
            <ShareButton label="Share CSV" onShare={() => exportService.shareAttendanceCsv(sectionId)} />
            <GroupHeading title="Session PDF" />
            {sessionId ? (
              <>
                <ChoiceField label="Session" choices={choices} value={sessionId} onChange={setChosenSessionId} />
                <ShareButton label="Share PDF" onShare={() => exportService.shareSessionPdf(sessionId)} />
              </>
            ) : (
              <Paragraph>Hold a session first, then print its seating chart from here.</Paragraph>
            )}
          </>
        );
      }}
    </QueryContent>
  );
};
