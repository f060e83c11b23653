import { z } from 'zod';

import type { EmailTemplateId } from './ids';
import type { CourseSection } from './section';
import type { StudentStanding } from './standing';
import { createTextSchema } from './text';

export const PLACEHOLDER_DESCRIPTIONS = {
  name: 'The student’s name',
  absences: 'Effective absences: lates count toward this number',
  course: 'The course name',
  section: 'The section name',
  lates: 'The number of late arrivals',
};

export type PlaceholderValues = Record<keyof typeof PLACEHOLDER_DESCRIPTIONS, string>;
export type NoticeText = { subject: string; body: string };

export const templateInputSchema = z.object({
  name: createTextSchema(60, 'Enter a name for the template'),
  subject: createTextSchema(200, 'Enter a subject'),
  body: z.string().trim().min(1, 'Enter a message').max(10_000, 'Use at most 10,000 characters'),
});

export type TemplateInput = z.infer<typeof templateInputSchema>;
export type EmailTemplate = TemplateInput & { id: EmailTemplateId };

/** Offered while no template is stored. It is stored when it is first edited or sent. */
export const STARTER_TEMPLATE: EmailTemplate = {
  id: '7c1f6a52-3d0e-4b8a-9c47-5e2b8d91f0a3' as EmailTemplateId,
  name: 'Absence notice',
  subject: 'Your attendance in {{course}}',
  body: [
    'Dear {{name}},',
    'My records for {{course}} ({{section}}) put your absence count at {{absences}}. Late arrivals count toward that number, and you have had {{lates}} so far.',
    'If this looks wrong, or if something is keeping you from class, please reply so that we can talk.',
    'Kind regards',
  ].join('\n\n'),
};

/** Also matches a placeholder with a missing brace, so that it is reported instead of sent. */
const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}|\{\{\w*\}?|\{?\w*\}\}/g;

const isPlaceholderName = (name: string): name is keyof PlaceholderValues =>
  Object.keys(PLACEHOLDER_DESCRIPTIONS).includes(name);

/** Returns the error that blocks sending, or null if every placeholder is known. */
export const findPlaceholderError = ({ subject, body }: NoticeText): string | null => {
  const matches = [subject, body].flatMap((text) => [...text.matchAll(PLACEHOLDER_PATTERN)]);
  const unknown = new Set(matches.filter(([, name = '']) => !isPlaceholderName(name.trim())).map(([match]) => match));
  return unknown.size > 0 ? `Unknown placeholder: ${[...unknown].join(', ')}. Correct it before you send.` : null;
};

export const getPlaceholderValues = (
  { course, section }: CourseSection,
  standing: StudentStanding,
): PlaceholderValues => ({
  name: standing.student.fullName,
  absences: String(standing.effectiveAbsences),
  course: course.name,
  section: section.label,
  lates: String(standing.totals.L),
});

/** Substitutes in one pass, so a value that looks like a placeholder stays text. */
export const fillTemplate = ({ subject, body }: NoticeText, values: PlaceholderValues): NoticeText => {
  const fillText = (text: string): string =>
    text.replace(PLACEHOLDER_PATTERN, (match, rawName: string = '') => {
      const name = rawName.trim();
      return isPlaceholderName(name) ? values[name] : match;
    });
  return { subject: fillText(subject), body: fillText(body) };
};
