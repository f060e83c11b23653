import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/PaletteContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type ActionButtonProps = {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers where several buttons share one. */
  accessibilityLabel?: string;
  /** `compact` is the small outlined button inside a row. */
  variant?: 'filled' | 'outlined' | 'compact' | 'text';
  tone?: 'accent' | 'error' | 'secondary';
  isDisabled?: boolean;
};

export const ActionButton = memo(
  ({
    label,
    onPress,
    accessibilityLabel = label,
    variant = 'filled',
    tone = 'accent',
    isDisabled,
  }: ActionButtonProps): ReactNode => {
    const color = usePalette()[tone];
    const isFilled = variant === 'filled';
    return (
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        disabled={isDisabled}
        style={(isFilled || variant === 'outlined') && styles.fullSizeTarget}
      >
        <View style={[styles[variant], { borderColor: color }, isFilled && { backgroundColor: color }]}>
          <AppText variant="action" tone={isFilled ? 'onAccent' : tone} style={styles.label}>
            {label}
          </AppText>
        </View>
      </Touchable>
    );
  },
);

const FULL_SIZE = { flexGrow: 1, minHeight: 48, padding: 8, borderRadius: 8, justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  fullSizeTarget: { flexGrow: 1 },
  filled: FULL_SIZE,
  outlined: { ...FULL_SIZE, borderWidth: 1 },
  compact: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 6, borderWidth: 1 },
  text: { alignItems: 'flex-end' },
  label: { textAlign: 'center' },
});
