import type { ReactNode } from 'react';

import { findResumableSession, formatSchedule } from '../../../entities/schedule';
import { formatCount } from '../../../entities/text';
import type { SectionOverview } from '../../../usecases/courseOverviewService';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { useStackNavigation } from '../../navigation/routes';
import { useSettings } from '../../queries/useSettings';

export const SectionRow = ({
  overview: { section, studentCount, schedule },
}: {
  overview: SectionOverview;
}): ReactNode => {
  const navigation = useStackNavigation();
  const { clock } = useSettings();
  const openSession = findResumableSession(schedule);

  return (
    <ListRow
      title={section.label}
      subtitle={`${formatCount(studentCount, 'student')} · ${formatSchedule(schedule, clock)}`}
      onPress={() => navigation.navigate('Section', { sectionId: section.id })}
      button={
        openSession && (
          <ActionButton
            variant="compact"
            label="Resume"
            accessibilityLabel={`Resume ${section.label}`}
            onPress={() => navigation.navigate('Session', { sessionId: openSession.id })}
          />
        )
      }
    />
  );
};
