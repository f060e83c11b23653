import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { useCourseOverviews } from '../../queries/useCourses';
import { AddCourseSheet } from './AddCourseSheet';
import { CourseGroup } from './CourseGroup';

export const CoursesScreen = ({ route, navigation }: ScreenProps<'Courses'>): ReactNode => {
  const query = useCourseOverviews();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { icon: Plus, accessibilityLabel: 'Add course', onPress: () => setIsAdding(true) };

  return (
    <Screen title="Courses" isTopLevel actions={query.data?.length ? [addAction] : []}>
      <Banner
        message={route.params?.notice}
        action={{ label: 'Dismiss', onPress: () => navigation.setParams({ notice: undefined }) }}
      />
      <QueryContent query={query}>
        {(overviews) =>
          overviews.length === 0 ? (
            <EmptyState
              icon={LayoutGrid}
              title="No courses yet"
              message="Add a course, import its class list, and take attendance by tapping seats. Everything stays on this device."
            >
              <ActionButton label="Add course" onPress={addAction.onPress} />
            </EmptyState>
          ) : (
            <ScrollList
              data={overviews}
              keyExtractor={({ course }) => course.id}
              renderItem={({ item }) => <CourseGroup overview={item} />}
            />
          )
        }
      </QueryContent>
      {isAdding && <AddCourseSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
};
