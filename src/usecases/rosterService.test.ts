import { createTestSection } from '../../test/support/createTestSection';

let app;
beforeEach(async () => {
  app = await createTestSection();
});

test('adding an ID that exists in another case is refused', async () => {
  await expect(app.addStudent('Eve Sato', 's1')).rejects.toThrow('Ann Lee already has this student ID');
});

test('editing a student to another student’s ID is refused', async () => {
  const input = { fullName: 'Ben Adler', studentNumber: 's1', email: '' };
  await expect(app.rosterService.editStudent(app.sectionId, app.ben.id, input)).rejects.toThrow(
    'already has this student ID',
  );
});

test('editing a student keeps their seat', async () => {
  await app.rosterService.editStudent(app.sectionId, app.ben.id, {
    fullName: 'Benjamin Adler',
    studentNumber: 'S2',
    email: '',
  });
  expect(await app.getSeats()).toMatchObject({ Benjamin: '2' });
});

test('a removed student frees the seat', async () => {
  await app.rosterService.removeStudent(app.sectionId, app.ann.id);
  await app.seatingService.autoAssignSeats(app.sectionId, 'alphabetical');
  expect(await app.getSeats()).toEqual({ Ben: '2', Cy: '3', Di: '1' });
});

test('adding a removed student’s ID revives the same record', async () => {
  await app.rosterService.removeStudent(app.sectionId, app.ann.id);
  expect(await app.addStudent('Ann Lee', 's1')).toMatchObject({ id: app.ann.id, email: 'ann@example.edu' });
});

test('a late joiner is excused from past sessions', async () => {
  const sessionId = await app.holdSession();
  const eve = await app.addStudent('Eve Sato', 'S5');
  const { events } = await app.chartService.getMarkDetail({ sessionId, studentId: eve.id });
  expect(events.at(-1)).toMatchObject({ from: 'Unmarked', to: 'E', source: 'Bulk', reason: 'Not enrolled' });
});

test('a late joiner is not excused from today’s open session', async () => {
  const sessionId = await app.sessionService.startSession(app.sectionId);
  await app.addStudent('Eve Sato', 'S5');
  expect(await app.getStatuses(sessionId)).toMatchObject({ Eve: 'Unmarked' });
});

test('a returning student is excused only from the sessions they missed', async () => {
  const enrolledSessionId = await app.holdSession({}, null);
  await app.rosterService.removeStudent(app.sectionId, app.ann.id);
  const missedSessionId = await app.holdSession();
  await app.addStudent('Ann Lee', 'S1');
  expect([(await app.getStatuses(enrolledSessionId)).Ann, (await app.getStatuses(missedSessionId)).Ann]).toEqual([
    'Unmarked',
    'E',
  ]);
});
