import { z } from 'zod';

import type { CourseId } from './ids';
import { createTextSchema } from './text';
import type { Instant } from './time';

export const courseInputSchema = z.object({
  name: createTextSchema(120, 'Enter the course name'),
  code: createTextSchema(30),
  term: createTextSchema(60),
});

export type CourseInput = z.infer<typeof courseInputSchema>;
export type Course = CourseInput & { id: CourseId; createdAt: Instant };
