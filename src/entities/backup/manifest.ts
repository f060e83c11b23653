import moment from 'moment';
import { z } from 'zod';

import { type Instant, parseInstant } from '../time';
import { createUserError } from '../userError';

const FORMAT_NAME = 'rowcall-backup';
const FORMAT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });
const manifestSchema = headerSchema.extend({ exportedAt: z.iso.datetime({ offset: true }) });

export const createManifest = ({ epochSeconds, utcOffsetMinutes }: Instant): z.infer<typeof manifestSchema> => ({
  format: FORMAT_NAME,
  formatVersion: FORMAT_VERSION,
  exportedAt: moment.unix(epochSeconds).utcOffset(utcOffsetMinutes).format(),
});

/** Checks the version before the other fields, which a newer format may have changed. */
export const parseManifest = (json: unknown): { exportedAt: Instant } => {
  if (headerSchema.parse(json).formatVersion > FORMAT_VERSION) {
    throw createUserError('This backup was made by a newer version of Rowcall. Update the app, then restore it.');
  }
  return { exportedAt: parseInstant(manifestSchema.parse(json).exportedAt) };
};
