import type { ReactNode } from 'react';

import type { SectionId } from '../../entities/ids';
import { usePastSessionCount } from '../queries/useSessions';
import { CheckboxRow } from './ToggleRow';

type Props = { sectionId: SectionId; value: boolean; onChange: (value: boolean) => void };

/** The offer made for late joiners. Renders nothing if the section has no past sessions. */
export const ExcusePastSessionsRow = ({ sectionId, value, onChange }: Props): ReactNode => {
  const { data: pastSessionCount, isPending } = usePastSessionCount(sectionId);
  if (isPending || pastSessionCount === 0) return null;
  return (
    <CheckboxRow
      title="Excuse earlier sessions"
      subtitle="Sessions held while they were not on the roster are marked Excused, with the reason “Not enrolled”."
      value={value}
      onChange={onChange}
    />
  );
};
