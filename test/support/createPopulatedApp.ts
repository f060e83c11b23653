import { TEST_FROM_ADDRESS, TEST_RESEND_API_KEY, TEST_SMTP_LOGIN } from '../../dev/testAccounts';
import { STARTER_TEMPLATE } from '../../src/entities/emailTemplate';
import { createLayout } from '../../src/entities/layout';
import { createTestSession } from './createTestSection';

export const ignoreProgress = () => undefined;

export const RESEND_SETUP = {
  mailProvider: 'Resend',
  mailFrom: TEST_FROM_ADDRESS,
  smtpHost: '',
  smtpPort: '587',
  smtpUser: '',
  secret: TEST_RESEND_API_KEY,
};
export const SMTP_SETUP = {
  ...RESEND_SETUP,
  mailProvider: 'SMTP',
  smtpHost: 'smtp.example.edu',
  smtpUser: TEST_SMTP_LOGIN.user,
  secret: TEST_SMTP_LOGIN.password,
};

export const importRoster = async (app, csv, overrides = {}) => {
  app.setPickedFile(csv);
  const { roster } = await app.rosterImportService.pickRosterFile(app.sectionId);
  return app.rosterImportService.commitImport({
    sectionId: app.sectionId,
    roster,
    fixes: new Map(),
    excusePastSessions: true,
    ...overrides,
  });
};

export const sendNotices = (app, students, template = STARTER_TEMPLATE) =>
  app.noticeService.sendNotices(
    { sectionId: app.sectionId, template, studentIds: new Set(students.map(({ id }) => id)) },
    ignoreProgress,
  );

export const createBackup = async (app) => {
  await app.backupService.shareBackup(ignoreProgress);
  return app.device.sharedFiles.at(-1).bytes;
};

export const restoreBackup = async (app, bytes) => {
  app.setPickedFile(bytes);
  return app.backupService.restoreBackup(await app.backupService.pickBackup(ignoreProgress));
};

/** An app with rows in every backed-up table and every kind of event. */
export const createPopulatedApp = async (options) => {
  const app = await createTestSession(options);
  await app.tapSeat(app.ann);
  await app.tapSeat(app.ben);
  await app.undoLastAction();
  await app.attendanceService.editStatus(app.getKey(app.cy), 'E', 'medical');
  await app.attendanceService.editNote(app.getKey(app.ann), 'Line one\n“Line two” 🎓');
  await app.attendanceService.editArrival(app.getKey(app.ann), 9 * 60 + 5);
  await app.sessionService.endSession(app.sessionId, 'A');

  app.setTime('2027-03-30T09:00:00+02:00');
  await app.rosterService.removeStudent(app.sectionId, app.di.id);
  await importRoster(app, 'Name,Student ID\n강누리솔,00042\n');
  await app.layoutService.saveLayout(app.sectionId, createLayout(2, 4));
  await app.sessionService.startSession(app.sectionId);
  await app.settingsService.updateSettings({ clock: 12, weekStart: 0 });
  await app.mailAccountService.saveMailSetup(RESEND_SETUP);
  await sendNotices(app, [app.ben]);
  return app;
};
