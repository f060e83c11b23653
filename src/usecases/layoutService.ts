import type { LayoutId, SectionId } from '../entities/ids';
import { type Layout, listSeats } from '../entities/layout';
import { remapSeats } from '../entities/seating';
import { createUserError } from '../entities/userError';
import type { Dependencies } from './dependencies';
import { createSectionWriter, type SectionWriterDependencies } from './shared/sectionWriter';

export type LayoutService = {
  /** Students keep their cell. Those whose cell is no longer a seat are unseated. */
  saveLayout: (sectionId: SectionId, layout: Layout) => Promise<void>;
};

export const createLayoutService = (
  dependencies: SectionWriterDependencies &
    Dependencies<'layoutRepository' | 'randomSource' | 'sectionRepository' | 'studentRepository'>,
): LayoutService => {
  const { layoutRepository, randomSource, sectionRepository, studentRepository } = dependencies;
  const { enqueueSectionWrite } = createSectionWriter(dependencies);

  return {
    saveLayout: (sectionId, layout) =>
      enqueueSectionWrite(sectionId, async (batch) => {
        if (listSeats(layout).length === 0) throw createUserError('The room needs at least one seat.');
        const section = await sectionRepository.getSection(sectionId);
        const previousLayout = await layoutRepository.findLayout(section.layoutId);
        const students = await studentRepository.listStudents(sectionId);
        const layoutId = randomSource.generateId<LayoutId>();
        layoutRepository.insertLayout(batch, layoutId, layout);
        sectionRepository.updateSection(batch, { ...section, layoutId });
        studentRepository.assignSeats(batch, remapSeats(previousLayout, layout, students));
        layoutRepository.deleteUnreferencedLayouts(batch);
      }),
  };
};
