import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';

import type { SectionId } from '../../../../entities/ids';
import { formatAbsenceRules } from '../../../../entities/standing';
import { AbsenceRulesSheet } from '../../../components/AbsenceRulesSheet';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { OpenSessionNotice } from '../../../components/OpenSessionNotice';
import { QueryContent } from '../../../components/QueryContent';
import { useServices } from '../../../contexts/ServicesContext';
import { useSectionStandings } from '../../../queries/useStandings';
import { StandingTable } from './StandingTable';

export const DashboardTab = ({ sectionId }: { sectionId: SectionId }): ReactNode => {
  const { courseService } = useServices();
  const [isEditingRules, setIsEditingRules] = useState(false);
  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit absence rules',
    onPress: () => setIsEditingRules(true),
  };

  return (
    <QueryContent query={useSectionStandings(sectionId)}>
      {({ section, standings, openSessions }) => {
        const rosterStandings = standings.filter(({ student }) => !student.isRemoved);
        return (
          <>
            <Banner tone="secondary" message={formatAbsenceRules(section)} action={editAction} />
            {rosterStandings.length === 0 ? (
              <EmptyState
                icon={ChartColumn}
                title="Nothing to show yet"
                message="Add students under Roster. Their rates and warnings appear here as you end sessions."
              />
            ) : (
              <StandingTable standings={rosterStandings} notice={<OpenSessionNotice openSessions={openSessions} />} />
            )}
            {isEditingRules && (
              <AbsenceRulesSheet
                subtitle={`For ${section.label}`}
                rules={section}
                onSubmit={(rules) => courseService.setAbsenceRules(sectionId, rules)}
                onClose={() => setIsEditingRules(false)}
              />
            )}
          </>
        );
      }}
    </QueryContent>
  );
};
