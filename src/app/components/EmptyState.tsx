import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { AppText } from './AppText';

/** `children` are the buttons that lead to the next step. */
type Props = { icon: LucideIcon; title: string; message: string; tone?: 'accent' | 'error'; children?: ReactNode };

export const EmptyState = ({ icon: Icon, title, message, tone = 'accent', children }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: palette.raised }]}>
        <Icon size={34} strokeWidth={1.5} color={palette[tone]} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText role={tone === 'error' ? 'alert' : undefined} variant="small" tone="secondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  iconCircle: { marginBottom: 8, padding: 20, borderRadius: 40 },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 260, gap: 10, marginTop: 14 },
});
