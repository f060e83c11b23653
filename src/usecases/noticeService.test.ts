import { RESEND_SETUP, sendNotices } from '../../test/support/createPopulatedApp';
import { createTestSection } from '../../test/support/createTestSection';
import { STARTER_TEMPLATE } from '../entities/emailTemplate';
import { isSelectedByDefault } from '../entities/recipient';

let app;
beforeEach(async () => {
  app = await createTestSection();
  await app.mailAccountService.saveMailSetup(RESEND_SETUP);
});

const listLogs = () => app.noticeService.listLogs(app.sectionId);
const listRecipients = async () => (await app.noticeService.getRecipientList(app.sectionId)).recipients;

test('{{absences}} is the effective absences', async () => {
  for (const status of 'ALLLL') await app.holdSession({ ann: status });
  await sendNotices(app, [app.ann], { ...STARTER_TEMPLATE, body: '{{name}} {{absences}} {{lates}}' });
  expect(app.device.outbox).toMatchObject([
    { to: 'ann@example.edu', subject: 'Your attendance in Cell Biology', body: 'Ann Lee 2 4' },
  ]);
});

test('students without an address and removed students are skipped', async () => {
  await app.rosterService.removeStudent(app.sectionId, app.ben.id);
  await sendNotices(app, [app.ann, app.ben, app.di]);
  expect(app.device.outbox).toMatchObject([{ to: 'ann@example.edu' }]);
});

test('a failure is logged without a retry and does not stop the others', async () => {
  const send = jest.fn().mockResolvedValueOnce({ ok: false, error: '550' }).mockResolvedValue({ ok: true });
  app.clients.mailSenderFactory.createSender = () => ({ send });
  await sendNotices(app, [app.ann, app.ben]);
  expect(await listLogs()).toMatchObject([
    { studentName: 'Ben Adler', result: 'Sent' },
    { studentName: 'Ann Lee', result: 'Failed', error: '550' },
  ]);
  expect(send).toHaveBeenCalledTimes(2);
});

test('offline logs Failed and sends nothing', async () => {
  app.clients.networkMonitor.isOffline = async () => true;
  await sendNotices(app, [app.ann]);
  expect(await listLogs()).toMatchObject([{ result: 'Failed', error: 'No connection — try again' }]);
  expect(app.device.outbox).toEqual([]);
});

test('an unknown placeholder blocks sending', async () => {
  await expect(sendNotices(app, [app.ann], { ...STARTER_TEMPLATE, subject: '{{grade}}' })).rejects.toThrow(
    'Unknown placeholder',
  );
  expect(app.device.outbox).toEqual([]);
});

test('a keychain refusal blocks sending', async () => {
  jest.spyOn(app.clients.secretStore, 'readSecret').mockRejectedValue(new Error('errSecAuthFailed'));
  await expect(sendNotices(app, [app.ann])).rejects.toThrow('secure storage refused');
  expect(app.device.outbox).toEqual([]);
});

test('two concurrent requests send once', async () => {
  await Promise.allSettled([sendNotices(app, [app.ann]), sendNotices(app, [app.ann])]);
  expect(app.device.outbox).toHaveLength(1);
});

test('a sent message is reported as sent when its log entry cannot be written', async () => {
  await app.executeSql("CREATE TRIGGER fail_log BEFORE INSERT ON email_logs BEGIN SELECT RAISE(ABORT, 'full'); END");
  expect(await sendNotices(app, [app.ann])).toMatchObject({ logs: [{ result: 'Sent' }], isLogComplete: false });
});

test('only a delivered notice counts as the last notification', async () => {
  await sendNotices(app, [app.ann]);
  const sentAt = app.clock.getCurrentInstant();
  app.clock.advanceSeconds(60);
  app.clients.networkMonitor.isOffline = async () => true;
  await sendNotices(app, [app.ann, app.ben]);
  expect((await listRecipients()).map(({ lastNotifiedAt }) => lastNotifiedAt)).toEqual([sentAt, null, null, null]);
});

test('flagged students without an absence start unselected', async () => {
  await app.courseService.setAbsenceRules(app.sectionId, { latesPerAbsence: 3, warningThreshold: 1 });
  await app.holdSession({ ben: 'A' });
  expect((await listRecipients()).map(isSelectedByDefault)).toEqual([false, true, false, false]);
});

test('the log outlives its template', async () => {
  await sendNotices(app, [app.ann]);
  await app.templateService.deleteTemplate(STARTER_TEMPLATE.id);
  expect(await listLogs()).toMatchObject([{ result: 'Sent', templateId: null }]);
});

test('an edited starter template replaces the offered one', async () => {
  await app.templateService.saveTemplate({ ...STARTER_TEMPLATE, subject: 'Edited' }, STARTER_TEMPLATE.id);
  expect(await app.templateService.listTemplates()).toMatchObject([{ subject: 'Edited' }]);
});
