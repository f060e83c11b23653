import { z } from 'zod';

import { layoutSchema } from '../../../entities/layoutSchema';
import { EVENT_SOURCES } from '../../../entities/markEvent';
import { columnMappingSchema } from '../../../entities/rosterImport/mapping';
import { ruleValueSchema } from '../../../entities/standing';
import { STATUSES } from '../../../entities/status';
import { WEEKDAYS } from '../../../entities/time';

const text = z.string();
const flag = z.literal([0, 1]);
const sequenceNumber = z.int().min(1);
const epochSeconds = z
  .int()
  .min(0)
  .max(2 ** 37);
const utcOffset = z.int().min(-1440).max(1440);
const createJsonSchema = (schema: z.ZodType): z.ZodString =>
  text.refine((json) => schema.safeParse(JSON.parse(json)).success);

/** The `to_value` of each kind of event. */
export const EVENT_VALUE_SCHEMAS = {
  Status: z.enum(STATUSES),
  Note: text,
  Arrival: createJsonSchema(z.strictObject({ epochSeconds, utcOffsetMinutes: utcOffset })),
  State: z.enum(['Open', 'Closed']),
};

/**
 * The columns of every backed-up table. Parents come before their children, which is the insert order, and each
 * table starts with the first column of its primary key.
 */
export const TABLE_SCHEMAS = {
  courses: { id: text, name: text, code: text, term: text, created_at: epochSeconds, created_offset: utcOffset },
  layouts: { id: text, row_count: z.int(), column_count: z.int(), cells: createJsonSchema(layoutSchema.shape.cells) },
  sections: {
    id: text,
    course_id: text,
    label: text,
    layout_id: text.nullable(),
    warning_threshold: ruleValueSchema,
    lates_per_absence: ruleValueSchema,
    meeting_weekdays: createJsonSchema(z.array(z.literal(WEEKDAYS))),
    is_viewed_from_desk: flag,
  },
  students: {
    id: text,
    section_id: text,
    full_name: text,
    student_number: text,
    email: text.nullable(),
    seat_no: text.nullable(),
    is_removed: flag,
  },
  sessions: {
    id: text,
    section_id: text,
    creation_index: sequenceNumber,
    date: z.iso.date(),
    started_at: epochSeconds,
    started_offset: utcOffset,
    ended_at: epochSeconds.nullable(),
    ended_offset: utcOffset.nullable(),
    state: EVENT_VALUE_SCHEMAS.State,
    has_snapshot: flag,
    layout_id: text.nullable(),
  },
  session_members: { session_id: text, student_id: text, seat_no: text.nullable() },
  mark_events: {
    seq: sequenceNumber,
    id: text,
    session_id: text,
    student_id: text.nullable(),
    kind: z.object(EVENT_VALUE_SCHEMAS).keyof(),
    at: epochSeconds,
    at_offset: utcOffset,
    from_value: text.nullable(),
    to_value: text,
    source: z.enum(EVENT_SOURCES),
    reason: text.nullable(),
    group_id: text.nullable(),
    is_undo: flag,
  },
  marks: {
    session_id: text,
    student_id: text,
    status: EVENT_VALUE_SCHEMAS.Status,
    arrival_at: epochSeconds.nullable(),
    arrival_offset: utcOffset.nullable(),
    note: text,
  },
  email_templates: { id: text, name: text, subject: text, body: text },
  email_logs: {
    seq: sequenceNumber,
    id: text,
    student_id: text,
    template_id: text.nullable(),
    sent_at: epochSeconds,
    sent_offset: utcOffset,
    result: z.enum(['Sent', 'Failed']),
    error: text.nullable(),
  },
  import_mappings: { header_signature: text, mapping: createJsonSchema(columnMappingSchema) },
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type TableRow<Name extends TableName> = {
  [Column in keyof (typeof TABLE_SCHEMAS)[Name]]: z.infer<(typeof TABLE_SCHEMAS)[Name][Column]>;
};
export type Tables = { [Name in TableName]: TableRow<Name>[] };

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

export const listColumns = (tableName: TableName): string[] => Object.keys(TABLE_SCHEMAS[tableName]);
