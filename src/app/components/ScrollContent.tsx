import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, GUTTER } from '../styles/metrics';

export const ScrollContent = ({ children }: { children: ReactNode }): ReactNode => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

/** The virtualized counterpart of `ScrollContent`, for lists whose length depends on the user's data. */
export const ScrollList = <Item,>(props: FlatListProps<Item>): ReactNode => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    // A list without controls must be focusable to scroll by keyboard.
    tabIndex={0}
    initialNumToRender={14}
    maxToRenderPerBatch={4}
    updateCellsBatchingPeriod={16}
    windowSize={5}
    {...props}
  />
);

const styles = StyleSheet.create({ content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: GUTTER } });
