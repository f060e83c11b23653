import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { EndSessionSheet } from '../../components/EndSessionSheet';
import { useServices } from '../../contexts/ServicesContext';
import type { ChartCache } from '../../queries/createChartCache';
import { useAction } from '../../queries/useAction';
import { MarkRemainingSheet } from './MarkRemainingSheet';

export const OpenSessionBar = ({ cache }: { cache: ChartCache }): ReactNode => {
  const sessionId = cache.chart.session.id;
  const { chartService, sessionService } = useServices();
  const { runTask, errorMessage } = useAction('The session could not be ended. Try again.');
  const [sheet, setSheet] = useState<'markRemaining' | 'end' | null>(null);

  const endOrAsk = async (): Promise<void> => {
    if ((await chartService.countUnmarked(sessionId)) > 0) setSheet('end');
    else await sessionService.endSession(sessionId);
  };

  return (
    <>
      <Banner tone="error" message={errorMessage} />
      <ButtonRow>
        <ActionButton variant="outlined" label="Mark the rest…" onPress={() => setSheet('markRemaining')} />
        <ActionButton label="End session" onPress={() => runTask(endOrAsk)} />
      </ButtonRow>
      {sheet === 'markRemaining' && <MarkRemainingSheet cache={cache} onClose={() => setSheet(null)} />}
      {sheet === 'end' && <EndSessionSheet sessionId={sessionId} onClose={() => setSheet(null)} />}
    </>
  );
};
