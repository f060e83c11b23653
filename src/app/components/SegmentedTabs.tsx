import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { CONTENT_COLUMN } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedTabs = <Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode => {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { borderColor: palette.line }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={tab.label}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, { borderColor: isSelected ? palette.accent : palette.background }]}
            >
              <AppText variant="small" tone={isSelected ? 'text' : 'secondary'} style={styles.label}>
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
  tab: { flexGrow: 1, paddingHorizontal: 4, borderBottomWidth: 2 },
  label: { fontWeight: '600', textAlign: 'center' },
});
