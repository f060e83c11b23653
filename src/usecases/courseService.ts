import { type CourseInput, courseInputSchema } from '../entities/course';
import type { CourseId, SectionId } from '../entities/ids';
import { type CourseSection, type Section, type SectionInput, sectionInputSchema } from '../entities/section';
import { type AbsenceRules, absenceRulesSchema } from '../entities/standing';
import type { WriteBatch } from '../repositories/writeQueue';
import type { Dependencies } from './dependencies';

export type CourseService = {
  getCourseSection: (sectionId: SectionId) => Promise<CourseSection>;
  addCourse: (input: CourseInput, firstSection: SectionInput) => Promise<CourseSection>;
  addSection: (courseId: CourseId, input: SectionInput) => Promise<Section>;
  editCourse: (courseId: CourseId, input: CourseInput) => Promise<void>;
  editSection: (sectionId: SectionId, input: SectionInput) => Promise<void>;
  setAbsenceRules: (sectionId: SectionId, rules: AbsenceRules) => Promise<void>;
  applyAbsenceRulesToAllSections: (rules: AbsenceRules) => Promise<void>;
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

    editCourse: (courseId, input) =>
      writeQueue.enqueueWrite((batch) =>
        courseRepository.updateCourse(batch, courseId, courseInputSchema.parse(input)),
      ),

    editSection: async (sectionId, input) => updateSection(sectionId, sectionInputSchema.parse(input)),

    setAbsenceRules: async (sectionId, rules) => updateSection(sectionId, absenceRulesSchema.parse(rules)),

    applyAbsenceRulesToAllSections: (rules) =>
      writeQueue.enqueueWrite(async (batch) => {
        for (const section of await sectionRepository.listSections()) {
          sectionRepository.updateSection(batch, { ...section, ...absenceRulesSchema.parse(rules) });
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
