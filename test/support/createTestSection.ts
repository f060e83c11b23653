import { createLayout } from '../../src/entities/layout';
import { formatTimeWithSeconds } from '../../src/entities/time';
import { createTestApp } from './createTestApp';

/** A section with a room of three seats, held by Ann, Ben and Cy in that order. Di has no seat and no address. */
export const createTestSection = async (options) => {
  const app = await createTestApp(options);
  const { course, section } = await app.courseService.addCourse(
    { name: 'Cell Biology', code: 'BIO 201', term: 'Spring 2027' },
    { label: 'Lab A', meetingWeekdays: [] },
  );
  const sectionId = section.id;
  const addStudent = (fullName, studentNumber, email = '', excusePastSessions = true) =>
    app.rosterService.addStudent(sectionId, { fullName, studentNumber, email }, { excusePastSessions });

  const students = {
    ann: await addStudent('Ann Lee', 'S1', 'ann@example.edu'),
    ben: await addStudent('Ben Adler', 'S2', 'ben@example.edu'),
    cy: await addStudent('Cy Okafor', 'S3', 'cy@example.edu'),
    di: await addStudent('Di Rao', 'S4'),
  };
  await app.layoutService.saveLayout(sectionId, createLayout(1, 3));
  await app.seatingService.autoAssignSeats(sectionId, 'alphabetical');

  const mapByGivenName = (rows, field) =>
    Object.fromEntries(rows.map((row) => [row.fullName.split(' ')[0], row[field]]));

  return {
    ...app,
    ...students,
    courseId: course.id,
    sectionId,
    addStudent,
    getSeats: async () => mapByGivenName((await app.seatingService.getSeatingPlan(sectionId)).students, 'seatNo'),
    getChartSeats: async (sessionId) =>
      mapByGivenName((await app.chartService.getChart(sessionId)).participants, 'seatNo'),
    getStatuses: async (sessionId) =>
      mapByGivenName((await app.chartService.getChart(sessionId)).participants, 'status'),
    /** Holds and ends a session with `statuses`, such as `{ ann: 'A' }`, then advances the clock by a day. */
    holdSession: async (statuses = {}, remainingStatus = 'P') => {
      const sessionId = await app.sessionService.startSession(sectionId);
      for (const [name, status] of Object.entries(statuses)) {
        await app.attendanceService.editStatus({ sessionId, studentId: students[name].id }, status);
      }
      await app.sessionService.endSession(sessionId, remainingStatus ?? undefined);
      app.clock.advanceSeconds(24 * 3600);
      return sessionId;
    },
  };
};

/** The test section with a session that started at 09:00:00. */
export const createTestSession = async (options) => {
  const app = await createTestSection(options);
  const sessionId = await app.sessionService.startSession(app.sectionId);
  const getKey = (student) => ({ sessionId, studentId: student.id });
  const getDetail = (student) => app.chartService.getMarkDetail(getKey(student));

  return {
    ...app,
    sessionId,
    getKey,
    getDetail,
    tapSeat: (student) => app.attendanceService.tapSeat(getKey(student)),
    undoLastAction: () => app.attendanceService.undoLastAction(sessionId),
    listEvents: async () => (await app.chartService.getSessionLog(sessionId)).events,
    getArrival: async (student) => {
      const { arrivalTime } = (await getDetail(student)).mark;
      return arrivalTime && formatTimeWithSeconds(arrivalTime, 24);
    },
  };
};
