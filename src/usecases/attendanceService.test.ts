import { createTestSession } from '../../test/support/createTestSection';
import { waitMilliseconds } from '../entities/progress';

let app;
beforeEach(async () => {
  app = await createTestSession();
});

const getStatuses = () => app.getStatuses(app.sessionId);

describe('taps', () => {
  test('each tap appends one event with the time of the tap', async () => {
    app.clock.advanceSeconds(67);
    await app.tapSeat(app.ann);
    expect(await app.listEvents()).toMatchObject([
      { from: 'Unmarked', to: 'P', source: 'Tap', at: app.clock.getCurrentInstant() },
    ]);
  });

  test('a tap follows the configured order', async () => {
    await app.settingsService.updateSettings({ statusOrder: ['E', 'L', 'P', 'A'] });
    await app.tapSeat(app.ann);
    expect(await getStatuses()).toMatchObject({ Ann: 'L' });
  });

  test('the event is written before the mark, in one batch', async () => {
    const executeBatch = jest.spyOn(app.clients.sqlClient, 'executeBatch');
    await app.tapSeat(app.ann);
    const tablesByBatch = executeBatch.mock.calls.map(([statements]) =>
      statements.map(({ sql }) => /INTO (\w+)/.exec(sql)[1]),
    );
    expect(tablesByBatch).toEqual([['mark_events', 'marks']]);
  });

  test.each([
    ['a fast', 0],
    ['a slow', 3],
  ])('500 unawaited taps give 500 events in order on %s SQL client', async (_, maxDelayMs) => {
    const { sqlClient, randomSource } = app.clients;
    for (const [method, original] of Object.entries(sqlClient)) {
      sqlClient[method] = async (...args) => {
        if (maxDelayMs > 0) await waitMilliseconds(randomSource.generateFraction() * maxDelayMs);
        return original(...args);
      };
    }
    const students = Array.from({ length: 500 }, (_item, index) => (index % 2 === 0 ? app.ann : app.ben));

    await Promise.all(students.map(app.tapSeat));

    const expected = students.map((student, index) => [student.id, 'PAL'[Math.floor(index / 2) % 3]]);
    expect((await app.listEvents()).map((event) => [event.studentId, event.to])).toEqual(expected);
  });

  test('events keep their order when the clock is set back', async () => {
    await app.tapSeat(app.ann);
    app.clock.advanceSeconds(-3600);
    await app.tapSeat(app.ann);
    expect((await app.listEvents()).map((event) => event.to)).toEqual(['P', 'A']);
  });

  test('a closed session ignores taps', async () => {
    await app.sessionService.endSession(app.sessionId);
    await app.tapSeat(app.ann);
    expect(await getStatuses()).toMatchObject({ Ann: 'Unmarked' });
  });
});

describe('edits', () => {
  test('an edit records its reason, also in a closed session', async () => {
    await app.sessionService.endSession(app.sessionId);
    await app.attendanceService.editStatus(app.getKey(app.ann), 'E', " Robert'); DROP TABLE marks;-- ");
    expect((await app.listEvents()).at(-1)).toMatchObject({
      to: 'E',
      source: 'Edit',
      reason: "Robert'); DROP TABLE marks;--",
    });
  });

  test('choosing the current status writes nothing', async () => {
    await app.tapSeat(app.ann);
    await app.attendanceService.editStatus(app.getKey(app.ann), 'P', 'again');
    expect(await app.listEvents()).toHaveLength(1);
  });

  test('note edits keep the old text, and an unchanged note writes nothing', async () => {
    for (const note of ['first', 'second', 'second', ''])
      await app.attendanceService.editNote(app.getKey(app.ann), note);
    expect((await app.listEvents()).map(({ from, to }) => [from, to])).toEqual([
      ['', 'first'],
      ['first', 'second'],
      ['second', ''],
    ]);
  });

  test('an arrival edit keeps the old time', async () => {
    const [tap] = await app.tapSeat(app.ann);
    await app.attendanceService.editArrival(app.getKey(app.ann), 9 * 60 + 5);
    expect((await app.listEvents()).at(-1)).toMatchObject({
      kind: 'Arrival',
      from: tap.at,
      to: { epochSeconds: tap.at.epochSeconds + 300 },
    });
  });
});

describe('bulk actions', () => {
  test('include students without a seat and overwrite no mark', async () => {
    await app.tapSeat(app.ann);
    await app.attendanceService.markRemaining(app.sessionId, 'A');
    expect(await getStatuses()).toEqual({ Ann: 'P', Ben: 'A', Cy: 'A', Di: 'A' });
  });

  test('skip a removed student who is still on the chart', async () => {
    await app.sessionService.endSession(app.sessionId);
    await app.rosterService.removeStudent(app.sectionId, app.ben.id);
    await app.sessionService.reopenSession(app.sessionId);
    await app.attendanceService.markRemaining(app.sessionId, 'A');
    expect(await getStatuses()).toMatchObject({ Ann: 'A', Ben: 'Unmarked' });
  });
});

describe('undo', () => {
  test('appends an Edit event and removes none', async () => {
    await app.tapSeat(app.ann);
    await app.undoLastAction();
    expect(await app.listEvents()).toMatchObject([
      { to: 'P', source: 'Tap' },
      { from: 'P', to: 'Unmarked', source: 'Edit', reason: 'Undo' },
    ]);
  });

  test('reverts a whole bulk action and nothing before it', async () => {
    await app.tapSeat(app.ann);
    await app.attendanceService.markRemaining(app.sessionId, 'A');
    await app.undoLastAction();
    expect(await getStatuses()).toEqual({ Ann: 'P', Ben: 'Unmarked', Cy: 'Unmarked', Di: 'Unmarked' });
  });

  test('a second undo does nothing', async () => {
    await app.tapSeat(app.ann);
    await Promise.all([app.undoLastAction(), app.undoLastAction()]);
    expect(await app.listEvents()).toHaveLength(2);
  });

  test('an edit with the typed reason "Undo" can be undone', async () => {
    await app.attendanceService.editStatus(app.getKey(app.ann), 'E', 'Undo');
    await app.undoLastAction();
    expect(await getStatuses()).toMatchObject({ Ann: 'Unmarked' });
  });

  test('does nothing in a closed session', async () => {
    await app.sessionService.endSession(app.sessionId);
    await app.attendanceService.editStatus(app.getKey(app.ann), 'E');
    expect(await app.undoLastAction()).toEqual([]);
  });
});
