import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../entities/text';
import type { CourseOverview } from '../../../usecases/courseOverviewService';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionFormSheet } from '../../components/SectionFormSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { TypedDeleteSheet } from '../../components/sheets/TypedDeleteSheet';
import { useServices } from '../../contexts/ServicesContext';
import { GUTTER } from '../../styles/metrics';
import { EditCourseSheet } from './EditCourseSheet';
import { SectionRow } from './SectionRow';

export const CourseGroup = ({ overview: { course, sections } }: { overview: CourseOverview }): ReactNode => {
  const { courseService } = useServices();
  const [sheet, setSheet] = useState<'menu' | 'edit' | 'addSection' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const subtitle = [course.code, course.term].filter(Boolean).join(' · ');
  const sessionCount = sections.reduce((total, { schedule }) => total + schedule.sessions.length, 0);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {course.name}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon={EllipsisVertical}
          accessibilityLabel={`Options for ${course.name}`}
          onPress={() => setSheet('menu')}
        />
      </View>
      {sections.map((overview) => (
        <SectionRow key={overview.section.id} overview={overview} />
      ))}
      {sections.length === 0 && (
        <ListRow title="Add section" titleTone="accent" onPress={() => setSheet('addSection')} />
      )}

      {sheet === 'menu' && (
        <MenuSheet
          title={course.name}
          items={[
            { icon: Plus, label: 'Add section', onPress: () => setSheet('addSection') },
            { icon: Pencil, label: 'Edit course', onPress: () => setSheet('edit') },
            { icon: Trash, label: 'Delete course', tone: 'error', onPress: () => setSheet('delete') },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'addSection' && <SectionFormSheet courseId={course.id} onClose={closeSheet} />}
      {sheet === 'edit' && <EditCourseSheet course={course} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <TypedDeleteSheet
          title={`Delete ${course.name}?`}
          message={`This deletes its ${formatCount(sections.length, 'section')} and ${formatCount(sessionCount, 'session')}, with all rosters, rooms, marks and history.`}
          deleteLabel="Delete course"
          onDelete={() => courseService.deleteCourse(course.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingTop: 20,
    paddingBottom: 6,
  },
  titles: { flex: 1, gap: 2 },
});
