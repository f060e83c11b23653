import type { ReactNode } from 'react';

import type { NoticeReport } from '../../../usecases/noticeService';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { EmailLogRow } from '../../components/EmailLogRow';
import { FigureRow } from '../../components/FigureRow';
import { ScrollList } from '../../components/ScrollContent';

export const SendResults = ({
  report: { logs, isLogComplete },
  onDone,
}: {
  report: NoticeReport;
  onDone: () => void;
}): ReactNode => {
  const sentCount = logs.filter((log) => log.result === 'Sent').length;
  return (
    <>
      <FigureRow
        figures={[
          { value: sentCount, label: 'sent' },
          { value: logs.length - sentCount, label: 'failed', tone: 'error' },
        ]}
      />
      {!isLogComplete && <Banner tone="error" message="Some of these results could not be saved to the e-mail log." />}
      <ScrollList data={logs} renderItem={({ item }) => <EmailLogRow log={item} />} />
      <ButtonRow>
        <ActionButton label="Done" onPress={onDone} />
      </ButtonRow>
    </>
  );
};
