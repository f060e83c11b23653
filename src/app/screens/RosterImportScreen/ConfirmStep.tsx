import type { ReactNode } from 'react';

import { filterEntries, type ImportPlan } from '../../../entities/rosterImport/planImport';
import { formatCount } from '../../../entities/text';
import type { ImportRequest } from '../../../usecases/rosterImportService';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { ExcusePastSessionsRow } from '../../components/ExcusePastSessionsRow';
import { Paragraph } from '../../components/Paragraph';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../queries/useAction';
import { ImportTotals } from './ImportTotals';

type Props = {
  plan: ImportPlan;
  request: ImportRequest;
  onChangeExcuse: (excusePastSessions: boolean) => void;
  onBack: () => void;
  onCommitted: (plan: ImportPlan) => void;
};

export const ConfirmStep = ({ plan, request, onChangeExcuse, onBack, onCommitted }: Props): ReactNode => {
  const { rosterImportService } = useServices();
  const { runTask, isPending, errorMessage } = useAction(
    'The import could not be saved, and the roster is unchanged. Try again.',
  );
  const commitImport = async (): Promise<void> => onCommitted(await rosterImportService.commitImport(request));

  return (
    <>
      <ScrollContent>
        <ImportTotals plan={plan} />
        {filterEntries(plan, 'new', 'returning').length > 0 && (
          <ExcusePastSessionsRow
            sectionId={request.sectionId}
            value={request.excusePastSessions}
            onChange={onChangeExcuse}
          />
        )}
        <Paragraph>Nobody is removed, and existing seats and marks stay as they are.</Paragraph>
      </ScrollContent>
      <Banner tone="error" message={errorMessage} />
      <ButtonRow>
        <ActionButton
          variant="outlined"
          label="Back"
          accessibilityLabel="Back to preview"
          isDisabled={isPending}
          onPress={onBack}
        />
        <ActionButton
          label={isPending ? 'Importing…' : `Import ${formatCount(plan.entries.length, 'student')}`}
          isDisabled={isPending}
          onPress={() => runTask(commitImport)}
        />
      </ButtonRow>
    </>
  );
};
