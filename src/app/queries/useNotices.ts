import type { UseQueryResult } from '@tanstack/react-query';

import type { NamedEmailLog } from '../../entities/emailLog';
import type { EmailTemplate } from '../../entities/emailTemplate';
import type { SectionId } from '../../entities/ids';
import type { RecipientList } from '../../usecases/noticeService';
import { useServices } from '../contexts/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

export type NoticeOptions = RecipientList & { templates: EmailTemplate[] };

export const useNoticeOptions = (sectionId: SectionId): UseQueryResult<NoticeOptions> => {
  const { noticeService, templateService } = useServices();
  return useScreenQuery(['noticeOptions', sectionId], async () => ({
    ...(await noticeService.getRecipientList(sectionId)),
    templates: await templateService.listTemplates(),
  }));
};

export const useEmailLogs = (sectionId: SectionId): UseQueryResult<NamedEmailLog[]> => {
  const { noticeService } = useServices();
  return useScreenQuery(['emailLogs', sectionId], () => noticeService.listLogs(sectionId));
};
