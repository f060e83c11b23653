import { createBackup, createPopulatedApp, importRoster, restoreBackup } from '../../test/support/createPopulatedApp';
import { STARTER_TEMPLATE } from '../entities/emailTemplate';
import { createLayout } from '../entities/layout';

const FAILING_STATEMENT = { sql: "INSERT INTO courses (id, name) VALUES ('id', NULL)" };
const COURSE = { name: 'Algebra', code: '', term: '' };
const SECTION = { label: 'B', meetingWeekdays: [1] };

const WRITES = {
  tapSeat: (app, key) => app.attendanceService.tapSeat(key),
  editStatus: (app, key) => app.attendanceService.editStatus(key, 'E', 'medical'),
  editNote: (app, key) => app.attendanceService.editNote(key, 'note'),
  editArrival: (app, key) => app.attendanceService.editArrival(key, 600),
  markRemaining: (app, key) => app.attendanceService.markRemaining(key.sessionId, 'A'),
  undoLastAction: (app, key) => app.attendanceService.undoLastAction(key.sessionId),
  startSession: (app) => app.sessionService.startSession(app.sectionId),
  endSession: (app, key) => app.sessionService.endSession(key.sessionId, 'A'),
  reopenSession: (app) => app.sessionService.reopenSession(app.sessionId),
  deleteSession: (app) => app.sessionService.deleteSession(app.sessionId),
  addCourse: (app) => app.courseService.addCourse(COURSE, SECTION),
  editCourse: (app) => app.courseService.editCourse(app.courseId, COURSE),
  editSection: (app) => app.courseService.editSection(app.sectionId, SECTION),
  deleteSection: (app) => app.courseService.deleteSection(app.sectionId),
  deleteCourse: (app) => app.courseService.deleteCourse(app.courseId),
  saveLayout: (app) => app.layoutService.saveLayout(app.sectionId, createLayout(2, 2)),
  assignSeat: (app) => app.seatingService.assignSeat(app.sectionId, app.ann.id, '2'),
  autoAssignSeats: (app) => app.seatingService.autoAssignSeats(app.sectionId, 'random'),
  addStudent: (app) => app.addStudent('Eve Sato', 'S5'),
  removeStudent: (app) => app.rosterService.removeStudent(app.sectionId, app.ann.id),
  commitImport: (app) => importRoster(app, 'Name,ID\nAnn Lee-Park,S1\nDi Rao,S4\nEve Sato,S5'),
  saveTemplate: (app) => app.templateService.saveTemplate({ name: 'Other', subject: 'Subject', body: 'Body' }),
  deleteTemplate: (app) => app.templateService.deleteTemplate(STARTER_TEMPLATE.id),
  restoreBackup: (app) => restoreBackup(app, otherBackup),
};

let otherBackup;
beforeAll(async () => {
  otherBackup = await createBackup(await createPopulatedApp({ seed: 'other' }));
});

test.each(Object.entries(WRITES))('%s changes nothing when any one of its statements fails', async (_, runWrite) => {
  const app = await createPopulatedApp();
  const key = { sessionId: await app.sessionService.startSession(app.sectionId), studentId: app.ann.id };
  await app.attendanceService.tapSeat(key);
  // On the next day, writes to the section also snapshot the open session.
  app.clock.advanceSeconds(24 * 3600);
  const tablesBefore = app.dumpTables();

  const { executeBatch } = app.clients.sqlClient;
  let statementCount = 1;
  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    app.clients.sqlClient.executeBatch = (statements) => {
      statementCount = statements.length;
      return executeBatch(statements.with(failingIndex, FAILING_STATEMENT));
    };
    await expect(runWrite(app, key)).rejects.toThrow('NOT NULL constraint failed');
    expect(app.dumpTables()).toEqual(tablesBefore);
  }

  app.clients.sqlClient.executeBatch = executeBatch;
  await runWrite(app, key);
  expect(app.dumpTables()).not.toEqual(tablesBefore);
});
