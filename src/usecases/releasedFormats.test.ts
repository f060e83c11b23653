import { readFileSync } from 'node:fs';

import { restoreBackup } from '../../test/support/createPopulatedApp';
import { createTestApp } from '../../test/support/createTestApp';

// These files were written by release 1.0.0. Never regenerate them: add a directory for each new format version.
const OPENERS = {
  database: () =>
    createTestApp({ databaseBytes: new Uint8Array(readFileSync('test/fixtures/v1/rowcall.db')), seed: 'later' }),
  backup: async () => {
    const app = await createTestApp({ seed: 'later' });
    await restoreBackup(app, readFileSync('test/fixtures/v1/backup.zip'));
    return app;
  },
};

test.each(Object.entries(OPENERS))('the version 1 %s opens whole', async (_, openApp) => {
  const app = await openApp();
  const [{ course, sections }] = await app.courseOverviewService.listCourseOverviews();
  const [{ section, schedule }] = sections;
  const { standings } = await app.standingService.getSectionStandings(section.id);
  const { events } = await app.chartService.getSessionLog(schedule.sessions[0].id);
  const charts = await Promise.all(schedule.sessions.map(({ id }) => app.chartService.getChart(id)));

  expect(course).toMatchObject({ name: 'Cell Biology', code: 'BIO 201', term: 'Spring 2027' });
  expect(charts).toMatchObject([
    {
      session: { date: '2027-01-12', state: 'Closed', startedAt: { utcOffsetMinutes: 60 } },
      layout: { rows: 1, cols: 3 },
    },
    {
      session: { date: '2027-03-30', state: 'Open', startedAt: { utcOffsetMinutes: 120 } },
      layout: { rows: 2, cols: 4 },
    },
  ]);
  expect(standings).toMatchObject([
    { student: { fullName: 'Ann Lee', seatNo: '1' }, totals: { P: 1 } },
    { student: { fullName: 'Ben Adler', email: 'ben@example.edu' }, totals: { A: 1 } },
    { student: { fullName: 'Cy Okafor' }, totals: { E: 1 } },
    { student: { fullName: 'Di Rao', isRemoved: true }, totals: { A: 1 } },
    { student: { fullName: '강누리솔', studentNumber: '00042' }, totals: { E: 1 } },
  ]);
  expect(events).toMatchObject([
    { to: 'P', source: 'Tap' },
    { to: 'P', source: 'Tap' },
    { to: 'Unmarked', isUndo: true },
    { to: 'E', reason: 'medical' },
    { to: 'Line one\n“Line two” 🎓' },
    { to: { epochSeconds: Date.parse('2027-01-12T09:05:00+01:00') / 1000 } },
    { to: 'A', source: 'Bulk' },
    { to: 'A', source: 'Bulk' },
    { to: 'Closed' },
    { to: 'E', reason: 'Not enrolled' },
  ]);
  expect(await app.noticeService.listLogs(section.id)).toMatchObject([{ studentName: 'Ben Adler', result: 'Sent' }]);
  expect(['email_templates', 'import_mappings'].map(app.countRows)).toEqual([1, 1]);
});

test('the version 1 backup restores its settings', async () => {
  expect((await OPENERS.backup()).settingsService.getSettings()).toMatchObject({
    clock: 12,
    weekStart: 0,
    mailProvider: 'Resend',
  });
});
