import type { ReactNode } from 'react';

import { groupItems } from '../../../entities/collections';
import type { StudentId } from '../../../entities/ids';
import type { Recipient } from '../../../entities/recipient';
import { RISK_FLAG_NAMES } from '../../../entities/standing';
import { formatCount } from '../../../entities/text';
import { formatShortDate, getLocalDate } from '../../../entities/time';
import { GroupHeading } from '../../components/GroupHeading';
import { ListRow } from '../../components/ListRow';
import { Paragraph } from '../../components/Paragraph';
import { ScrollList } from '../../components/ScrollContent';
import { CheckboxRow } from '../../components/ToggleRow';

type Props = {
  recipients: Recipient[];
  isSelected: (recipient: Recipient) => boolean;
  onChange: (studentId: StudentId, isSelected: boolean) => void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
};

const GROUP_TITLES = [
  'Flagged students',
  'Flagged, but skipped: no e-mail address',
  'Other students',
  'Skipped: no e-mail address',
] as const;

const getGroupTitle = ({ flag, student }: Recipient): (typeof GROUP_TITLES)[number] => {
  if (flag === 'none') return student.email ? 'Other students' : 'Skipped: no e-mail address';
  return student.email ? 'Flagged students' : 'Flagged, but skipped: no e-mail address';
};

const describeRecipient = ({ flag, effectiveAbsences, lastNotifiedAt }: Recipient): string =>
  [
    RISK_FLAG_NAMES[flag],
    formatCount(effectiveAbsences, 'effective absence'),
    lastNotifiedAt ? `notified ${formatShortDate(getLocalDate(lastNotifiedAt))}` : 'never notified',
  ]
    .filter(Boolean)
    .join(' · ');

export const RecipientPicker = ({ recipients, isSelected, onChange, children }: Props): ReactNode => {
  const groups = groupItems(recipients, getGroupTitle);
  const items = GROUP_TITLES.flatMap((title) =>
    (groups.get(title) ?? []).map((recipient, index) => ({ recipient, groupTitle: index === 0 ? title : null })),
  );

  return (
    <ScrollList
      data={items}
      keyExtractor={({ recipient }) => recipient.student.id}
      ListHeaderComponent={<>{children}</>}
      ListEmptyComponent={<Paragraph>This section has no students yet. Add them under its Roster tab.</Paragraph>}
      renderItem={({ item: { recipient, groupTitle } }) => {
        const texts = { title: recipient.student.fullName, subtitle: describeRecipient(recipient) };
        return (
          <>
            {groupTitle && <GroupHeading title={groupTitle} />}
            {recipient.student.email ? (
              <CheckboxRow
                {...texts}
                value={isSelected(recipient)}
                onChange={(value) => onChange(recipient.student.id, value)}
              />
            ) : (
              <ListRow {...texts} />
            )}
          </>
        );
      }}
    />
  );
};
