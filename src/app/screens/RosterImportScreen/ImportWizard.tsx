import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import type { SectionId } from '../../../entities/ids';
import type { RowFixes } from '../../../entities/rosterImport/checkRows';
import { type ImportPlan, planImport } from '../../../entities/rosterImport/planImport';
import type { RosterFile } from '../../../usecases/rosterImportService';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { ConfirmStep } from './ConfirmStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { StepIndicator } from './StepIndicator';
import { SummaryStep } from './SummaryStep';

const STEPS = ['Match columns', 'Preview', 'Confirm import'] as const;

export const ImportWizard = ({ sectionId, file }: { sectionId: SectionId; file: RosterFile }): ReactNode => {
  const [step, setStep] = useState<(typeof STEPS)[number]>('Match columns');
  const [roster, setRoster] = useState(file.roster);
  const [fixes, setFixes] = useState<RowFixes>(new Map());
  const [excusePastSessions, setExcusePastSessions] = useState(true);
  const [committedPlan, setCommittedPlan] = useState<ImportPlan | null>(null);
  const plan = useMemo(() => planImport(roster, fixes, file.students), [roster, fixes, file.students]);

  const showPreviousStep = (): void => setStep(step === 'Confirm import' ? 'Preview' : 'Match columns');
  usePreventRemove(step !== 'Match columns' && !committedPlan, showPreviousStep);

  if (committedPlan) {
    return (
      <Screen title="Import CSV" subtitle={file.name}>
        <SummaryStep sectionId={sectionId} plan={committedPlan} />
      </Screen>
    );
  }
  return (
    <Screen title={step} subtitle={file.name}>
      <StepIndicator stepIndex={STEPS.indexOf(step)} stepCount={STEPS.length} />
      {step === 'Match columns' && (
        <>
          <MappingStep
            roster={roster}
            isRemembered={file.isMappingRemembered && roster === file.roster}
            onChange={setRoster}
            onContinue={() => setStep('Preview')}
          />
          <UnsavedChangesGuard hasChanges={fixes.size > 0} />
        </>
      )}
      {step === 'Preview' && (
        <PreviewStep
          plan={plan}
          fixes={fixes}
          onChangeFixes={setFixes}
          onBack={showPreviousStep}
          onContinue={() => setStep('Confirm import')}
        />
      )}
      {step === 'Confirm import' && (
        <ConfirmStep
          plan={plan}
          request={{ sectionId, roster, fixes, excusePastSessions }}
          onChangeExcuse={setExcusePastSessions}
          onBack={showPreviousStep}
          onCommitted={setCommittedPlan}
        />
      )}
    </Screen>
  );
};
