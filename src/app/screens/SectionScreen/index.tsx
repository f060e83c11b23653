import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';

import { formatSectionTitle } from '../../../entities/section';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import type { ScreenProps } from '../../navigation/routes';
import { useCourseSection } from '../../queries/useCourses';
import { DashboardTab } from './DashboardTab';
import { LayoutTab } from './LayoutTab';
import { RosterTab } from './RosterTab';
import { type SectionSheetName, SectionSheets } from './SectionSheets';
import { SessionsTab } from './SessionsTab';
import { StartSessionBar } from './StartSessionBar';

const TAB_COMPONENTS = { Sessions: SessionsTab, Dashboard: DashboardTab, Roster: RosterTab, Layout: LayoutTab };

type TabName = keyof typeof TAB_COMPONENTS;

const TABS = (Object.keys(TAB_COMPONENTS) as TabName[]).map((name) => ({ value: name, label: name }));

export const SectionScreen = ({ route }: ScreenProps<'Section'>): ReactNode => {
  const { sectionId } = route.params;
  const { data: courseSection } = useCourseSection(sectionId);
  const [tabName, setTabName] = useState<TabName>('Sessions');
  const [sheet, setSheet] = useState<SectionSheetName | null>(null);
  const Tab = TAB_COMPONENTS[tabName];

  return (
    <Screen
      title={courseSection ? formatSectionTitle(courseSection) : 'Section'}
      actions={[{ icon: EllipsisVertical, accessibilityLabel: 'Section options', onPress: () => setSheet('menu') }]}
    >
      <SegmentedTabs tabs={TABS} value={tabName} onChange={setTabName} />
      <Tab sectionId={sectionId} />
      <StartSessionBar sectionId={sectionId} />
      {courseSection && sheet && (
        <SectionSheets section={courseSection.section} sheet={sheet} onChangeSheet={setSheet} />
      )}
    </Screen>
  );
};
