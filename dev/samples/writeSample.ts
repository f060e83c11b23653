import type { Clients } from '../../src/clients';
import type { RandomSource } from '../../src/clients/randomSource';
import { createServices } from '../../src/createServices';
import type { SectionId } from '../../src/entities/ids';
import type { Student } from '../../src/entities/student';
import { addDays, getLocalDate, getWeekday, type LocalDate } from '../../src/entities/time';
import type { Services } from '../../src/usecases';
import { createManualClock, type ManualClock } from '../standIns/createManualClock';
import { createSeededRandomSource } from '../standIns/createSeededRandomSource';
import { generateStudents } from './generateStudents';
import type { Sample } from './samples';

type Simulation = { services: Services; clock: ManualClock; randomSource: RandomSource };

const START_MINUTE = 9 * 60;
const ABSENT_AT_START_RATE = 0.09;

/** Meetings are twice a week, alternately 3 and 4 days apart. `meetingsAgo` 0 is today. */
const getMeetingDate = (today: LocalDate, meetingsAgo: number): LocalDate =>
  addDays(today, -Math.floor(meetingsAgo * 3.5));

const simulateSession = async (
  { services, clock, randomSource }: Simulation,
  sectionId: SectionId,
  students: Student[],
): Promise<void> => {
  const { attendanceService, sessionService } = services;
  const sessionId = await sessionService.startSession(sectionId);
  clock.advanceSeconds(20);
  await attendanceService.markRemaining(sessionId, 'P');

  const absentKeys = students
    .filter(() => randomSource.generateFraction() < ABSENT_AT_START_RATE)
    .map((student) => ({ sessionId, studentId: student.id }));
  for (const key of absentKeys) {
    clock.advanceSeconds(2);
    await attendanceService.tapSeat(key);
  }

  clock.advanceSeconds(400);
  for (const key of absentKeys) {
    clock.advanceSeconds(23);
    const outcome = randomSource.generateFraction();
    if (outcome < 0.45) await attendanceService.tapSeat(key);
    if (outcome < 0.1) await attendanceService.editNote(key, 'Bus was delayed');
    if (outcome > 0.88) await attendanceService.editStatus(key, 'E', 'medical');
  }

  clock.advanceSeconds(2400);
  await sessionService.endSession(sessionId);
};

/** Writes a term of closed sessions and today's open one through the app's services. Skips a database with courses. */
export const writeSample = async (clients: Clients, sample: Sample): Promise<void> => {
  const now = clients.clock.getCurrentInstant();
  const today = getLocalDate(now);
  const clock = createManualClock(now);
  const randomSource = createSeededRandomSource(sample.seed);
  const services = await createServices({ ...clients, clock, randomSource });
  if ((await services.courseOverviewService.listCourseOverviews()).length > 0) return;

  const meetingWeekdays = [0, 1].map((meetingsAgo) => getWeekday(getMeetingDate(today, meetingsAgo)));
  const { section } = await services.courseService.addCourse(sample.course, {
    label: sample.sectionLabel,
    meetingWeekdays,
  });
  const students: Student[] = [];
  for (const input of generateStudents(sample.studentCount, randomSource)) {
    students.push(await services.rosterService.addStudent(section.id, input, { excusePastSessions: false }));
  }
  await services.layoutService.saveLayout(section.id, sample.layout);
  await services.seatingService.autoAssignSeats(section.id, 'random');

  for (let meetingsAgo = sample.closedSessionCount; meetingsAgo > 0; meetingsAgo -= 1) {
    clock.setInstant(clients.clock.resolveLocalTime(getMeetingDate(today, meetingsAgo), START_MINUTE));
    await simulateSession({ services, clock, randomSource }, section.id, students);
  }
  clock.setInstant(now);
  await services.sessionService.startSession(section.id);
};
