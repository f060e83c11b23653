import { type ReactNode, useState } from 'react';

import { findPlaceholderError, STARTER_TEMPLATE } from '../../../entities/emailTemplate';
import type { EmailTemplateId, StudentId } from '../../../entities/ids';
import { isSelectedByDefault, type Recipient } from '../../../entities/recipient';
import type { NoticeReport } from '../../../usecases/noticeService';
import { ButtonGrid } from '../../components/ButtonGrid';
import { ChoiceField } from '../../components/ChoiceField';
import { MailSetupRow } from '../../components/MailSetupRow';
import { OpenSessionNotice } from '../../components/OpenSessionNotice';
import { useStackNavigation } from '../../navigation/routes';
import type { NoticeOptions } from '../../queries/useNotices';
import { RecipientPicker } from './RecipientPicker';
import { SendBar } from './SendBar';
import { SendResults } from './SendResults';

export type NoticeComposerProps = {
  options: NoticeOptions;
  sectionField: ReactNode;
  templateId: EmailTemplateId | undefined;
  onChooseTemplate: (templateId: EmailTemplateId) => void;
};

export const NoticeComposer = ({
  options,
  sectionField,
  templateId,
  onChooseTemplate,
}: NoticeComposerProps): ReactNode => {
  const { templates, recipients, openSessions } = options;
  const sectionId = options.section.id;
  const navigation = useStackNavigation();
  const [selectionOverrides, setSelectionOverrides] = useState<ReadonlyMap<StudentId, boolean>>(new Map());
  const [report, setReport] = useState<NoticeReport | null>(null);
  const template = templates.find(({ id }) => id === templateId) ?? templates[0] ?? STARTER_TEMPLATE;

  const isSelected = (recipient: Recipient): boolean =>
    recipient.student.email !== null &&
    (selectionOverrides.get(recipient.student.id) ?? isSelectedByDefault(recipient));

  // Only the failed recipients stay selected, so sending again does not repeat a delivered notice.
  const showReport = (nextReport: NoticeReport): void => {
    const selections = nextReport.logs.map((log) => [log.studentId, log.result === 'Failed'] as const);
    setSelectionOverrides(new Map([...selectionOverrides, ...selections]));
    setReport(nextReport);
  };

  if (report) return <SendResults report={report} onDone={() => setReport(null)} />;
  return (
    <>
      <RecipientPicker
        recipients={recipients}
        isSelected={isSelected}
        onChange={(studentId, value) => setSelectionOverrides(new Map(selectionOverrides).set(studentId, value))}
      >
        {sectionField}
        <OpenSessionNotice openSessions={openSessions} />
        <ChoiceField
          label="Template"
          choices={templates.map(({ id, name, subject }) => ({ value: id, label: name, description: subject }))}
          value={template.id}
          errorMessage={findPlaceholderError(template) ?? undefined}
          onChange={onChooseTemplate}
        />
        <ButtonGrid
          actions={[
            {
              label: 'Edit template',
              onPress: () => navigation.navigate('TemplateEditor', { sectionId, templateId: template.id }),
            },
            { label: 'New template', onPress: () => navigation.navigate('TemplateEditor', { sectionId }) },
          ]}
        />
        <MailSetupRow />
      </RecipientPicker>
      <SendBar
        courseSection={options}
        template={template}
        recipients={recipients.filter(isSelected)}
        onSent={showReport}
      />
    </>
  );
};
