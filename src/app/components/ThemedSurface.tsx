import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';

import type { Settings } from '../../entities/settings';
import { PaletteContext } from '../contexts/PaletteContext';
import { DARK_PALETTE, LIGHT_PALETTE } from '../styles/palette';

/** Provides the palette of `theme` and paints the background and status bar to match. */
export const ThemedSurface = ({ theme, children }: { theme: Settings['theme']; children: ReactNode }): ReactNode => {
  const systemScheme = useColorScheme();
  const palette = (theme === 'system' ? systemScheme : theme) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.surface, { backgroundColor: palette.background }]}>{children}</View>
    </PaletteContext>
  );
};

const styles = StyleSheet.create({ surface: { flex: 1 } });
