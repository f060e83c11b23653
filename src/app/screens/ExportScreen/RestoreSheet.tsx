import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { formatCount } from '../../../entities/text';
import { formatFullDate, formatTime, getLocalDate } from '../../../entities/time';
import type { VerifiedBackup } from '../../../usecases/backupService';
import { ListRow } from '../../components/ListRow';
import { Paragraph } from '../../components/Paragraph';
import { ProgressStatus } from '../../components/ProgressStatus';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useProgressAction } from '../../queries/useProgressAction';
import { useSettings } from '../../queries/useSettings';

export const RestoreSheet = ({ backup, onClose }: { backup: VerifiedBackup; onClose: () => void }): ReactNode => {
  const { backupService } = useServices();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const { clock } = useSettings();
  const action = useProgressAction('The backup could not be restored. Your existing records are unchanged.');
  const [hasSettingsFailure, setHasSettingsFailure] = useState(false);
  const {
    exportedAt,
    tables: { counts, courseNames },
  } = backup;
  const isRestoring = action.progress !== null;

  // The screens on the stack and their cached queries may refer to records that no longer exist.
  const showRestoredCourses = (): void => {
    queryClient.removeQueries();
    navigation.reset({ routes: [{ name: 'Courses', params: { notice: 'Backup restored.' } }] });
  };

  const restoreBackup = async (): Promise<void> => {
    const { areSettingsRestored } = await backupService.restoreBackup(backup);
    if (areSettingsRestored) showRestoredCourses();
    else setHasSettingsFailure(true);
  };

  if (hasSettingsFailure) {
    const message =
      'The backup’s settings could not be saved, so this device keeps its own. Check them under Settings.';
    return (
      <QuestionSheet
        title="Records restored"
        message={message}
        answers={[]}
        closeLabel="Done"
        onClose={showRestoredCourses}
      />
    );
  }
  return (
    <QuestionSheet
      title="Restore this backup?"
      message={`It was made on ${formatFullDate(getLocalDate(exportedAt))} at ${formatTime(exportedAt, clock)} and holds:`}
      answers={[
        {
          label: 'Replace all data',
          tone: 'error',
          isDisabled: isRestoring,
          onPress: () => action.runTask(restoreBackup),
        },
      ]}
      onClose={() => {
        if (!isRestoring) onClose();
      }}
    >
      <ListRow title={formatCount(counts.courses, 'course')} subtitle={courseNames.join(' · ')} />
      <ListRow title={`${formatCount(counts.students, 'student')} in ${formatCount(counts.sections, 'section')}`} />
      <ListRow
        title={`${formatCount(counts.sessions, 'session')} with ${formatCount(counts.events, 'history entry', 'history entries')}`}
      />
      <Paragraph tone="error">
        Everything now on this device is replaced, history included. This cannot be undone.
      </Paragraph>
      <ProgressStatus action={action} label="Restoring" />
    </QuestionSheet>
  );
};
