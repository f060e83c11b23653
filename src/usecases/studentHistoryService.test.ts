import { createTestSection } from '../../test/support/createTestSection';

test('lists every session, and counts only the closed ones', async () => {
  const app = await createTestSection();
  await app.holdSession({ ann: 'L' });
  await app.holdSession({}, null);
  await app.attendanceService.markRemaining(await app.sessionService.startSession(app.sectionId), 'A');

  const { marks, standing } = await app.studentHistoryService.getStudentHistory(app.ann.id);

  expect(marks.map(({ status }) => status)).toEqual(['L', 'Unmarked', 'A']);
  expect(standing).toMatchObject({ totals: { L: 1, A: 0 }, ratePercent: 50 });
});
