import { type ReactNode, useState } from 'react';

import type { SectionId } from '../../entities/ids';
import { formatSectionTitle } from '../../entities/section';
import { useCourseOverviews } from '../queries/useCourses';
import { ChoiceField } from './ChoiceField';
import { QueryContent } from './QueryContent';

type SectionChoice = {
  /** Undefined while loading, and when there are no sections. */
  sectionId: SectionId | undefined;
  hasNoSections: boolean;
  sectionField: ReactNode;
};

/** The section picker of a screen that can be opened from the drawer. It defaults to the first section. */
export const useSectionChoice = (initialSectionId: SectionId | undefined): SectionChoice => {
  const query = useCourseOverviews();
  const [chosenId, setChosenId] = useState(initialSectionId);
  const choices = (query.data ?? []).flatMap(({ course, sections }) =>
    sections.map(({ section }) => ({
      value: section.id,
      label: formatSectionTitle({ course, section }),
      description: course.term,
    })),
  );
  const sectionId = (choices.find(({ value }) => value === chosenId) ?? choices[0])?.value;

  return {
    sectionId,
    hasNoSections: query.isSuccess && choices.length === 0,
    sectionField: (
      <QueryContent query={query}>
        {() => sectionId && <ChoiceField label="Section" choices={choices} value={sectionId} onChange={setChosenId} />}
      </QueryContent>
    ),
  };
};
