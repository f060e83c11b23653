import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  type EmailTemplate,
  PLACEHOLDER_DESCRIPTIONS,
  STARTER_TEMPLATE,
  templateInputSchema,
} from '../../../entities/emailTemplate';
import type { EmailTemplateId } from '../../../entities/ids';
import { isSelectedByDefault } from '../../../entities/recipient';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { FormPage } from '../../components/FormPage';
import { FormTextField } from '../../components/FormTextField';
import { GroupHeading } from '../../components/GroupHeading';
import { ListRow } from '../../components/ListRow';
import { NoticePreview } from '../../components/NoticePreview';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';
import type { NoticeOptions } from '../../queries/useNotices';

/** Edits `template`, or creates one from the starter text if it is omitted. */
export const TemplateForm = ({
  options,
  template,
}: {
  options: NoticeOptions;
  template?: EmailTemplate;
}): ReactNode => {
  const { templateService } = useServices();
  const navigation = useStackNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const { subject, body } = template ?? STARTER_TEMPLATE;
  const form = useForm({
    resolver: zodResolver(templateInputSchema),
    defaultValues: { name: template?.name ?? '', subject, body },
  });
  const recipient = options.recipients.find(isSelectedByDefault) ?? options.recipients[0];

  const returnToNotices = (templateId?: EmailTemplateId): void =>
    navigation.popTo('Email', { templateId }, { merge: true });

  const deleteTemplate = async (templateId: EmailTemplateId): Promise<void> => {
    await templateService.deleteTemplate(templateId);
    returnToNotices();
  };

  return (
    <FormPage
      form={form}
      onSubmit={async (input) => returnToNotices(await templateService.saveTemplate(input, template?.id))}
    >
      <FormTextField control={form.control} name="name" label="Template name" />
      <FormTextField control={form.control} name="subject" label="Subject" />
      <FormTextField control={form.control} name="body" label="Message" multiline />
      <GroupHeading title="Preview" />
      <NoticePreview template={form.watch()} courseSection={options} recipient={recipient} />
      <GroupHeading title="Placeholders" />
      {Object.entries(PLACEHOLDER_DESCRIPTIONS).map(([name, description]) => (
        <ListRow key={name} title={`{{${name}}}`} subtitle={description} />
      ))}
      {template && (
        <ButtonRow>
          <ActionButton variant="outlined" tone="error" label="Delete template…" onPress={() => setIsDeleting(true)} />
        </ButtonRow>
      )}
      {template && isDeleting && (
        <ConfirmSheet
          title={`Delete ${template.name}?`}
          message="Notices already sent with it stay in the e-mail log."
          answers={[{ label: 'Delete template', tone: 'error', onPress: () => deleteTemplate(template.id) }]}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormPage>
  );
};
