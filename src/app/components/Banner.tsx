import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { GUTTER, MIN_TOUCH_SIZE } from '../styles/metrics';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

type Props = {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  tone?: 'text' | 'secondary' | 'warning' | 'error';
  action?: ActionButtonProps;
};

export const Banner = ({ message, tone = 'text', action }: Props): ReactNode => {
  const palette = usePalette();
  const isError = tone === 'error';

  useEffect(() => {
    if (message && isError) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isError]);

  if (!message) return null;
  return (
    <View style={[styles.banner, { backgroundColor: palette.raised }]}>
      <AppText variant="small" tone={tone} role={isError ? 'alert' : undefined} style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton variant="text" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER },
  message: { flex: 1, paddingVertical: 10 },
});
