import { type ReactNode, useState } from 'react';

import { type EmailTemplate, findPlaceholderError } from '../../../entities/emailTemplate';
import type { Recipient } from '../../../entities/recipient';
import type { CourseSection } from '../../../entities/section';
import { formatStudentList } from '../../../entities/student';
import { formatCount } from '../../../entities/text';
import type { NoticeReport } from '../../../usecases/noticeService';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { NoticePreview } from '../../components/NoticePreview';
import { ProgressStatus } from '../../components/ProgressStatus';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import { useProgressAction } from '../../queries/useProgressAction';
import { useSettings } from '../../queries/useSettings';

type Props = {
  courseSection: CourseSection;
  template: EmailTemplate;
  recipients: Recipient[];
  onSent: (report: NoticeReport) => void;
};

const MAX_NAMED_RECIPIENTS = 5;

export const SendBar = ({ courseSection, template, recipients, onSent }: Props): ReactNode => {
  const { noticeService } = useServices();
  const navigation = useStackNavigation();
  const { mailProvider } = useSettings();
  const action = useProgressAction('Nothing was sent, because your records could not be read or written. Try again.');
  const [isReviewing, setIsReviewing] = useState(false);
  const students = recipients.map(({ student }) => student);
  const noticeCount = formatCount(students.length, 'notice');
  const isBlocked = students.length === 0 || findPlaceholderError(template) !== null || action.progress !== null;

  const sendNotices = (): Promise<boolean> => {
    setIsReviewing(false);
    const request = {
      sectionId: courseSection.section.id,
      template,
      studentIds: new Set(students.map(({ id }) => id)),
    };
    return action.runTask(async (onProgress) => onSent(await noticeService.sendNotices(request, onProgress)));
  };

  return (
    <>
      <ProgressStatus action={action} label="Sending. Keep Rowcall open" />
      <ButtonRow>
        {mailProvider === 'None' ? (
          <ActionButton label="Set up e-mail" onPress={() => navigation.navigate('MailSetup')} />
        ) : (
          <ActionButton label={`Send ${noticeCount}…`} isDisabled={isBlocked} onPress={() => setIsReviewing(true)} />
        )}
      </ButtonRow>
      {isReviewing && (
        <QuestionSheet
          title={`Send ${noticeCount}?`}
          message={`One message each goes to ${formatStudentList(students, MAX_NAMED_RECIPIENTS)}. The first reads:`}
          answers={[{ label: 'Send', onPress: sendNotices }]}
          onClose={() => setIsReviewing(false)}
        >
          <NoticePreview template={template} courseSection={courseSection} recipient={recipients[0]} />
        </QuestionSheet>
      )}
    </>
  );
};
