import { type ReactNode, useState } from 'react';

import type { BulkStatus } from '../../../entities/status';
import { formatCount } from '../../../entities/text';
import { Banner } from '../../components/Banner';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { useServices } from '../../contexts/ServicesContext';
import type { ChartCache } from '../../queries/createChartCache';
import { useAction } from '../../queries/useAction';
import { useChartSummary } from '../../queries/useChart';

export const MarkRemainingSheet = ({ cache, onClose }: { cache: ChartCache; onClose: () => void }): ReactNode => {
  const { attendanceService } = useServices();
  const { runTask, errorMessage } = useAction();
  const unmarkedCount = useChartSummary(cache).counts.Unmarked;
  const [isConfirmingAbsent, setIsConfirmingAbsent] = useState(false);

  const markRemaining = async (status: BulkStatus): Promise<void> => {
    if (await runTask(() => attendanceService.markRemaining(cache.chart.session.id, status))) onClose();
  };

  if (unmarkedCount === 0) {
    return (
      <QuestionSheet
        title="Mark the rest"
        message="Nobody is left to mark."
        answers={[]}
        closeLabel="Done"
        onClose={onClose}
      />
    );
  }
  if (isConfirmingAbsent) {
    return (
      <QuestionSheet
        title={`Mark ${formatCount(unmarkedCount, 'student')} Absent?`}
        message="Each absence is recorded in that student’s history. You can still change it if they arrive."
        answers={[{ label: `Mark ${unmarkedCount} Absent`, tone: 'error', onPress: () => markRemaining('A') }]}
        onClose={onClose}
      >
        <Banner tone="error" message={errorMessage} />
      </QuestionSheet>
    );
  }
  // Absent is listed first, so that a double tap on it cannot land on the confirmation's button.
  return (
    <QuestionSheet
      title="Mark the rest"
      message={`${formatCount(unmarkedCount, 'student is', 'students are')} unmarked, counting anyone without a seat. Existing marks stay as they are.`}
      answers={[
        {
          label: `Mark all unmarked as Absent (${unmarkedCount})`,
          variant: 'outlined',
          onPress: () => setIsConfirmingAbsent(true),
        },
        { label: `Mark all unmarked as Present (${unmarkedCount})`, onPress: () => markRemaining('P') },
      ]}
      onClose={onClose}
    >
      <Banner tone="error" message={errorMessage} />
    </QuestionSheet>
  );
};
