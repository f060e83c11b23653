import type { MailSender } from '../clients/mailSender';
import type { NamedEmailLog } from '../entities/emailLog';
import {
  type EmailTemplate,
  fillTemplate,
  findPlaceholderError,
  getPlaceholderValues,
} from '../entities/emailTemplate';
import type { SectionId, StudentId } from '../entities/ids';
import type { ProgressListener } from '../entities/progress';
import type { Recipient } from '../entities/recipient';
import { createUserError } from '../entities/userError';
import type { Dependencies } from './dependencies';
import type { SectionStandings } from './standingService';

export type RecipientList = Omit<SectionStandings, 'standings'> & { recipients: Recipient[] };
export type NoticeRequest = { sectionId: SectionId; template: EmailTemplate; studentIds: ReadonlySet<StudentId> };
export type NoticeReport = { logs: NamedEmailLog[]; isLogComplete: boolean };

export type NoticeService = {
  /** Lists the roster alphabetically, including students without an address. */
  getRecipientList: (sectionId: SectionId) => Promise<RecipientList>;
  /** Newest first. */
  listLogs: (sectionId: SectionId) => Promise<NamedEmailLog[]>;
  /** Sends and logs one message per student with an address, without retrying. It rejects only before the first. */
  sendNotices: (request: NoticeRequest, onProgress: ProgressListener) => Promise<NoticeReport>;
};

const OFFLINE_RESULT = { ok: false, error: 'No connection — try again' };

export const createNoticeService = ({
  clock,
  emailLogRepository,
  emailTemplateRepository,
  mailAccountService,
  mailSenderFactory,
  networkMonitor,
  randomSource,
  standingService,
  writeQueue,
}: Dependencies<
  | 'clock'
  | 'emailLogRepository'
  | 'emailTemplateRepository'
  | 'mailAccountService'
  | 'mailSenderFactory'
  | 'networkMonitor'
  | 'randomSource'
  | 'standingService'
  | 'writeQueue'
>): NoticeService => {
  let isSending = false;

  const getRecipientList = async (sectionId: SectionId): Promise<RecipientList> => {
    const { standings, ...report } = await standingService.getSectionStandings(sectionId);
    const sentLogs = (await emailLogRepository.listLogs(sectionId)).filter((log) => log.result === 'Sent');
    const lastSentTimes = new Map(sentLogs.map((log) => [log.studentId, log.sentAt]));
    const recipients = standings
      .filter(({ student }) => !student.isRemoved)
      .map((standing) => ({ ...standing, lastNotifiedAt: lastSentTimes.get(standing.student.id) ?? null }));
    return { ...report, recipients };
  };

  const deliverNotices = async (
    sender: MailSender,
    { sectionId, template, studentIds }: NoticeRequest,
    onProgress: ProgressListener,
  ): Promise<NoticeReport> => {
    const list = await getRecipientList(sectionId);
    const report: NoticeReport = { logs: [], isLogComplete: true };
    for (const recipient of list.recipients) {
      const { id: studentId, fullName: studentName, email } = recipient.student;
      if (!email || !studentIds.has(studentId)) continue;
      const message = { to: email, ...fillTemplate(template, getPlaceholderValues(list, recipient)) };
      const { ok, error = null } = (await networkMonitor.isOffline()) ? OFFLINE_RESULT : await sender.send(message);
      const log: NamedEmailLog = {
        id: randomSource.generateId(),
        studentId,
        studentName,
        templateId: template.id,
        sentAt: clock.getCurrentInstant(),
        result: ok ? 'Sent' : 'Failed',
        error,
      };
      // A failed log write must not hide that the message went, or the user would send it again.
      await writeQueue
        .enqueueWrite((batch) => emailLogRepository.appendLog(batch, log))
        .catch(() => (report.isLogComplete = false));
      report.logs.push(log);
      onProgress(report.logs.length / studentIds.size);
    }
    return report;
  };

  return {
    getRecipientList,

    listLogs: async (sectionId) => (await emailLogRepository.listLogs(sectionId)).reverse(),

    sendNotices: async (request, onProgress) => {
      const refusal = isSending
        ? 'Notices are still being sent. Wait until they are done.'
        : findPlaceholderError(request.template);
      if (refusal) throw createUserError(refusal);
      isSending = true;
      try {
        const sender = mailSenderFactory.createSender(await mailAccountService.getMailAccount());
        // The log references the template, and the starter template may not be stored yet.
        await writeQueue.enqueueWrite((batch) => emailTemplateRepository.upsertTemplate(batch, request.template));
        return await deliverNotices(sender, request, onProgress);
      } finally {
        isSending = false;
      }
    },
  };
};
