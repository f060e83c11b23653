import type { ReactNode } from 'react';

import { GroupHeading } from '../../components/GroupHeading';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useSectionChoice } from '../../components/useSectionChoice';
import type { ScreenProps } from '../../navigation/routes';
import { BackupPanel } from './BackupPanel';
import { SectionExports } from './SectionExports';

export const ExportScreen = ({ route }: ScreenProps<'Export'>): ReactNode => {
  const { sectionId, hasNoSections, sectionField } = useSectionChoice(route.params?.sectionId);
  return (
    <Screen title="Export" isTopLevel={!route.params}>
      <ScrollContent>
        {sectionField}
        {sectionId && <SectionExports key={sectionId} sectionId={sectionId} />}
        {hasNoSections && (
          <>
            <GroupHeading title="CSV matrix and session PDF" />
            <Paragraph>Add a course, or restore a backup, to have something to export.</Paragraph>
          </>
        )}
        <BackupPanel />
      </ScrollContent>
    </Screen>
  );
};
