import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, GUTTER } from '../styles/metrics';
import { ActionButton, type ActionButtonProps } from './ActionButton';

/** Compact buttons, two to a line. */
export const ButtonGrid = ({ actions }: { actions: ActionButtonProps[] }): ReactNode => (
  <View style={styles.toolbar}>
    {actions.map((action) => (
      <View key={action.label} style={styles.slot}>
        <ActionButton variant="compact" {...action} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
  slot: { flexGrow: 1, flexBasis: '40%' },
});
