import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import type { Section } from '../../../entities/section';
import { SectionFormSheet } from '../../components/SectionFormSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { TypedDeleteSheet } from '../../components/sheets/TypedDeleteSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../navigation/routes';

export type SectionSheetName = 'menu' | 'edit' | 'delete';

type Props = { section: Section; sheet: SectionSheetName; onChangeSheet: (sheet: SectionSheetName | null) => void };

export const SectionSheets = ({ section, sheet, onChangeSheet }: Props): ReactNode => {
  const { courseService } = useServices();
  const navigation = useStackNavigation();
  const closeSheet = (): void => onChangeSheet(null);

  const deleteSection = async (): Promise<void> => {
    await courseService.deleteSection(section.id);
    navigation.goBack();
  };

  switch (sheet) {
    case 'menu':
      return (
        <MenuSheet
          title={section.label}
          items={[
            { icon: Share, label: 'Export', onPress: () => navigation.navigate('Export', { sectionId: section.id }) },
            {
              icon: Mail,
              label: 'Send absence notices',
              onPress: () => navigation.navigate('Email', { sectionId: section.id }),
            },
            { icon: Pencil, label: 'Edit section', onPress: () => onChangeSheet('edit') },
            { icon: Trash, label: 'Delete section', tone: 'error', onPress: () => onChangeSheet('delete') },
          ]}
          onClose={closeSheet}
        />
      );
    case 'edit':
      return <SectionFormSheet courseId={section.courseId} section={section} onClose={closeSheet} />;
    case 'delete':
      return (
        <TypedDeleteSheet
          title={`Delete ${section.label}?`}
          message="This deletes its roster, its room and all its sessions, with their marks and history."
          deleteLabel="Delete section"
          onDelete={deleteSection}
          onClose={closeSheet}
        />
      );
  }
};
