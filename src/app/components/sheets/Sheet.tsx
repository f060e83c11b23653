import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../../contexts/PaletteContext';
import { useLockState } from '../../queries/useLockState';
import { CONTENT_COLUMN, GUTTER } from '../../styles/metrics';
import { ActionButton, type ActionButtonProps } from '../ActionButton';
import { AppText } from '../AppText';

type Props = {
  title: string;
  subtitle?: string;
  /** Null omits the close action from the header. */
  closeLabel?: string | null;
  /** A text action shown after the close action. */
  primaryAction?: ActionButtonProps;
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while mounted. Mount one at a time: iOS cannot present sibling modals, and unmounting
 * nested modals together dismisses only the inner one. To ask a follow-up question, render its sheet instead.
 */
export const Sheet = ({
  title,
  subtitle,
  closeLabel = 'Cancel',
  primaryAction,
  onClose,
  children,
}: Props): ReactNode => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { status: lockStatus } = useLockState();

  // A Modal is drawn above the lock screen, so it must be unmounted.
  if (lockStatus !== 'unlocked') return null;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + 32 }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, SLIDE_IN, { backgroundColor: palette.background, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="small" tone="secondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {closeLabel !== null && (
              <ActionButton
                variant="text"
                tone={primaryAction ? 'secondary' : 'accent'}
                label={closeLabel}
                onPress={onClose}
              />
            )}
            {primaryAction && <ActionButton variant="text" {...primaryAction} />}
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 48 }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: 140,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { ...CONTENT_COLUMN, flexShrink: 1, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, paddingBottom: 6 },
  titles: { flex: 1, gap: 2 },
});
