import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { AppText } from './AppText';

export const BusyIndicator = ({ message }: { message?: string }): ReactNode => {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={message ?? 'Loading'} color={palette.accent} />
      {message ? <AppText tone="secondary">{message}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 32 },
});
