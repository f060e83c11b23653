import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';
import { CONTENT_COLUMN, GUTTER } from '../../styles/metrics';

export const StepIndicator = ({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode => {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.track}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? palette.accent : palette.line }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 4,
  },
  segment: { flex: 1, height: 3, borderRadius: 2 },
});
