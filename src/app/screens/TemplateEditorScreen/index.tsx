import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useNoticeOptions } from '../../queries/useNotices';
import { TemplateForm } from './TemplateForm';

export const TemplateEditorScreen = ({ route }: ScreenProps<'TemplateEditor'>): ReactNode => {
  const { sectionId, templateId } = route.params;
  return (
    <Screen title={templateId ? 'Edit template' : 'New template'}>
      <QueryContent query={useNoticeOptions(sectionId)}>
        {(options) => (
          <TemplateForm options={options} template={options.templates.find(({ id }) => id === templateId)} />
        )}
      </QueryContent>
    </Screen>
  );
};
