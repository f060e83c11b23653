import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusTally } from '../../components/StatusTally';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../contexts/PaletteContext';
import type { ChartCache } from '../../queries/createChartCache';
import { useChartSummary } from '../../queries/useChart';
import { GUTTER, MAX_BAR_FONT_SCALE } from '../../styles/metrics';

export const CountsBar = ({
  cache,
  onUnmarkedPress,
}: {
  cache: ChartCache;
  onUnmarkedPress: () => void;
}): ReactNode => {
  const palette = usePalette();
  const { counts } = useChartSummary(cache);
  const label = `${counts.Unmarked} unmarked`;

  return (
    <View style={[styles.bar, { borderColor: palette.line }]}>
      <StatusTally totals={counts} />
      <View style={styles.unmarked}>
        {counts.Unmarked > 0 ? (
          <Touchable accessibilityLabel={`${label}, go to the next`} onPress={onUnmarkedPress}>
            <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="small" tone="accent">
              {label}
            </AppText>
          </Touchable>
        ) : (
          <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="small" tone="secondary">
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // A fixed basis keeps the tally still as the number of digits changes.
  unmarked: { flexBasis: 100, flexShrink: 1, alignItems: 'flex-end' },
  bar: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER - 4,
    borderBottomWidth: 1,
  },
});
