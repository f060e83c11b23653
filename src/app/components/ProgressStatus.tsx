import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import type { ProgressAction } from '../queries/useProgressAction';
import { CONTENT_COLUMN, GUTTER } from '../styles/metrics';
import { AppText } from './AppText';
import { Banner } from './Banner';

/** Shows the progress of `action` while it runs, and its error afterwards. */
export const ProgressStatus = ({
  action: { progress, errorMessage },
  label,
}: {
  action: ProgressAction;
  label: string;
}): ReactNode => {
  const palette = usePalette();
  if (progress === null) return <Banner tone="error" message={errorMessage} />;
  return (
    <View style={styles.row}>
      <ActivityIndicator accessibilityLabel={label} color={palette.accent} />
      <AppText variant="small" tone="secondary">
        {progress > 0 ? `${label}… ${Math.round(progress * 100)}%` : `${label}…`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
});
