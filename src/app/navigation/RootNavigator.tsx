import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import type { Palette } from '../styles/palette';
import { DRAWER_ITEMS, DrawerMenu } from './DrawerMenu';
import { getFocusedScreenName } from './routes';
import { ScreenStack } from './ScreenStack';

const Drawer = createDrawerNavigator();

const renderDrawerMenu = (props: DrawerContentComponentProps): ReactNode => <DrawerMenu {...props} />;

const createNavigationTheme = ({ isDark, background, accent }: Palette): Theme => {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background, primary: accent } };
};

export const RootNavigator = (): ReactNode => {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Drawer.Navigator
        drawerContent={renderDrawerMenu}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: palette.backdrop,
          swipeEnabled: DRAWER_ITEMS.some(({ name }) => name === getFocusedScreenName(route)),
        })}
      >
        <Drawer.Screen name="Stack" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ drawer: { width: 272 } });
