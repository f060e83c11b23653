import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { MAX_BAR_FONT_SCALE } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export const Chip = ({ label, accessibilityLabel = label, role = 'radio', isSelected, onPress }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? palette.accent : palette.raised }]}>
        <AppText
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant="label"
          tone={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export const ChipRow = ({ children }: { children: ReactNode }): ReactNode => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  target: { flexGrow: 1 },
  chip: { alignItems: 'center', paddingHorizontal: 9, paddingVertical: 9, borderRadius: 6 },
});
