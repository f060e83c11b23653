import { createTestSession } from '../../test/support/createTestSection';

const ACTIONS = {
  tap: (app) => app.tapSeat(app.ann),
  undo: (app) => app.undoLastAction(),
  bulk: (app) => app.attendanceService.markRemaining(app.sessionId, 'P'),
  editLate: (app) => app.attendanceService.editStatus(app.getKey(app.ann), 'L'),
  type0905: (app) => app.attendanceService.editArrival(app.getKey(app.ann), 9 * 60 + 5),
};

test.each([
  ['the first Present sets it', '09:01:07 tap', '09:01:07'],
  ['a Present tapped away at once does not count', '09:00:00 tap, 09:00:01 tap, 09:20:00 tap', '09:20:00'],
  ['a Present tapped away after 5 seconds does not count', '09:00:00 tap, 09:00:05 tap, 09:20:00 tap', '09:20:00'],
  ['a Present tapped away after 6 seconds counts', '09:00:00 tap, 09:00:06 tap, 09:20:00 tap', '09:00:00'],
  ['a Present edited within 5 seconds counts', '09:00:00 tap, 09:00:03 editLate', '09:00:00'],
  ['a bulk Present sets it', '09:02:00 bulk', '09:02:00'],
  ['a bulk Present that is changed later does not count', '09:02:00 bulk, 09:10:00 tap, 09:20:00 tap', '09:20:00'],
  ['a bulk Present counts again when its change is undone', '09:02:00 bulk, 09:10:00 tap, 09:11:00 undo', '09:02:00'],
  ['an undone mark sets none', '09:00:00 tap, 09:05:00 undo, 09:20:00 editLate', '09:20:00'],
  ['a typed time is never replaced', '09:00:00 bulk, 09:10:00 type0905, 09:20:00 editLate', '09:05:00'],
  ['a mark 12 hours after the start sets it', '21:00:00 tap', '21:00:00'],
  ['a mark over 12 hours after the start sets none', '21:00:01 tap', null],
])('arrival time: %s', async (_, steps, expected) => {
  const app = await createTestSession();
  for (const [time, action] of steps.split(', ').map((step) => step.split(' '))) {
    app.setTime(`2027-01-12T${time}+01:00`);
    await ACTIONS[action](app);
  }
  expect(await app.getArrival(app.ann)).toBe(expected);
});
