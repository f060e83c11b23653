import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../styles/metrics';
import type { TextTone } from '../styles/palette';
import { AppText } from './AppText';

type Props = { children: ReactNode; tone?: TextTone };

export const Paragraph = ({ children, tone = 'secondary' }: Props): ReactNode => (
  <AppText variant="small" tone={tone} style={styles.paragraph}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({ paragraph: { marginHorizontal: GUTTER, marginVertical: 8 } });
