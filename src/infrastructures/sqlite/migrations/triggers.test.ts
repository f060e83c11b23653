import { createPopulatedApp } from '../../../../test/support/createPopulatedApp';

const EVENT_VALUES =
  'session_id, student_id, kind, at, at_offset, from_value, to_value, source, reason, group_id, is_undo';

describe.each(['ON', 'OFF'])('with foreign keys %s', (foreignKeys) => {
  test.each([
    "UPDATE mark_events SET to_value = 'P'",
    'UPDATE OR REPLACE mark_events SET seq = 1 WHERE seq = 2',
    'DELETE FROM mark_events',
    'DELETE FROM mark_events WHERE seq = 1',
    `INSERT OR REPLACE INTO mark_events SELECT seq, 'new id', ${EVENT_VALUES} FROM mark_events LIMIT 1`,
    `INSERT OR REPLACE INTO mark_events SELECT NULL, id, ${EVENT_VALUES} FROM mark_events LIMIT 1`,
    'DELETE FROM students',
    'INSERT OR REPLACE INTO students SELECT * FROM students',
    'INSERT OR REPLACE INTO sessions SELECT * FROM sessions',
    'INSERT OR REPLACE INTO sections SELECT * FROM sections',
    'INSERT OR REPLACE INTO courses SELECT * FROM courses',
    'INSERT OR REPLACE INTO session_members SELECT session_id, student_id, NULL FROM session_members',
    "UPDATE OR REPLACE sessions SET id = (SELECT id FROM sessions WHERE state = 'Closed') WHERE state = 'Open'",
    "UPDATE sessions SET date = '2020-01-01'",
    "UPDATE sessions SET layout_id = NULL WHERE state = 'Closed'",
    'UPDATE session_members SET seat_no = NULL',
    'DELETE FROM session_members',
    "UPDATE layouts SET cells = '[]'",
  ])('the database refuses: %s', async (sql) => {
    const app = await createPopulatedApp();
    app.database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    await expect(app.executeSql(sql)).rejects.toThrow('History is append-only');
  });
});

test('replacing a student through the unique student number is refused', async () => {
  const app = await createPopulatedApp();
  const sql =
    "INSERT OR REPLACE INTO students SELECT 'new id', section_id, 'Other', 'S1', NULL, NULL, 0 FROM students LIMIT 1";
  await expect(app.executeSql(sql)).rejects.toThrow('FOREIGN KEY constraint failed');
});

test('deleting marks deletes no event', async () => {
  const app = await createPopulatedApp();
  await app.executeSql('DELETE FROM marks');
  expect(app.countRows('mark_events')).toBe(10);
});

test.each(['sessions', 'sections', 'courses'])('events go when their row in %s is deleted', async (tableName) => {
  const app = await createPopulatedApp();
  await app.executeSql(`DELETE FROM ${tableName}`);
  expect(app.countRows('mark_events')).toBe(0);
});
