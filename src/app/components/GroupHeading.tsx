import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../styles/metrics';
import { AppText } from './AppText';

export const GroupHeading = ({ title }: { title: string }): ReactNode => (
  <AppText role="heading" variant="label" tone="secondary" style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({ heading: { marginHorizontal: GUTTER, marginTop: 22, marginBottom: 4 } });
