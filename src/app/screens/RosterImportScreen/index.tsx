import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import type { RosterFile } from '../../../usecases/rosterImportService';
import { ActionButton } from '../../components/ActionButton';
import { BusyIndicator } from '../../components/BusyIndicator';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../../queries/useAction';
import { ImportWizard } from './ImportWizard';

export const RosterImportScreen = ({ route }: ScreenProps<'RosterImport'>): ReactNode => {
  const { sectionId } = route.params;
  const { rosterImportService } = useServices();
  const { runTask, isPending, errorMessage } = useAction(
    'The file could not be opened. Save a copy on this device and choose that.',
  );
  const [file, setFile] = useState<RosterFile | null>(null);

  const pickFile = useCallback(
    () => runTask(async () => setFile(await rosterImportService.pickRosterFile(sectionId))),
    [rosterImportService, runTask, sectionId],
  );

  useEffect(() => {
    pickFile();
  }, [pickFile]);

  if (file) return <ImportWizard sectionId={sectionId} file={file} />;
  return (
    <Screen title="Import CSV">
      {isPending && <BusyIndicator message="Opening the file…" />}
      {errorMessage && (
        <FailureState
          title="This file was not imported"
          message={errorMessage}
          retryLabel="Choose another file"
          onRetry={pickFile}
        />
      )}
      {!isPending && !errorMessage && (
        <EmptyState
          icon={FileSpreadsheet}
          title="Choose your class list"
          message="Use the CSV file from your learning system or registrar as it is. You will see a preview before anything is saved."
        >
          <ActionButton label="Choose file" onPress={pickFile} />
        </EmptyState>
      )}
    </Screen>
  );
};
