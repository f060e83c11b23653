import type { ReactNode } from 'react';

import type { SessionId } from '../../../entities/ids';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/useAction';

type Props = { sessionId: SessionId; hasIgnoredTap: boolean; onReopened: () => void };

export const ClosedSessionBar = ({ sessionId, hasIgnoredTap, onReopened }: Props): ReactNode => {
  const { sessionService } = useServices();
  const navigation = useStackNavigation();
  const { runTask, errorMessage } = useAction('The session could not be reopened. Try again.');

  const reopenSession = async (): Promise<void> => {
    await sessionService.reopenSession(sessionId);
    onReopened();
  };

  return (
    <>
      <Banner tone="error" message={errorMessage} />
      {hasIgnoredTap ? (
        <Banner
          tone="error"
          message="This session has ended. Choose Reopen session to mark by tapping, or hold a seat to edit it."
        />
      ) : (
        <Banner tone="secondary" message="Session ended. Hold a seat to see or edit it." />
      )}
      <ButtonRow>
        <ActionButton variant="outlined" label="Reopen session" onPress={() => runTask(reopenSession)} />
        <ActionButton label="Done" onPress={navigation.goBack} />
      </ButtonRow>
    </>
  );
};
