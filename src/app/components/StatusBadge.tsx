import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatStatusLetter, type Status } from '../../entities/status';
import { usePalette } from '../contexts/PaletteContext';
import { MAX_BAR_FONT_SCALE } from '../styles/metrics';

export const StatusBadge = memo(({ status }: { status: Status }): ReactNode => {
  const colors = usePalette().status[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill, borderColor: colors.border }]}>
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={[styles.letter, { color: colors.text }]}>
        {formatStatusLetter(status)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
  },
  letter: { fontSize: 13, fontWeight: '700' },
});
