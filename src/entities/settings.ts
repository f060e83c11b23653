import { z } from 'zod';

import { ruleValueSchema } from './standing';
import { MARKED_STATUSES } from './status';
import { WEEKDAYS } from './time';

export const MAIL_PROVIDERS = ['None', 'SMTP', 'Resend'] as const;

const statusOrderSchema = z
  .array(z.enum(MARKED_STATUSES))
  .length(MARKED_STATUSES.length)
  .refine((statuses) => new Set(statuses).size === statuses.length);

export const settingsSchema = z.object({
  /** Holds all four statuses. `excusedEnabled` decides whether E is part of the tap cycle. */
  statusOrder: statusOrderSchema.catch([...MARKED_STATUSES]),
  excusedEnabled: z.boolean().catch(false),
  latesPerAbsence: ruleValueSchema.catch(3),
  warningThreshold: ruleValueSchema.catch(3),
  clock: z.literal([12, 24]).catch(24),
  weekStart: z.literal(WEEKDAYS).catch(1),
  haptics: z.boolean().catch(true),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  mailProvider: z.enum(MAIL_PROVIDERS).catch('None'),
  mailFrom: z.string().catch(''),
  smtpHost: z.string().catch(''),
  smtpPort: z.int().min(1).max(65535).catch(587),
  smtpUser: z.string().catch(''),
});

/** The lock flag is not a field: falling back to these defaults must never change it. */
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Never throws: each missing or invalid field of `value` takes its default, and unknown fields are dropped. */
export const parseSettings = (value: unknown): Settings => settingsSchema.catch(DEFAULT_SETTINGS).parse(value);
