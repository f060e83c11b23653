import type { ReactNode } from 'react';

import { isAttending } from '../../../entities/arrival';
import { STATUS_NAMES } from '../../../entities/status';
import { formatTime } from '../../../entities/time';
import type { MarkDetail } from '../../../usecases/chartService';
import { useSettings } from '../../queries/useSettings';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { GroupHeading } from '../GroupHeading';
import { HistoryRow } from '../HistoryRow';
import { ListRow } from '../ListRow';
import { Paragraph } from '../Paragraph';
import { ScrollList } from '../ScrollContent';
import { StatusBadge } from '../StatusBadge';
import type { EditableField } from './types';

type Props = { detail: MarkDetail; onEdit: (field: EditableField) => void };

export const MarkHistory = ({ detail: { session, mark, events }, onEdit }: Props): ReactNode => {
  const { clock } = useSettings();
  const hasArrived = isAttending(mark.status);

  const currentMark = (
    <>
      <ListRow
        title={STATUS_NAMES[mark.status]}
        leading={<StatusBadge status={mark.status} />}
        button={<ActionButton variant="text" label="Edit status" onPress={() => onEdit('status')} />}
      />
      <ListRow
        title="Arrival time"
        trailing={
          <AppText testID="arrival-time">
            {hasArrived && mark.arrivalTime ? formatTime(mark.arrivalTime, clock) : '—'}
          </AppText>
        }
        button={
          hasArrived && (
            <ActionButton
              variant="text"
              label="Edit"
              accessibilityLabel="Edit arrival time"
              onPress={() => onEdit('arrival')}
            />
          )
        }
      />
      <ListRow
        title="Note"
        subtitle={mark.note}
        button={
          <ActionButton variant="text" label="Edit" accessibilityLabel="Edit note" onPress={() => onEdit('note')} />
        }
      />
      <GroupHeading title="History" />
    </>
  );

  return (
    <ScrollList
      data={events}
      ListHeaderComponent={currentMark}
      ListEmptyComponent={<Paragraph>Nothing has been recorded yet. Every change will be listed here.</Paragraph>}
      renderItem={({ item }) => <HistoryRow event={item} sessionDate={session.date} />}
    />
  );
};
