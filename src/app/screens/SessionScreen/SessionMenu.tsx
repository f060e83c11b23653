import List from 'lucide-react-native/icons/list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { Chart } from '../../../entities/chart';
import { formatShortDate } from '../../../entities/time';
import { Banner } from '../../components/Banner';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { TypedDeleteSheet } from '../../components/sheets/TypedDeleteSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/useAction';

type Props = { chart: Chart; isOpen: boolean; onClose: () => void };

export const SessionMenu = ({ chart: { section, session }, isOpen, onClose }: Props): ReactNode => {
  const { courseService, sessionService } = useServices();
  const navigation = useStackNavigation();
  const { runTask, errorMessage } = useAction();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteSession = async (): Promise<void> => {
    await sessionService.deleteSession(session.id);
    navigation.goBack();
  };

  return (
    <>
      <Banner tone="error" message={errorMessage} />
      {isOpen && (
        <MenuSheet
          title="Session"
          items={[
            {
              icon: RotateCw,
              label: section.isViewedFromDesk ? 'View from the back' : 'View from the desk',
              onPress: () => runTask(() => courseService.setViewedFromDesk(section.id, !section.isViewedFromDesk)),
            },
            {
              icon: List,
              label: 'Session log',
              onPress: () => navigation.navigate('SessionLog', { sessionId: session.id }),
            },
            { icon: Trash, label: 'Delete session', tone: 'error', onPress: () => setIsDeleting(true) },
          ]}
          onClose={onClose}
        />
      )}
      {isDeleting && (
        <TypedDeleteSheet
          title={`Delete the session of ${formatShortDate(session.date)}?`}
          message="This deletes all its marks, notes and history."
          deleteLabel="Delete session"
          onDelete={deleteSession}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
};
