import { type DrawerContentComponentProps, DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Paragraph } from '../components/Paragraph';
import { Touchable } from '../components/Touchable';
import { usePalette } from '../contexts/PaletteContext';
import { useLockState } from '../queries/useLockState';
import { GUTTER } from '../styles/metrics';
import { getFocusedScreenName, type RouteParams } from './routes';

export const DRAWER_ITEMS: { name: keyof RouteParams; icon: LucideIcon }[] = [
  { name: 'Courses', icon: LayoutGrid },
  { name: 'Export', icon: Share },
  { name: 'Email', icon: Mail },
  { name: 'Settings', icon: Settings },
];

export const DrawerMenu = ({ navigation, state }: DrawerContentComponentProps): ReactNode => {
  const palette = usePalette();
  const { status: lockStatus } = useLockState();
  const isOpen = useDrawerStatus() === 'open';
  const focusedName = getFocusedScreenName(state.routes[0]);

  // Courses stays at the bottom of the stack, so Android's back button returns to it.
  const openArea = (name: keyof RouteParams): void => {
    const routes = name === 'Courses' ? [{ name }] : [{ name: 'Courses' }, { name }];
    if (name !== focusedName) navigation.navigate('Stack', { state: { routes } });
    navigation.closeDrawer();
  };

  if (lockStatus === 'locked') return null;
  return (
    <DrawerContentScrollView aria-hidden={!isOpen}>
      <View style={styles.brand}>
        <BrandMark size={36} />
        <AppText variant="title">Rowcall</AppText>
      </View>
      {DRAWER_ITEMS.map(({ name, icon: Icon }) => {
        const tone = name === focusedName ? 'accent' : 'text';
        return (
          <Touchable
            key={name}
            accessibilityLabel={name}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => openArea(name)}
            style={[styles.item, name === focusedName && { backgroundColor: palette.raised }]}
          >
            <Icon size={22} strokeWidth={1.75} color={palette[tone]} />
            <AppText tone={tone}>{name}</AppText>
          </Touchable>
        );
      })}
      <Paragraph>Your records stay on this device. Back them up under Export.</Paragraph>
    </DrawerContentScrollView>
  );
};

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, marginBottom: 8 },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 16,
    paddingHorizontal: GUTTER,
    borderRadius: 8,
  },
});
