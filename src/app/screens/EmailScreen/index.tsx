import List from 'lucide-react-native/icons/list';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import type { EmailTemplateId, SectionId } from '../../../entities/ids';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useSectionChoice } from '../../components/useSectionChoice';
import type { ScreenProps } from '../../navigation/routes';
import { useNoticeOptions } from '../../queries/useNotices';
import { NoticeComposer, type NoticeComposerProps } from './NoticeComposer';

const SectionNotices = ({
  sectionId,
  ...props
}: Omit<NoticeComposerProps, 'options'> & { sectionId: SectionId }): ReactNode => (
  <QueryContent query={useNoticeOptions(sectionId)}>
    {(options) => <NoticeComposer {...props} options={options} />}
  </QueryContent>
);

export const EmailScreen = ({ route, navigation }: ScreenProps<'Email'>): ReactNode => {
  const { sectionId, hasNoSections, sectionField } = useSectionChoice(route.params?.sectionId);
  // The choice is a route parameter, so that the template editor can select the template that it saved.
  const chooseTemplate = (templateId: EmailTemplateId): void => navigation.setParams({ templateId });

  return (
    <Screen
      title="Absence notices"
      isTopLevel={!route.params?.sectionId}
      actions={
        sectionId && [
          {
            icon: List,
            accessibilityLabel: 'E-mail log',
            onPress: () => navigation.navigate('EmailLog', { sectionId }),
          },
        ]
      }
    >
      {sectionId ? (
        <SectionNotices
          key={sectionId}
          sectionId={sectionId}
          sectionField={sectionField}
          templateId={route.params?.templateId}
          onChooseTemplate={chooseTemplate}
        />
      ) : (
        sectionField
      )}
      {hasNoSections && (
        <EmptyState
          icon={Mail}
          title="Nobody to write to yet"
          message="Add a course and its students under Courses. You can then e-mail those who miss too much."
        />
      )}
    </Screen>
  );
};
