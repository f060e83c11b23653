// RAISE(ABORT), not RAISE(ROLLBACK): react-native-sqlite-storage runs the remaining statements of a batch after a
// failure, and after a ROLLBACK they would commit one by one.
const buildGuardTrigger = (name: string, operation: string, condition: string = '1'): string =>
  `CREATE TRIGGER ${name} BEFORE ${operation} WHEN ${condition}
   BEGIN SELECT RAISE(ABORT, 'History is append-only: trigger ${name} rejected the statement'); END`;

// INSERT OR REPLACE and UPDATE OR REPLACE delete the conflicting row without firing its DELETE triggers, but do
// cascade. These tables are WITHOUT ROWID, so a conflict cannot be forced through the rowid either.
const buildIdentityGuards = (table: string): string[] => [
  buildGuardTrigger(`${table}_no_replace`, `INSERT ON ${table}`, `EXISTS (SELECT 1 FROM ${table} WHERE id = NEW.id)`),
  buildGuardTrigger(`${table}_no_id_update`, `UPDATE OF id ON ${table}`),
];

const SESSION_EXISTS = 'EXISTS (SELECT 1 FROM sessions WHERE id = OLD.session_id)';
const SECTION_EXISTS = 'EXISTS (SELECT 1 FROM sections WHERE id = OLD.section_id)';

export const TRIGGER_STATEMENTS: string[] = [
  buildGuardTrigger('mark_events_no_update', 'UPDATE ON mark_events'),
  // A cascade deletes the parent row first, so the DELETE guards let only a cascade through.
  buildGuardTrigger('mark_events_no_delete', 'DELETE ON mark_events', SESSION_EXISTS),
  // NEW.seq is -1 when SQLite assigns it. An explicit seq, as in a restore, must exceed every stored one.
  buildGuardTrigger(
    'mark_events_no_replace',
    'INSERT ON mark_events',
    'NEW.seq BETWEEN 1 AND (SELECT MAX(seq) FROM mark_events) OR EXISTS (SELECT 1 FROM mark_events WHERE id = NEW.id)',
  ),

  ...['courses', 'layouts', 'sections', 'students', 'sessions'].flatMap(buildIdentityGuards),
  buildGuardTrigger('students_no_delete', 'DELETE ON students', SECTION_EXISTS),
  buildGuardTrigger('sessions_no_move', 'UPDATE OF section_id, date, started_at, started_offset ON sessions'),
  buildGuardTrigger('sessions_no_snapshot_update', 'UPDATE OF has_snapshot, layout_id ON sessions', 'OLD.has_snapshot'),
  buildGuardTrigger(
    'session_members_no_replace',
    'INSERT ON session_members',
    'EXISTS (SELECT 1 FROM session_members WHERE session_id = NEW.session_id AND student_id = NEW.student_id)',
  ),
  buildGuardTrigger('session_members_no_update', 'UPDATE ON session_members'),
  buildGuardTrigger('session_members_no_delete', 'DELETE ON session_members', SESSION_EXISTS),
  buildGuardTrigger('layouts_no_update', 'UPDATE ON layouts'),
];
