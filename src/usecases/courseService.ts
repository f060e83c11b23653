import { groupItems } from '../entities/collections';
import { type CourseInput, courseInputSchema } from '../entities/course';
import type { CourseId, SectionId } from '../entities/ids';
import { type CourseSection, type Section, type SectionInput, sectionInputSchema } from '../entities/section';
import { type AbsenceRules, absenceRulesSchema } from '../entities/standing';
import { compareText } from '../entities/text';
import type { WriteBatch } from '../repositories/writeQueue';
import type { Dependencies } from './dependencies';

export type CourseService = {
  /** Newest course first, then by section label. */
  listCourseSections: () => Promise<CourseSection[]>;
  getCourseSection: (sectionId: SectionId) => Promise<CourseSection>;
  addCourse: (input: CourseInput, firstSection: SectionInput) => Promise<CourseSection>;
  addSection: (courseId: CourseId, input: SectionInput) => Promise<Section>;
  setAbsenceRules: (sectionId: SectionId, rules: AbsenceRules) => Promise<void>;
  /** Sets only the fields present in `rules`. */
  applyAbsenceRulesToAllSections: (rules: Partial<AbsenceRules>) => Promise<void>;
  setViewedFromDesk: (sectionId: SectionId, isViewedFromDesk: boolean) => Promise<void>;
  deleteCourse: (courseId: CourseId) => Promise<void>;
  deleteSection: (sectionId: SectionId) => Promise<void>;
};

export const createCourseService = ({
  clock,
  courseRepository,
  layoutRepository,
  randomSource,
  sectionRepository,
  settingsService,
  writeQueue,
}: Dependencies<
  | 'clock'
  | 'courseRepository'
  | 'layoutRepository'
  | 'randomSource'
  | 'sectionRepository'
  | 'settingsService'
  | 'writeQueue'
>): CourseService => {
  const insertSection = (batch: WriteBatch, courseId: CourseId, input: SectionInput): Section => {
    const { latesPerAbsence, warningThreshold } = settingsService.getSettings();
    const section: Section = {
      ...sectionInputSchema.parse(input),
      id: randomSource.generateId(),
      courseId,
      layoutId: null,
      isViewedFromDesk: false,
      latesPerAbsence,
      warningThreshold,
    };
    sectionRepository.insertSection(batch, section);
    return section;
  };

  const updateSection = (sectionId: SectionId, changes: Partial<Section>): Promise<void> =>
    writeQueue.enqueueWrite(async (batch) => {
      sectionRepository.updateSection(batch, { ...(await sectionRepository.getSection(sectionId)), ...changes });
    });

  return {
    listCourseSections: () =>
      writeQueue.enqueueRead(async () => {
        const courses = await courseRepository.listCourses();
        const sections = await sectionRepository.listSections();
        sections.sort((left, right) => compareText(left.label, right.label));
        const sectionsByCourse = groupItems(sections, (section) => section.courseId);
        return courses.flatMap((course) =>
          (sectionsByCourse.get(course.id) ?? []).map((section) => ({ course, section })),
        );
      }),

    getCourseSection: async (sectionId) => {
      const section = await sectionRepository.getSection(sectionId);
      return { section, course: await courseRepository.getCourse(section.courseId) };
    },

    addCourse: (input, firstSection) =>
      writeQueue.enqueueWrite((batch) => {
        const id = randomSource.generateId<CourseId>();
        const course = { ...courseInputSchema.parse(input), id, createdAt: clock.getCurrentInstant() };
        courseRepository.insertCourse(batch, course);
        return { course, section: insertSection(batch, id, firstSection) };
      }),

    addSection: (courseId, input) => writeQueue.enqueueWrite((batch) => insertSection(batch, courseId, input)),

    setAbsenceRules: async (sectionId, rules) => updateSection(sectionId, absenceRulesSchema.parse(rules)),

    applyAbsenceRulesToAllSections: (rules) =>
      writeQueue.enqueueWrite(async (batch) => {
        for (const section of await sectionRepository.listSections()) {
          sectionRepository.updateSection(batch, { ...section, ...absenceRulesSchema.parse({ ...section, ...rules }) });
        }
      }),

    setViewedFromDesk: (sectionId, isViewedFromDesk) => updateSection(sectionId, { isViewedFromDesk }),

    deleteCourse: (courseId) =>
      writeQueue.enqueueWrite((batch) => {
        courseRepository.deleteCourse(batch, courseId);
        layoutRepository.deleteUnreferencedLayouts(batch);
      }),

    deleteSection: (sectionId) =>
      writeQueue.enqueueWrite((batch) => {
        sectionRepository.deleteSection(batch, sectionId);
        layoutRepository.deleteUnreferencedLayouts(batch);
      }),
  };
};
