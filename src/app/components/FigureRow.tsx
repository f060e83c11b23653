import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, MAX_BAR_FONT_SCALE } from '../styles/metrics';
import type { TextTone } from '../styles/palette';
import { AppText } from './AppText';

type Figure = { value: number | string; label: string; tone?: TextTone };

export const FigureRow = ({ figures }: { figures: Figure[] }): ReactNode => (
  <View style={styles.row}>
    {figures.map(({ value, label, tone }) => (
      <View key={label} accessible role="group" aria-label={`${value} ${label}`} style={styles.figure}>
        <AppText variant="figure" tone={value === 0 ? 'secondary' : tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {value}
        </AppText>
        <AppText variant="caption" tone="secondary" style={styles.label}>
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 8, paddingVertical: 14 },
  figure: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});
