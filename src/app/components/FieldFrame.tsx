import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../styles/metrics';
import { AppText } from './AppText';

export type FieldFrameProps = { label: string; hint?: string; errorMessage?: string };

/** The label above a form control, and its error or hint below. */
export const FieldFrame = ({
  label,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode => (
  <View style={styles.field}>
    <AppText variant="caption" tone="secondary">
      {label}
    </AppText>
    {children}
    {errorMessage || hint ? (
      <AppText
        variant="caption"
        role={errorMessage ? 'alert' : undefined}
        tone={errorMessage ? 'error' : 'secondary'}
        style={styles.note}
      >
        {errorMessage ?? hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginVertical: 10 },
  note: { marginTop: 6 },
});
