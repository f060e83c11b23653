import { z } from 'zod';

import { createTextSchema } from './text';

const MAX_NOTE_LENGTH = 2000;

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);
export const reasonSchema = createTextSchema(300);
