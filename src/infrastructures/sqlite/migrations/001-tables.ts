/** `*_at` columns hold UTC epoch seconds, and `*_offset` columns the UTC offset in minutes at that time. */
export const TABLE_STATEMENTS: string[] = [
  `CREATE TABLE courses (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    code TEXT NOT NULL,
    term TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    created_offset INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE layouts (
    id TEXT PRIMARY KEY,
    row_count INTEGER NOT NULL CHECK (row_count BETWEEN 1 AND 30),
    column_count INTEGER NOT NULL CHECK (column_count BETWEEN 1 AND 30),
    cells TEXT NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    layout_id TEXT REFERENCES layouts (id),
    warning_threshold INTEGER NOT NULL CHECK (warning_threshold >= 1),
    lates_per_absence INTEGER NOT NULL CHECK (lates_per_absence >= 1),
    meeting_weekdays TEXT NOT NULL,
    is_viewed_from_desk INTEGER NOT NULL CHECK (is_viewed_from_desk IN (0, 1))
  ) WITHOUT ROWID`,
  'CREATE INDEX sections_by_course ON sections (course_id)',

  `CREATE TABLE students (
    id TEXT PRIMARY KEY,
    section_id TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
    full_name TEXT NOT NULL,
    student_number TEXT NOT NULL,
    email TEXT,
    seat_no TEXT,
    is_removed INTEGER NOT NULL CHECK (is_removed IN (0, 1))
  ) WITHOUT ROWID`,
  'CREATE UNIQUE INDEX students_by_number ON students (section_id, student_number COLLATE NOCASE)',
  'CREATE UNIQUE INDEX students_by_seat ON students (section_id, seat_no) WHERE seat_no IS NOT NULL',

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    section_id TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
    creation_index INTEGER NOT NULL,
    date TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    started_offset INTEGER NOT NULL,
    ended_at INTEGER,
    ended_offset INTEGER,
    state TEXT NOT NULL CHECK (state IN ('Open', 'Closed')),
    has_snapshot INTEGER NOT NULL CHECK (has_snapshot IN (0, 1)),
    layout_id TEXT REFERENCES layouts (id)
  ) WITHOUT ROWID`,
  'CREATE INDEX sessions_by_section ON sessions (section_id)',

  `CREATE TABLE session_members (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    student_id TEXT NOT NULL REFERENCES students (id),
    seat_no TEXT,
    PRIMARY KEY (session_id, student_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX session_members_by_student ON session_members (student_id)',

  `CREATE TABLE mark_events (
    seq INTEGER PRIMARY KEY CHECK (seq > 0),
    id TEXT NOT NULL UNIQUE,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    student_id TEXT REFERENCES students (id),
    kind TEXT NOT NULL CHECK (kind IN ('Status', 'Note', 'Arrival', 'State')),
    at INTEGER NOT NULL,
    at_offset INTEGER NOT NULL,
    from_value TEXT,
    to_value TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('Tap', 'Edit', 'Bulk')),
    reason TEXT,
    group_id TEXT,
    is_undo INTEGER NOT NULL CHECK (is_undo IN (0, 1)),
    CHECK ((kind = 'State') = (student_id IS NULL))
  )`,
  'CREATE INDEX mark_events_by_session ON mark_events (session_id)',
  'CREATE INDEX mark_events_by_student ON mark_events (student_id, session_id)',

  `CREATE TABLE marks (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    student_id TEXT NOT NULL REFERENCES students (id),
    status TEXT NOT NULL CHECK (status IN ('P', 'A', 'L', 'E', 'Unmarked')),
    arrival_at INTEGER,
    arrival_offset INTEGER,
    note TEXT NOT NULL,
    PRIMARY KEY (session_id, student_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX marks_by_student ON marks (student_id)',

  `CREATE TABLE email_templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    subject TEXT NOT NULL,
    body TEXT NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE email_logs (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    student_id TEXT NOT NULL REFERENCES students (id) ON DELETE CASCADE,
    template_id TEXT REFERENCES email_templates (id) ON DELETE SET NULL,
    sent_at INTEGER NOT NULL,
    sent_offset INTEGER NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('Sent', 'Failed')),
    error TEXT
  )`,
  'CREATE INDEX email_logs_by_student ON email_logs (student_id)',

  `CREATE TABLE import_mappings (
    header_signature TEXT PRIMARY KEY,
    mapping TEXT NOT NULL
  ) WITHOUT ROWID`,

  // State of this device, such as the lock flag. It is neither backed up nor restored.
  `CREATE TABLE device_settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID`,
];
