import fc from 'fast-check';

import { createBackup, restoreBackup } from '../../test/support/createPopulatedApp';
import { createTestSession } from '../../test/support/createTestSection';
import { createLayout } from '../entities/layout';
import { STATUSES } from '../entities/status';

const COMMANDS = {
  tap: (app, { key }) => app.attendanceService.tapSeat(key),
  edit: (app, { key, value }) => app.attendanceService.editStatus(key, STATUSES[value % 5]),
  note: (app, { key, value }) => app.attendanceService.editNote(key, 'x'.repeat(value % 3)),
  arrival: (app, { key, value }) => app.attendanceService.editArrival(key, value),
  bulk: (app, { key, value }) => app.attendanceService.markRemaining(key.sessionId, 'PA'[value % 2]),
  undo: (app, { key }) => app.attendanceService.undoLastAction(key.sessionId),
  end: (app, { key, value }) => app.sessionService.endSession(key.sessionId, 'PA'[value % 3]),
  reopen: (app, { key }) => app.sessionService.reopenSession(key.sessionId),
  start: (app) => app.sessionService.startSession(app.sectionId),
  reseat: (app, { value }) => app.seatingService.assignSeat(app.sectionId, app.di.id, value % 2 === 0 ? '1' : null),
  resize: (app, { value }) => app.layoutService.saveLayout(app.sectionId, createLayout(2, 1 + (value % 3))),
  toggleEnrollment: async (app) =>
    'Ben' in (await app.getSeats())
      ? app.rosterService.removeStudent(app.sectionId, app.ben.id)
      : app.addStudent('Ben Adler', 'S2'),
  jumpClock: (app, { value }) => app.clock.advanceSeconds([-90_000, -7, 1, 6, 3600, 90_000][value % 6]),
};

const commandsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('tap', 'tap', ...Object.keys(COMMANDS)),
    sessionIndex: fc.nat(3),
    studentIndex: fc.nat(3),
    value: fc.nat(1439),
  }),
  { minLength: 20, maxLength: 40 },
);

const runCommand = async (app, { name, sessionIndex, studentIndex, value }) => {
  const sessions = await app.sessionService.listSessions(app.sectionId);
  const key = {
    sessionId: sessions[sessionIndex % sessions.length].id,
    studentId: [app.ann, app.ben, app.cy, app.di][studentIndex].id,
  };
  await COMMANDS[name](app, { key, value });
};

/** Calls `checkStep` after every command, with the events and marks before and after it. */
const checkEveryStep = (checkStep) =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const app = await createTestSession();
      const { queryRows } = app.clients.sqlClient;
      let previousEvents = [];
      for (const command of commands) {
        await runCommand(app, command);
        const events = await queryRows('SELECT * FROM mark_events ORDER BY seq');
        checkStep({ previousEvents, events, marks: await queryRows('SELECT * FROM marks') });
        previousEvents = events;
      }
    }),
    { numRuns: 25 },
  );

const getMarkKey = (row) => `${row.session_id} ${row.student_id}`;
const findLastStatus = (events, row) =>
  events.filter((event) => event.kind === 'Status' && getMarkKey(event) === getMarkKey(row)).at(-1)?.to_value ??
  'Unmarked';

test('marks always equal the replay of the events', () =>
  checkEveryStep(({ events, marks }) => {
    const replayed = events
      .filter((event) => event.student_id)
      .map((event) => [getMarkKey(event), findLastStatus(events, event)]);
    expect(Object.fromEntries(marks.map((mark) => [getMarkKey(mark), mark.status]))).toEqual(
      Object.fromEntries(replayed),
    );
  }));

test('each event starts from the previous event’s status', () =>
  checkEveryStep(({ events }) => {
    const statusEvents = events.filter((event) => event.kind === 'Status');
    expect(statusEvents.map((event) => event.from_value)).toEqual(
      statusEvents.map((event, index) => findLastStatus(statusEvents.slice(0, index), event)),
    );
  }));

test('no earlier event ever changes', () =>
  checkEveryStep(({ previousEvents, events }) => {
    expect(events.slice(0, previousEvents.length)).toEqual(previousEvents);
  }));

test('any reachable state survives backup and restore', () =>
  fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const app = await createTestSession();
      for (const command of commands) await runCommand(app, command);
      const expectedTables = app.dumpTables();
      await restoreBackup(app, await createBackup(app));
      expect(app.dumpTables()).toEqual(expectedTables);
    }),
    { numRuns: 25 },
  ));
