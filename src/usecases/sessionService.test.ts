import { createTestSection, createTestSession } from '../../test/support/createTestSection';
import { createLayout } from '../entities/layout';
import { formatSessionStart } from '../entities/session';
import { formatTimeWithSeconds, getLocalDate } from '../entities/time';

const formatInstant = (instant) => `${getLocalDate(instant)} ${formatTimeWithSeconds(instant, 24)}`;
const listStates = async (app) =>
  (await app.sessionService.listSessions(app.sectionId)).map(({ date, state }) => `${date} ${state}`);

describe('starting', () => {
  test('a double start makes one session', async () => {
    const app = await createTestSection();
    await Promise.all([app.sessionService.startSession(app.sectionId), app.sessionService.startSession(app.sectionId)]);
    expect(await listStates(app)).toEqual(['2027-01-12 Open']);
  });

  test('an older open session is not closed', async () => {
    const app = await createTestSession();
    app.setTime('2027-01-14T09:00:00+01:00');
    await app.sessionService.startSession(app.sectionId);
    expect(await listStates(app)).toEqual(['2027-01-12 Open', '2027-01-14 Open']);
  });

  test('a date can have two sessions', async () => {
    const app = await createTestSession();
    await app.sessionService.endSession(app.sessionId);
    await app.sessionService.startSession(app.sectionId);
    expect(await listStates(app)).toEqual(['2027-01-12 Closed', '2027-01-12 Open']);
  });

  test('events of a back-dated session carry the real time', async () => {
    const app = await createTestSection();
    const sessionId = await app.sessionService.addPastSession(app.sectionId, '2027-01-05', 600);
    const [event] = await app.attendanceService.tapSeat({ sessionId, studentId: app.ann.id });
    expect([await listStates(app), formatInstant(event.at)]).toEqual([['2027-01-05 Open'], '2027-01-12 09:00:00']);
  });

  test('a future session is refused', async () => {
    const app = await createTestSection();
    await expect(app.sessionService.addPastSession(app.sectionId, '2027-01-12', 600)).rejects.toThrow('still to come');
  });
});

describe('ending', () => {
  test('converts nothing unless asked', async () => {
    const app = await createTestSession();
    await app.tapSeat(app.ann);
    await app.sessionService.endSession(app.sessionId);
    const [{ counts }] = await app.sessionService.listSessionSummaries(app.sectionId);
    expect(counts).toEqual({ P: 1, A: 0, L: 0, E: 0, Unmarked: 3 });
  });

  test('End and Reopen appear once each in a student’s history', async () => {
    const app = await createTestSession();
    await Promise.all([
      app.sessionService.endSession(app.sessionId, 'A'),
      app.sessionService.endSession(app.sessionId, 'A'),
    ]);
    await Promise.all([
      app.sessionService.reopenSession(app.sessionId),
      app.sessionService.reopenSession(app.sessionId),
    ]);
    expect((await app.getDetail(app.ann)).events.map((event) => event.to)).toEqual(['A', 'Closed', 'Open']);
  });
});

describe('past charts', () => {
  const ORIGINAL_SEATS = { Ann: '1', Ben: '2', Cy: '3', Di: null };
  const CHANGES = Object.entries({
    'a seat swap': (app) => app.seatingService.assignSeat(app.sectionId, app.ann.id, '2'),
    'a smaller room': (app) => app.layoutService.saveLayout(app.sectionId, createLayout(1, 1)),
    'a removal': (app) => app.rosterService.removeStudent(app.sectionId, app.ben.id),
    'a new student': (app) => app.addStudent('Eve Sato', 'S5', '', false),
  });

  test('today’s open session follows the seating', async () => {
    const app = await createTestSession();
    await app.seatingService.assignSeat(app.sectionId, app.ann.id, '2');
    expect(await app.getChartSeats(app.sessionId)).toMatchObject({ Ann: '2', Ben: '1' });
  });

  test.each(CHANGES)('a reopened session ignores %s', async (_, applyChange) => {
    const app = await createTestSession();
    await app.sessionService.endSession(app.sessionId);
    await app.sessionService.reopenSession(app.sessionId);
    await applyChange(app);
    expect(await app.getChartSeats(app.sessionId)).toEqual(ORIGINAL_SEATS);
  });

  test.each(CHANGES)('an open session whose date has passed ignores %s', async (_, applyChange) => {
    const app = await createTestSession();
    app.setTime('2027-01-13T00:00:00+01:00');
    await applyChange(app);
    expect(await app.getChartSeats(app.sessionId)).toEqual(ORIGINAL_SEATS);
  });

  test('a closed session keeps its room', async () => {
    const app = await createTestSection();
    const sessionId = await app.holdSession();
    await app.layoutService.saveLayout(app.sectionId, createLayout(4, 4));
    expect((await app.chartService.getChart(sessionId)).layout).toEqual(createLayout(1, 3));
  });

  test('a marked student who is removed stays in today’s session, without a seat', async () => {
    const app = await createTestSession();
    await app.tapSeat(app.ann);
    await app.rosterService.removeStudent(app.sectionId, app.ann.id);
    await app.rosterService.removeStudent(app.sectionId, app.ben.id);
    expect(await app.getChartSeats(app.sessionId)).toEqual({ Ann: null, Cy: '3', Di: null });
  });
});

describe('time', () => {
  test.each([
    [
      'midnight',
      '2027-01-12T23:50:00-08:00',
      '2027-01-13T00:10:00-08:00',
      'Tue 12 Jan 2027 · 23:50',
      '2027-01-13 00:10:00',
    ],
    [
      'a daylight-saving change',
      '2027-10-31T02:50:00+02:00',
      '2027-10-31T02:10:00+01:00',
      'Sun 31 Oct 2027 · 02:50',
      '2027-10-31 02:10:00',
    ],
    [
      'a change of time zone',
      '2027-01-13T00:30:00+13:00',
      '2027-01-12T02:00:00-10:00',
      'Wed 13 Jan 2027 · 00:30',
      '2027-01-12 02:00:00',
    ],
  ])('a session across %s keeps its date and times', async (_, startTime, tapTime, expectedStart, expectedTap) => {
    const app = await createTestSection();
    app.setTime(startTime);
    const sessionId = await app.sessionService.startSession(app.sectionId);
    app.setTime(tapTime);
    await app.attendanceService.tapSeat({ sessionId, studentId: app.ann.id });

    app.setTime('2027-12-01T12:00:00+05:45');
    const { session, events } = await app.chartService.getSessionLog(sessionId);

    expect([formatSessionStart(session, 24), formatInstant(events[0].at)]).toEqual([expectedStart, expectedTap]);
  });

  test('an arrival typed for after midnight falls on the next date', async () => {
    const app = await createTestSection();
    app.setTime('2027-01-12T23:50:00+01:00');
    const key = { sessionId: await app.sessionService.startSession(app.sectionId), studentId: app.ann.id };
    await app.attendanceService.editArrival(key, 10);
    expect(formatInstant((await app.chartService.getMarkDetail(key)).mark.arrivalTime)).toBe('2027-01-13 00:10:00');
  });
});
