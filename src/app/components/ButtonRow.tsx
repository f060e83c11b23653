import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, GUTTER } from '../styles/metrics';

/** Lays buttons out side by side at equal widths. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.slot}>{child}</View>)}</View>
);

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12 },
  slot: { flex: 1 },
});
