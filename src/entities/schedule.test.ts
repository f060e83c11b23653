import { formatSchedule } from './schedule';
import { parseInstant } from './time';

const TUESDAY = '2027-01-12';
const createSession = (date, state) => ({ date, state, startedAt: parseInstant(`${date}T09:00:00+01:00`) });

test.each([
  ['no sessions yet', [], []],
  ['next today', [2, 4], []],
  ['next Thu 14 Jan', [2, 4], [createSession(TUESDAY, 'Closed')]],
  ['next Tue 19 Jan', [2], [createSession(TUESDAY, 'Closed')]],
  ['last session Thu 7 Jan', [], [createSession('2027-01-07', 'Closed')]],
  ['session open since 09:00', [2], [createSession(TUESDAY, 'Open')]],
  ['session open since Thu 7 Jan', [2], [createSession('2027-01-07', 'Open')]],
])('describes a section as "%s"', (expected, meetingWeekdays, sessions) => {
  expect(formatSchedule({ meetingWeekdays, sessions, today: TUESDAY }, 24)).toBe(expected);
});
