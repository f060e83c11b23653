import {
  type EmailTemplate,
  STARTER_TEMPLATE,
  type TemplateInput,
  templateInputSchema,
} from '../entities/emailTemplate';
import type { EmailTemplateId } from '../entities/ids';
import type { Dependencies } from './dependencies';

export type TemplateService = {
  /** Lists the stored templates, or the starter template if there are none. */
  listTemplates: () => Promise<EmailTemplate[]>;
  /** Creates a template if `id` is omitted. */
  saveTemplate: (input: TemplateInput, id?: EmailTemplateId) => Promise<EmailTemplateId>;
  deleteTemplate: (id: EmailTemplateId) => Promise<void>;
};

export const createTemplateService = ({
  emailTemplateRepository,
  randomSource,
  writeQueue,
}: Dependencies<'emailTemplateRepository' | 'randomSource' | 'writeQueue'>): TemplateService => ({
  listTemplates: async () => {
    const templates = await emailTemplateRepository.listTemplates();
    return templates.length > 0 ? templates : [STARTER_TEMPLATE];
  },

  saveTemplate: (input, id = randomSource.generateId<EmailTemplateId>()) =>
    writeQueue.enqueueWrite((batch) => {
      emailTemplateRepository.upsertTemplate(batch, { ...templateInputSchema.parse(input), id });
      return id;
    }),

  deleteTemplate: (id) => writeQueue.enqueueWrite((batch) => emailTemplateRepository.deleteTemplate(batch, id)),
});
