import { type ReactNode, useState } from 'react';

import type { VerifiedBackup } from '../../../usecases/backupService';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { GroupHeading } from '../../components/GroupHeading';
import { Paragraph } from '../../components/Paragraph';
import { ProgressStatus } from '../../components/ProgressStatus';
import { useServices } from '../../contexts/ServicesContext';
import { useProgressAction } from '../../queries/useProgressAction';
import { RestoreSheet } from './RestoreSheet';

export const BackupPanel = (): ReactNode => {
  const { backupService } = useServices();
  const backupAction = useProgressAction(
    'The backup could not be created. Check that the device has free storage and try again.',
  );
  const pickAction = useProgressAction('The file could not be opened. Save a copy on this device and choose that.');
  const [backup, setBackup] = useState<VerifiedBackup | null>(null);
  const isBusy = backupAction.progress !== null || pickAction.progress !== null;

  const pickBackup = (): Promise<boolean> =>
    pickAction.runTask(async (onProgress) => setBackup(await backupService.pickBackup(onProgress)));

  return (
    <>
      <GroupHeading title="Full backup" />
      <Paragraph>
        All courses, rooms, sessions, history and settings in one file. Your phone’s own backups do not hold these
        records. The file is not encrypted, so keep it somewhere private.
      </Paragraph>
      <ProgressStatus action={backupAction} label="Creating the backup" />
      <ProgressStatus action={pickAction} label="Checking the backup" />
      <ButtonRow>
        <ActionButton variant="outlined" label="Restore backup" isDisabled={isBusy} onPress={pickBackup} />
        <ActionButton
          label="Share backup"
          isDisabled={isBusy}
          onPress={() => backupAction.runTask(backupService.shareBackup)}
        />
      </ButtonRow>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
};
