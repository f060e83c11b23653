import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { CONTENT_COLUMN, GUTTER, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '../styles/metrics';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

type Props = {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  /** Fixes the banner's height: `message` is truncated to one line, and `suffix` follows it in full. */
  suffix?: string;
  tone?: 'text' | 'secondary' | 'warning' | 'error';
  action?: ActionButtonProps;
};

export const Banner = ({ message, suffix, tone = 'text', action }: Props): ReactNode => {
  const palette = usePalette();
  const isError = tone === 'error';

  useEffect(() => {
    if (message && isError) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isError]);

  if (!message) return null;
  return (
    <View style={{ backgroundColor: palette.raised }}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText
            variant="small"
            tone={tone}
            role={isError ? 'alert' : undefined}
            numberOfLines={suffix ? 1 : undefined}
            style={styles.message}
          >
            {message}
          </AppText>
          {suffix ? (
            <AppText variant="small" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null}
        </View>
        {action && <ActionButton variant="text" {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  message: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
