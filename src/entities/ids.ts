type BrandedId<Name extends string> = string & { readonly __entity: Name };

export type CourseId = BrandedId<'Course'>;
export type SectionId = BrandedId<'Section'>;
export type LayoutId = BrandedId<'Layout'>;
export type StudentId = BrandedId<'Student'>;
export type SessionId = BrandedId<'Session'>;
export type MarkEventId = BrandedId<'MarkEvent'>;
export type EventGroupId = BrandedId<'EventGroup'>;
export type EmailTemplateId = BrandedId<'EmailTemplate'>;
export type EmailLogId = BrandedId<'EmailLog'>;
