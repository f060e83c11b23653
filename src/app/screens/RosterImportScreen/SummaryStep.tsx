import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionId } from '../../../entities/ids';
import { filterEntries, type ImportPlan } from '../../../entities/rosterImport/planImport';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { ScrollContent } from '../../components/ScrollContent';
import { usePalette } from '../../contexts/PaletteContext';
import { useStackNavigation } from '../../navigation/routes';
import { useCourseSection } from '../../queries/useCourses';
import { ImportTotals } from './ImportTotals';

export const SummaryStep = ({ sectionId, plan }: { sectionId: SectionId; plan: ImportPlan }): ReactNode => {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const section = useCourseSection(sectionId).data?.section;
  const hasNewStudents = filterEntries(plan, 'new', 'returning').length > 0;

  return (
    <>
      <ScrollContent>
        <View style={styles.result}>
          <CircleCheck size={48} strokeWidth={1.5} color={palette.accent} />
          <AppText role="heading" variant="title">
            Roster imported
          </AppText>
        </View>
        <ImportTotals plan={plan} />
      </ScrollContent>
      <ButtonRow>
        <ActionButton variant={hasNewStudents ? 'outlined' : 'filled'} label="Done" onPress={navigation.goBack} />
        {hasNewStudents && (
          <ActionButton
            label="Seat new students"
            isDisabled={!section}
            onPress={() => navigation.replace(section?.layoutId ? 'Seating' : 'LayoutEditor', { sectionId })}
          />
        )}
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({ result: { alignItems: 'center', gap: 10, paddingTop: 36, paddingBottom: 20 } });
