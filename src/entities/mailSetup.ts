import { z } from 'zod';

import { isEmailAddress } from './emailAddress';
import type { Settings } from './settings';

const PORT_MESSAGE = 'Enter a port from 1 to 65535';

const unconfiguredSchema = z.object({
  mailProvider: z.literal('None'),
  mailFrom: z.string(),
  smtpHost: z.string(),
  smtpPort: z.string(),
  smtpUser: z.string(),
  /** The API key or password. Empty keeps the stored one. */
  secret: z.string(),
});

const resendSchema = unconfiguredSchema.extend({
  mailProvider: z.literal('Resend'),
  mailFrom: z.string().trim().refine(isEmailAddress, 'Enter an address like name@university.edu'),
  secret: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, 'Paste the key exactly as Resend shows it'),
});

const smtpSchema = resendSchema.extend({
  mailProvider: z.literal('SMTP'),
  smtpHost: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z\d]([a-z\d.-]*[a-z\d])?$/, 'Enter a server name like smtp.university.edu'),
  smtpPort: z
    .string()
    .trim()
    .refine((port) => /^[1-9]\d*$/.test(port) && Number(port) <= 65535, PORT_MESSAGE),
  smtpUser: z.string().trim().min(1, 'Enter your user name'),
  secret: z.string(),
});

export const mailSetupSchema = z.discriminatedUnion('mailProvider', [unconfiguredSchema, resendSchema, smtpSchema]);

export type MailSetup = z.infer<typeof mailSetupSchema>;

export const toMailSetup = ({ mailProvider, mailFrom, smtpHost, smtpPort, smtpUser }: Settings): MailSetup => ({
  mailProvider,
  mailFrom,
  smtpHost,
  smtpPort: String(smtpPort),
  smtpUser,
  secret: '',
});
